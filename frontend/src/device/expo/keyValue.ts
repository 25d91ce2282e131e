import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../storage';

// AsyncStorage rejects an empty list.
export const expoKeyValue: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),

  async getMany(keys) {
    if (keys.length === 0) return [];
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },

  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },

  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
