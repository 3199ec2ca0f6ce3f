import type { Files } from '@/services/files';

/** `importFile` stores the source URI as the file's content. */
export function createMemoryFiles(): Files {
  const contents = new Map<string, string>();

  return {
    getSize(path) {
      const content = contents.get(path);
      return content === undefined ? null : Buffer.byteLength(content);
    },
    exists: (path) => contents.has(path),
    getUri: (path) => `file:///documents/${path}`,
    async readText(path) {
      const content = contents.get(path);
      if (content === undefined) throw new Error(`No file exists at path "${path}"`);
      return content;
    },
    async writeText(path, text) {
      contents.set(path, text);
    },
    async importFile(sourceUri, path) {
      contents.set(path, sourceUri);
    },
    async deleteFile(path) {
      contents.delete(path);
    },
    async deleteDirectory(directoryPath) {
      for (const path of contents.keys()) {
        if (path.startsWith(`${directoryPath}/`)) contents.delete(path);
      }
    },
    deleteTemporaryFiles: jest.fn(async () => {}),
  };
}
