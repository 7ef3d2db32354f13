interface KeychainOptions {
  service: string;
  storage?: string;
  accessible?: string;
}

interface KeychainItem extends Partial<KeychainOptions> {
  username: string;
  password: string;
}

/** Mirrors RNKeychainManager.mm and KeychainModule.kt. A missing item reads as `false`. */
export function createKeychainMock() {
  const items = new Map<string, KeychainItem>();
  const nativeModule = {
    async setGenericPasswordForOptions(
      options: KeychainOptions,
      username: string,
      password: string,
    ) {
      const { service, storage, accessible = 'AccessibleAfterFirstUnlock' } = options;
      items.set(service, { username, password, storage, accessible });
      return { service, storage };
    },
    async getGenericPasswordForOptions({ service }: KeychainOptions) {
      return items.get(service) ?? false;
    },
    async resetGenericPasswordForOptions({ service }: KeychainOptions) {
      items.delete(service);
      return true;
    },
  };
  return { nativeModule, items };
}
