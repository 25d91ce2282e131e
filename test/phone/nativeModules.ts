// The native halves of the device libraries, for Jest. Import this first; the libraries' own JavaScript then runs on top.
import { NativeModules } from 'react-native';
import appConfig from '../../frontend/app.config';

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

const initialWindowMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const reactNativeModules = {
  RNCAsyncStorage: asyncStorage,
  RNCNetInfo: netInfo,
  RNCDatePicker: datePicker,
  RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics }) },
  RNMapsAirModule: {},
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
  ExponentConstants: { executionEnvironment: 'bare', manifest: JSON.stringify(appConfig) },
  ExpoNotificationsEmitter: {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    getLastNotificationResponse: () => null,
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  },
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoWebBrowser: webBrowser,
});
