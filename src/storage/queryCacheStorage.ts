import type { QueryKey } from '@tanstack/react-query';

import { cacheStorage, removeKeysWithPrefix } from './mmkv';
import { getPinnedQueryHashes, isQueryPinned } from './pinnedQueries';

/** Limit for one account's browsing history, in characters of JSON. */
export const MAX_HISTORY_SIZE = 3_000_000;

export interface CachedQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

interface HistoryEntry {
  queryHash: string;
  size: number;
}

export interface QueryCacheStorage {
  readPermanentQueries: () => CachedQuery[];
  writePermanentQuery: (queryHash: string, query: CachedQuery) => void;
  readHistoryQuery: (queryHash: string) => CachedQuery | undefined;
  /** Evicts the least recently written queries that exceed MAX_HISTORY_SIZE and are not pinned. */
  writeHistoryQuery: (queryHash: string, query: CachedQuery) => void;
  /** Does nothing if the query is pinned. */
  evictHistoryQuery: (queryHash: string) => void;
}

/** A value that is not JSON counts as a cache miss. */
function readJson<Value>(key: string): Value | undefined {
  const text = cacheStorage.getString(key);
  if (text === undefined) return undefined;
  try {
    return JSON.parse(text) as Value;
  } catch {
    return undefined;
  }
}

/** Stores each query of `userId` under its own key, so a write costs only that query's size. */
export function createQueryCacheStorage(userId: number): QueryCacheStorage {
  const permanentPrefix = `${userId}/permanent/`;
  const historyPrefix = `${userId}/history/`;
  const indexKey = `${userId}/history-index`;

  function writeHistoryQuery(queryHash: string, query: CachedQuery): void {
    const text = JSON.stringify(query);
    const olderEntries = (readJson<HistoryEntry[]>(indexKey) ?? []).filter(
      (entry) => entry.queryHash !== queryHash,
    );
    cacheStorage.set(historyPrefix + queryHash, text);

    const retainedEntries: HistoryEntry[] = [];
    let totalSize = 0;
    for (const entry of [{ queryHash, size: text.length }, ...olderEntries]) {
      const isPinned = isQueryPinned(entry.queryHash);
      if (!isPinned) totalSize += entry.size;
      if (isPinned || totalSize <= MAX_HISTORY_SIZE) retainedEntries.push(entry);
      else cacheStorage.remove(historyPrefix + entry.queryHash);
    }
    cacheStorage.set(indexKey, JSON.stringify(retainedEntries));
  }

  return {
    readPermanentQueries: () =>
      cacheStorage
        .getAllKeys()
        .filter((key) => key.startsWith(permanentPrefix))
        .flatMap((key) => readJson<CachedQuery>(key) ?? []),
    writePermanentQuery: (queryHash, query) =>
      cacheStorage.set(permanentPrefix + queryHash, JSON.stringify(query)),
    readHistoryQuery: (queryHash) => readJson<CachedQuery>(historyPrefix + queryHash),
    writeHistoryQuery,
    evictHistoryQuery: (queryHash) => {
      if (!isQueryPinned(queryHash)) cacheStorage.remove(historyPrefix + queryHash);
    },
  };
}

/** Removes every cached query of `userId`, pinned ones included. */
export function eraseQueryCache(userId: number): void {
  removeKeysWithPrefix(cacheStorage, `${userId}/`);
}

/** Keeps only the pinned queries. `userId` must be the active account, which holds the pins. */
export function purgeQueryCache(userId: number): void {
  const storage = createQueryCacheStorage(userId);
  const pinnedQueries = getPinnedQueryHashes().map((queryHash) => ({
    queryHash,
    query: storage.readHistoryQuery(queryHash),
  }));
  eraseQueryCache(userId);
  for (const { queryHash, query } of pinnedQueries) {
    if (query) storage.writeHistoryQuery(queryHash, query);
  }
}
