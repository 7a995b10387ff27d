import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Linking } from 'react-native';
import { DISPLAY_FONT } from '../ui/theme';
import type { Platform } from './platform';

export const FONTS = { [DISPLAY_FONT]: BarlowSemiCondensed_700Bold };

/** The parts whose libraries work on phones and in browsers alike. */
export const commonParts = {
  fetch: (url, init) => fetch(url, init),
  storage: AsyncStorage,
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  openLink: (url) => Linking.openURL(url),
} satisfies Partial<Platform>;

export function filePicker(
  read: (asset: DocumentPickerAsset) => Promise<Uint8Array<ArrayBuffer>>,
): Platform['pickFile'] {
  return async () => {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    return asset ? { name: asset.name, size: asset.size ?? 0, read: () => read(asset) } : null;
  };
}
