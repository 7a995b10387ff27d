import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform as Device, Share } from 'react-native';
import { commonParts, filePicker } from '../common-parts';
import type { Platform, TokenStore } from '../platform';
import { NativeDatePicker } from './native-date-picker';
import { nativeLocator } from './native-locator';
import { NativeMap } from './native-map';

const TOKEN_KEY = 'session';

// A token that stays out of backups cannot turn up signed in on another phone.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const tokenStore: TokenStore = {
  get: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN),
  set: (token) =>
    token
      ? SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN)
      : SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN),
};

export function nativePlatform(origin: string): Platform {
  // By default NetInfo pings Google. Whether our own server answers is all that matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    ...commonParts,
    origin,
    tokenStore,
    locator: nativeLocator,
    Map: NativeMap,
    DatePicker: NativeDatePicker,
    onConnectionChange: (listener) => NetInfo.addEventListener(listener),
    pickFile: filePicker(({ uri }) => new File(uri).bytes()),
    async shareLink(title, url) {
      // Android shares only the message.
      await Share.share(
        Device.OS === 'ios' ? { message: title, url } : { message: `${title} ${url}` },
      );
      return 'shared';
    },
    async saveFile(name, text) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },
  };
}
