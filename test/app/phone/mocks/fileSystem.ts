import { basename, dirname } from 'node:path';
import { Platform } from 'react-native';

const DOCUMENTS_DIRECTORY = '/container/Documents';
export const CACHES_DIRECTORY = '/container/Caches';

export const FILE_SYSTEM_CONSTANTS = {
  DocumentDirectoryPath: DOCUMENTS_DIRECTORY,
  CachesDirectoryPath: CACHES_DIRECTORY,
  FileTypeRegular: 'file',
  FileTypeDirectory: 'directory',
};

export type FileSystemMock = ReturnType<typeof createFileSystemMock>;

const stripScheme = (uri: string) => uri.replace('file://', '');
const isInside = (path: string, directory: string) => path.startsWith(`${directory}/`);

/** Mirrors ReactNativeFs.mm and ReactNativeFsModule.kt. */
export function createFileSystemMock() {
  const files = new Map<string, string>();
  const directories = new Set([DOCUMENTS_DIRECTORY, CACHES_DIRECTORY]);
  const backupExclusions: string[] = [];
  const lockedPaths = new Set<string>();

  const hasPath = (path: string) => files.has(path) || directories.has(path);
  const listFiles = (directory: string) =>
    [...files.keys()].filter(path => isInside(path, directory));
  const isBackedUp = (path: string) =>
    !backupExclusions.some(directory => isInside(path, directory));

  function writeFile(uri: string, contents: string) {
    const path = stripScheme(uri);
    if (!directories.has(dirname(path))) throw new Error(`ENOENT: ${dirname(path)}`);
    files.set(path, contents);
  }

  function readFile(uri: string): string {
    const contents = files.get(stripScheme(uri));
    if (contents === undefined) throw new Error(`ENOENT: ${uri}`);
    return contents;
  }

  async function copyFile(source: string, destination: string) {
    const contents = readFile(source);
    if (Platform.OS === 'ios' && hasPath(destination)) throw new Error(`EEXIST: ${destination}`);
    writeFile(destination, contents);
  }

  const nativeModule = {
    copyFile,
    exists: async (path: string) => hasPath(path),
    async mkdir(path: string, options: { NSURLIsExcludedFromBackupKey?: boolean }) {
      for (let directory = path; !directories.has(directory); directory = dirname(directory)) {
        directories.add(directory);
      }
      if (options.NSURLIsExcludedFromBackupKey) backupExclusions.push(path);
    },
    async moveFile(source: string, destination: string) {
      await copyFile(source, destination);
      files.delete(source);
    },
    async unlink(path: string) {
      if (!hasPath(path)) throw new Error(`ENOENT: ${path}`);
      if (lockedPaths.has(path)) throw new Error(`EPERM: ${path}`);
      const descendants = [...files.keys(), ...directories].filter(entry => isInside(entry, path));
      for (const entry of [path, ...descendants]) {
        files.delete(entry);
        directories.delete(entry);
      }
    },
    async readDir(directory: string) {
      if (!directories.has(directory)) throw new Error(`ENOENT: ${directory}`);
      return [...files.keys(), ...directories]
        .filter(path => dirname(path) === directory)
        .map(path => ({
          path,
          name: basename(path),
          type: files.has(path) ? 'file' : 'directory',
        }));
    },
  };

  return {
    nativeModule,
    readFile,
    writeFile,
    /** Makes `unlink` fail for `uri`. */
    lockFile: (uri: string) => lockedPaths.add(stripScheme(uri)),
    listCachedFiles: () => listFiles(CACHES_DIRECTORY),
    listICloudBackupFiles: () => listFiles(DOCUMENTS_DIRECTORY).filter(isBackedUp),
  };
}
