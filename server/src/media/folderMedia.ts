import { mkdirSync } from 'node:fs';
import { access, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from './MediaStore';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

export function createFolderMedia(folder: string): MediaStore {
  mkdirSync(folder, PRIVATE_FOLDER);

  async function locate(key: string): Promise<string> {
    // With its volume unmounted, a write would land elsewhere and a removal would seem to succeed.
    await access(folder);
    return path.join(folder, key.slice(0, 2), key);
  }

  return {
    async write(key, bytes) {
      const file = await locate(key);
      await mkdir(path.dirname(file), PRIVATE_FOLDER);
      await writeFile(file, bytes, { mode: 0o600, flush: true });
    },
    read: async key => readFile(await locate(key)),
    remove: async key => rm(await locate(key), { force: true }),
  };
}
