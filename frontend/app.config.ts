import type { ExpoConfig } from 'expo/config';
import de from './locales/de.json';
import en from './locales/en.json';
import fr from './locales/fr.json';

const APP_ID = 'app.odomark';
const VIOLET = '#7C3AED';
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const locales = { en, fr, de };

/** What the server keeps, in the words of Apple's privacy manifest. */
const COLLECTED = [
  'EmailAddress',
  'UserID',
  'PreciseLocation',
  'PhotosorVideos',
  'OtherUserContent',
  'OtherFinancialInfo',
  'PurchaseHistory',
];

/** Expo reads paths from the folder that it runs in. These hold from any workspace. */
function own(path: string): string {
  return `../frontend/${path}`;
}

const config: ExpoConfig = {
  name: 'Odomark',
  slug: 'odomark',
  version: '1.0.0',
  scheme: 'odomark',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: VIOLET,
  icon: own('assets/icon.png'),
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED.map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    // Tracks show where someone lives, so they stay out of Google's backup. The server has them.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: own('assets/adaptive-icon.png'),
      monochromeImage: own('assets/monochrome-icon.png'),
      backgroundColor: VIOLET,
    },
    // WRITE_EXTERNAL_STORAGE stays, since the camera needs it up to Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  plugins: [
    // The plugin listed first has the last word.
    own('plugins/withoutUnusedCapabilities.js'),
    [own('plugins/withLargerStorage.js'), { megabytes: 200 }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: en.ios.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: own('assets/notification-icon.png'),
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: own('assets/notification-icon.png'), color: VIOLET }],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    [
      'expo-splash-screen',
      { image: own('assets/splash-icon.png'), imageWidth: 160, backgroundColor: VIOLET },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
};

export default config;
