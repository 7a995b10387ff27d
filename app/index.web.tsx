import { registerRootComponent } from 'expo';
import { FontDisplay, loadAsync } from 'expo-font';
import { App } from './src/app';
import { FONTS } from './src/platform/common-parts';
import { followReleases } from './src/platform/web/service-worker';
import { webPlatform } from './src/platform/web/web-platform';

// The app works without either of these, so it waits for neither.
for (const [family, uri] of Object.entries(FONTS)) {
  loadAsync(family, { uri, display: FontDisplay.SWAP }).catch(() => {});
}
if (!__DEV__) followReleases().catch(() => {});

registerRootComponent(() => <App platform={webPlatform} />);
