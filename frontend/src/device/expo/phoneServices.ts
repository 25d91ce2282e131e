import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { createHttpApi } from '../../api/httpApi';
import { svgMap } from '../../components/map';
import type { Services } from '../services';
import { ExpoDatePicker } from './ExpoDatePicker';
import { expoFiles } from './files';
import { expoKeyValue } from './keyValue';
import { expoLocation } from './location';
import { expoMap } from './map';
import { createExpoNetwork } from './network';
import { expoPhotoPicker } from './photoPicker';
import { createExpoReminders } from './reminders';
import { expoSecret } from './secret';
import { expoFilePicker, expoShareSheet } from './sharing';
import { createExpoSignInBrowser } from './signInBrowser';
import { expoSystem } from './system';

export function createPhoneServices(serverUrl: string | undefined): Omit<Services, 'billing'> {
  if (!serverUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address before building the app.");
  // Google's map crashes the app without a key.
  const hasMapTiles = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return {
    api: createHttpApi(serverUrl),
    keyValue: expoKeyValue,
    files: expoFiles,
    secret: expoSecret,
    network: createExpoNetwork(`${serverUrl.replace(/\/+$/, '')}/api/health`),
    location: expoLocation,
    map: hasMapTiles ? expoMap : svgMap,
    photoPicker: expoPhotoPicker,
    filePicker: expoFilePicker,
    shareSheet: expoShareSheet,
    reminders: createExpoReminders(),
    system: expoSystem,
    signInBrowser: createExpoSignInBrowser(createURL('signed-in')),
    DatePicker: ExpoDatePicker,
  };
}
