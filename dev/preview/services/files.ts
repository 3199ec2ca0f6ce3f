import type { Files } from '@/services/files';

import type { BlobStore } from './blobStore';

export function createFiles(store: BlobStore): Files {
  const objectUrls = new WeakMap<Blob, string>();
  const emptyBlob = new Blob();

  return {
    getSize: (path) => store.get(path)?.size ?? null,
    exists: (path) => store.get(path) !== undefined,
    getUri(path) {
      // As on the phone, a missing file has a URI that fails to load.
      const blob = store.get(path) ?? emptyBlob;
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return objectUrl;
    },
    async readText(path) {
      const blob = store.get(path);
      if (!blob) throw new Error(`No file exists at path "${path}"`);
      return blob.text();
    },
    writeText: (path, text) => store.put(path, new Blob([text])),
    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      await store.put(path, await response.blob());
    },
    deleteFile: (path) => store.delete(path),
    async deleteDirectory(directoryPath) {
      const paths = store.listPaths().filter((path) => path.startsWith(`${directoryPath}/`));
      await Promise.all(paths.map((path) => store.delete(path)));
    },
    // The browser's temporary files are object URLs, which end with the page.
    deleteTemporaryFiles: async () => {},
  };
}
