import { mkdirSync } from 'node:fs';
import { access, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from './MediaStore';

const MKDIR_OPTIONS = { recursive: true, mode: 0o700 };

export function createDirectoryMediaStore(mediaDirectory: string): MediaStore {
  const imageDirectory = path.join(mediaDirectory, 'images');
  mkdirSync(imageDirectory, MKDIR_OPTIONS);

  async function resolveFilePath(key: string): Promise<string> {
    // An unmounted volume leaves `mediaDirectory` as an empty mount point. Without this check,
    // a write would go to the wrong disk and a removal would succeed without removing the file.
    await access(imageDirectory);
    return path.join(imageDirectory, key.slice(0, 2), key);
  }

  return {
    async write(key, bytes) {
      const filePath = await resolveFilePath(key);
      await mkdir(path.dirname(filePath), MKDIR_OPTIONS);
      await writeFile(filePath, bytes, { mode: 0o600, flush: true });
    },
    read: async key => readFile(await resolveFilePath(key)),
    remove: async key => rm(await resolveFilePath(key), { force: true }),
  };
}
