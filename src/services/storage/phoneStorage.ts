import AsyncStorage from '@react-native-async-storage/async-storage';
import chunk from 'lodash-es/chunk';
import type { KeyValueStore } from './KeyValueStore';

// Android binds each key as an SQL variable, and its SQLite took only 999 until Android 12.
const KEYS_PER_QUERY = 500;

/** On the library's default store, the only one that it keeps out of iCloud backups. */
export const phoneStorage: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const reads = chunk(keys, KEYS_PER_QUERY).map(some => AsyncStorage.getMany(some));
    return Object.assign({}, ...(await Promise.all(reads)));
  },
  setMany: entries => AsyncStorage.setMany(entries),
  async removeMany(keys) {
    for (const some of chunk(keys, KEYS_PER_QUERY)) await AsyncStorage.removeMany(some);
  },
};
