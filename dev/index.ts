/* eslint-disable @typescript-eslint/no-require-imports -- Each side crashes on import on the other, and import() would define the GPS task too late. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

registerRootComponent(
  Platform.OS === 'web'
    ? require('./app/browserApp').createBrowserApp(serverUrl)
    : require('./app/phoneApp').createPhoneApp(serverUrl),
);
