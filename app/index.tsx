import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { App } from './src/app';
import { FONTS } from './src/platform/common-parts';
import { nativePlatform } from './src/platform/native/native-platform';
import { serverOrigin } from './src/platform/native/server-origin';

const platform = nativePlatform(serverOrigin(process.env.EXPO_PUBLIC_API_URL, !__DEV__));

function Root(): ReactNode {
  const [hasFonts, fontError] = useFonts(FONTS);
  return hasFonts || fontError ? <App platform={platform} /> : null;
}

registerRootComponent(Root);
