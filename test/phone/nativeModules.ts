// The native halves of the device libraries, for Jest. Import this first; the libraries' own JavaScript then runs on top.
import { NativeModules } from 'react-native';

export const stored = new Map();

export const asyncStorage = {
  getAllKeys: jest.fn((done) => done(null, [...stored.keys()])),
  // Android answers in its own order.
  multiGet: jest.fn((keys, done) => done(null, keys.map((key) => [key, stored.get(key) ?? null]).reverse())),
  multiSet: jest.fn((entries, done) => {
    for (const [key, value] of entries) stored.set(key, value);
    done();
  }),
  multiRemove: jest.fn((keys, done) => {
    for (const key of keys) stored.delete(key);
    done(keys.length === 0 ? { message: 'Invalid key' } : undefined);
  }),
};

export const netInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: jest.fn(async () => ({ type: 'none', isConnected: false })),
};

export const datePicker = { open: jest.fn(), dismiss: jest.fn() };

const reactNativeModules = {
  RNCAsyncStorage: asyncStorage,
  RNCNetInfo: netInfo,
  RNCDatePicker: datePicker,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};
Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(reactNativeModules));

export const keychain = new Map();

export const secureStore = {
  WHEN_UNLOCKED: 5,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: jest.fn(async (key) => keychain.get(key)?.value ?? null),
  setValueWithKeyAsync: jest.fn(async (value, key, options) => void keychain.set(key, { value, ...options })),
  deleteValueWithKeyAsync: jest.fn(async (key) => void keychain.delete(key)),
};

export const imagePicker = {
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
};

export const imageManipulator = { manipulate: jest.fn() };
export const documentPicker = { getDocumentAsync: jest.fn() };
export const sharing = { shareAsync: jest.fn() };
export const webBrowser = { openBrowserAsync: jest.fn(), openAuthSessionAsync: jest.fn() };

Object.assign(globalThis.expo.modules, {
  ExpoSecureStore: secureStore,
  ExponentImagePicker: imagePicker,
  ExpoImageManipulator: imageManipulator,
  ExpoDocumentPicker: documentPicker,
  ExpoSharing: sharing,
  ExpoWebBrowser: webBrowser,
});
