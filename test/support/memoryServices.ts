import { randomUUID } from 'node:crypto';
import type { Services } from '../../src/services/Services';
import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';
import type { StoredTokens, TokenVault } from '../../src/services/tokens/TokenVault';
import { createFakeServer } from './fakeApi';
import { createNodeFiles } from './nodeFiles';

interface MemoryStorage extends KeyValueStore {
  entries: Map<string, string>;
  /** While true, `setMany` rejects. */
  isFull: boolean;
}

function createMemoryStorage() {
  const entries = new Map<string, string>();
  const storage: MemoryStorage = {
    entries,
    isFull: false,
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    async setMany(values) {
      if (storage.isFull) throw new Error('setMany failed: storage.isFull is true');
      for (const [key, value] of Object.entries(values)) entries.set(key, value);
    },
    async removeMany(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
  return storage;
}

function createMemoryTokenVault(): TokenVault {
  let storedTokens: StoredTokens | null = null;
  return {
    read: async () => storedTokens,
    async write(tokens) {
      storedTokens = tokens;
    },
    async clear() {
      storedTokens = null;
    },
  };
}

/** In-memory services for one device. Pass the same `server` twice to simulate two devices. */
export function createMemoryServices<Overrides extends Partial<Services>>(
  overrides: Overrides = {} as Overrides,
  server = createFakeServer(),
) {
  const files = createNodeFiles();
  const { api, network } = server.createClient(files);
  const connectivityListeners = new Set<(online: boolean) => void>();

  const services = {
    api,
    camera: { Viewfinder: () => null },
    cameraPermission: {
      isGranted: jest.fn(async () => true),
      request: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
    },
    connectivity: {
      watch(listener) {
        connectivityListeners.add(listener);
        listener(!network.isOffline);
        return () => {
          connectivityListeners.delete(listener);
        };
      },
    },
    crashReports: { report: jest.fn() },
    DatePicker: () => null,
    deviceLocale: { languageTags: jest.fn(() => ['en-US']) },
    files,
    haptics: { play: jest.fn() },
    newId: (): string => randomUUID(),
    photoLibrary: { savePicture: jest.fn(async (): Promise<'saved' | 'denied'> => 'saved') },
    shareSheet: { sharePicture: jest.fn(async () => {}) },
    storage: createMemoryStorage(),
    tokens: createMemoryTokenVault(),
  } satisfies Services;

  function setOnline(online: boolean) {
    network.isOffline = !online;
    for (const listener of connectivityListeners) listener(online);
  }

  return { ...services, ...overrides, server, network, setOnline };
}

export type MemoryServices = ReturnType<typeof createMemoryServices>;
