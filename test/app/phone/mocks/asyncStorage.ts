import { Platform } from 'react-native';

export const SQLITE_VARIABLE_LIMIT = 999;

function checkKeyCount(keys: string[]) {
  if (Platform.OS === 'android' && keys.length > SQLITE_VARIABLE_LIMIT) {
    throw new Error(`too many SQL variables: ${keys.length}`);
  }
}

/**
 * Mirrors RNCAsyncStorage.mm and LegacyStorageSupplier.kt. Implements only the legacy store,
 * because the library excludes no other store from iCloud backups.
 */
export function createAsyncStorageMock() {
  const values = new Map<string, string>();
  const nativeModule = {
    legacy_getAllKeys: async () => [...values.keys()],
    async legacy_multiGet(keys: string[]) {
      checkKeyCount(keys);
      return keys.map(key => [key, values.get(key) ?? null]);
    },
    async legacy_multiSet(entries: [string, string][]) {
      for (const [key, value] of entries) values.set(key, value);
    },
    async legacy_multiRemove(keys: string[]) {
      checkKeyCount(keys);
      for (const key of keys) values.delete(key);
    },
  };
  return { nativeModule, values };
}
