import { createStore, delMany, entries, set } from 'idb-keyval';
import type { FileStore } from '../../../src/services/files/FileStore';

export interface BrowserFiles extends FileStore {
  read(path: string): Blob | undefined;
  write(path: string, blob: Blob): Promise<void>;
}

/** Pictures in IndexedDB. Their handles are loaded up front, so that `uri` can answer at once. */
export async function openBrowserFiles(): Promise<BrowserFiles> {
  const database = createStore('semblante', 'files');
  const open = new Map<string, { blob: Blob; uri: string }>();
  const remember = (path: string, blob: Blob): void => {
    open.set(path, { blob, uri: URL.createObjectURL(blob) });
  };
  const within = (folder: string): string[] =>
    [...open.keys()].filter(path => path.startsWith(`${folder}/`));

  for (const [path, blob] of await entries<string, Blob>(database)) remember(path, blob);

  const files: BrowserFiles = {
    uri: path => open.get(path)?.uri ?? '',
    read: path => open.get(path)?.blob,
    exists: async path => open.has(path),
    // Folders are only prefixes here.
    makeFolder: async () => {},
    list: async folder => within(folder).filter(path => !path.includes('/', folder.length + 1)),
    async write(path, blob) {
      await set(path, blob, database);
      remember(path, blob);
    },
    async move(from, to) {
      const blob = files.read(from);
      if (!blob) throw new Error('There is no such file to move');
      await files.write(to, blob);
      await files.remove(from);
    },
    async remove(path) {
      const paths = [path, ...within(path)];
      await delMany(paths, database);
      for (const removed of paths) {
        URL.revokeObjectURL(files.uri(removed));
        open.delete(removed);
      }
    },
  };
  return files;
}
