import type { KeyValueStore, SecretStore } from '@odomark/frontend/src/device/storage';
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

const SECRET_KEY = 'odomark.secret';

// IndexedDB, because localStorage stops at 5 MB.
const values = createStore('odomark-values', 'values');

export const browserKeyValue: KeyValueStore = {
  keys: () => keys<string>(values),
  async getMany(names) {
    const found = await getMany<string | undefined>([...names], values);
    return found.map((value) => value ?? null);
  },
  setMany: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      values,
    ),
  removeMany: (names) => delMany([...names], values),
};

export const browserSecret: SecretStore = {
  read: async () => localStorage.getItem(SECRET_KEY),
  write: async (secret) => localStorage.setItem(SECRET_KEY, secret),
  clear: async () => localStorage.removeItem(SECRET_KEY),
};
