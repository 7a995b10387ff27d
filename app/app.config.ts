import SHARED_PATHS from '@pizza/core/shared-paths.json';
import type { ExpoConfig } from 'expo/config';

// The build settings. docs/phone-builds.md explains each.
const settings: Record<string, string | undefined> = process.env;
const { APP_ID = 'org.fairfaxpizza.prices', ANDROID_MAPS_KEY, EAS_BUILD_PLATFORM } = settings;
const apiUrl = settings.EXPO_PUBLIC_API_URL ?? '';
const hosts = apiUrl.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

if (EAS_BUILD_PLATFORM && hosts.length === 0) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the https address of your server.');
}
if (EAS_BUILD_PLATFORM === 'android' && !ANDROID_MAPS_KEY) {
  throw new Error('Set ANDROID_MAPS_KEY: without it, the map crashes the Android app.');
}

const TOMATO = '#BE2F19';

const collected = (type: string): NonNullable<Manifest['NSPrivacyCollectedDataTypes']>[number] => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  // Apple counts whatever is tied to an account as linked, however pseudonymous the account.
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

type Manifest = NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>;

// The reasons are those in the manifests of React Native and the modules that the app links.
const ACCESSED_APIS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

const config: ExpoConfig = {
  name: 'Fairfax Pizza',
  slug: 'fairfax-pizza-prices',
  version: '1.0.0',
  scheme: 'fairfaxpizza',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: hosts.map((host) => `applinks:${host}`),
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: ['EmailAddress', 'UserID', 'OtherUserContent'].map(collected),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: TOMATO },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    intentFilters: hosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: SHARED_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  extra: { eas: { projectId: settings.EAS_PROJECT_ID } },
  web: { output: 'single', name: 'Fairfax Pizza Prices' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 220,
        backgroundColor: TOMATO,
        dark: { backgroundColor: '#4A1810' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location shows how far each pizza is from you. It never leaves this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
