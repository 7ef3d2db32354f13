import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore } from '../storage/KeyValueStore';
import type { StoredTokens, TokenVault } from './TokenVault';

interface KeychainEntry {
  version: 1;
  tokens: StoredTokens;
}

const service = 'app.semblante.tokens';
// The iOS keychain outlives an uninstall and `storage` does not, so this key marks our own tokens.
const INSTALLED = 'installed';

export function createPhoneTokenVault(storage: KeyValueStore): TokenVault {
  async function clear(): Promise<void> {
    await resetGenericPassword({ service });
  }

  return {
    clear,
    async read() {
      const marks = await storage.getMany([INSTALLED]);
      if (!marks[INSTALLED]) await clear();
      const found = await getGenericPassword({ service });
      return found ? (JSON.parse(found.password) as KeychainEntry).tokens : null;
    },
    async write(tokens) {
      const entry: KeychainEntry = { version: 1, tokens };
      await setGenericPassword(tokens.practitionerId, JSON.stringify(entry), {
        service,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        // Android's other authenticated ciphers ask for a fingerprint on every read.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await storage.setMany({ [INSTALLED]: '1' });
    },
  };
}
