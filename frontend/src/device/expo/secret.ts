import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../storage';

const KEY = 'session';

// The default cannot be read while the phone is locked, as it is for most of a drive.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoSecret: SecretStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
