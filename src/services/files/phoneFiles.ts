import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from './FileStore';
import { removeIfPresent } from './removeIfPresent';

// Not a cache folder: the system empties those, and a draft's photos exist nowhere else.
const ROOT = `${DocumentDirectoryPath}/pictures`;

const absolute = (path: string): string => `${ROOT}/${path}`;

export const phoneFiles: FileStore = {
  uri: path => `file://${absolute(path)}`,
  exists: path => exists(absolute(path)),
  async makeFolder(folder) {
    // Keeps everything below out of iCloud. On Android the manifest does that for the whole app.
    await mkdir(ROOT, { NSURLIsExcludedFromBackupKey: true });
    await mkdir(absolute(folder));
  },
  async list(folder) {
    if (!(await exists(absolute(folder)))) return [];
    const entries = await readDir(absolute(folder));
    return entries.filter(entry => entry.isFile()).map(entry => `${folder}/${entry.name}`);
  },
  async move(from, to) {
    // iOS will not move onto a file. A move that is bound to fail must not cost the old one.
    if (await exists(absolute(from))) await removeIfPresent(absolute(to));
    await moveFile(absolute(from), absolute(to));
  },
  remove: path => removeIfPresent(absolute(path)),
};
