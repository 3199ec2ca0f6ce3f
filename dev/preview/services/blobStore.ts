const DATABASE_NAME = 'preview-files';
const STORE_NAME = 'blobs';

/** Blobs by path. Reads are synchronous, like the phone's; writes persist to IndexedDB. */
export interface BlobStore {
  get(path: string): Blob | undefined;
  listPaths(): string[];
  put(path: string, blob: Blob): Promise<void>;
  delete(path: string): Promise<void>;
}

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

export async function openBlobStore(): Promise<BlobStore> {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
  const database = await awaitRequest(openRequest);

  const records: { path: string; blob: Blob }[] = await awaitRequest(
    database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
  );
  const blobs = new Map(records.map(({ path, blob }) => [path, blob]));

  function commitChange(applyChange: (store: IDBObjectStore) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, 'readwrite');
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
      applyChange(transaction.objectStore(STORE_NAME));
    });
  }

  return {
    get: (path) => blobs.get(path),
    listPaths: () => [...blobs.keys()],
    async put(path, blob) {
      await commitChange((store) => store.put({ path, blob }));
      blobs.set(path, blob);
    },
    async delete(path) {
      await commitChange((store) => store.delete(path));
      blobs.delete(path);
    },
  };
}
