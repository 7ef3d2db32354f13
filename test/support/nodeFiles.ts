import type { FileStore } from '../../src/services/files/FileStore';

export interface NodeFiles extends FileStore {
  contents: Map<string, Uint8Array>;
}

export function createNodeFiles(): NodeFiles {
  const contents = new Map<string, Uint8Array>();
  const under = (folder: string) => [...contents.keys()].filter(at => at.startsWith(`${folder}/`));
  return {
    contents,
    uri: path => `file:///pictures/${path}`,
    exists: async path => contents.has(path),
    makeFolder: async () => {},
    list: async folder => under(folder).filter(at => !at.includes('/', folder.length + 1)),
    remove: async path => [path, ...under(path)].forEach(at => contents.delete(at)),
    async move(from, to) {
      const bytes = contents.get(from);
      if (!bytes) throw new Error(`No file at ${from}`);
      contents.delete(from);
      contents.set(to, bytes);
    },
  };
}
