import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearOfflineCache } from './offlineCache';
import type { KeyValueStorage } from './outbox/entries';

const NOT_WRITTEN = 'Your phone could not save this. Free some storage, then try again.';

/** Storage for what exists nowhere else. When it is full, the cache of server data makes room. */
export const logStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: async (keys) => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value)
      .catch(() => clearOfflineCache().then(() => AsyncStorage.setItem(key, value)))
      .catch((cause: unknown) => {
        throw new Error(NOT_WRITTEN, { cause });
      }),
};
