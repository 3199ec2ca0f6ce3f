import {
  focusManager,
  type InfiniteData,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';

import type { CachedQuery, QueryCacheStorage } from '@/storage/queryCacheStorage';

import { hasErrorCode } from './errors';
import { PERMANENT_QUERY } from './queryClient';

export const WRITE_DELAY_MS = 200;

/** A restored paged query refetches each of its pages in sequence, so few are stored. */
const MAX_HISTORY_PAGE_COUNT = 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_HISTORY_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_HISTORY_PAGE_COUNT),
  };
}

/** Restored data is marked invalid, because `invalidateQueries` reaches only queries in memory. */
function restoreQuery(query: Query, cached: CachedQuery): void {
  query.setState({
    status: 'success',
    data: cached.data,
    dataUpdatedAt: cached.updatedAt,
    isInvalidated: true,
  });
}

function writeQuery(storage: QueryCacheStorage, query: Query): void {
  const { queryHash, queryKey, state } = query;
  const cached = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
  if (query.meta?.persistence === 'permanent') storage.writePermanentQuery(queryHash, cached);
  else storage.writeHistoryQuery(queryHash, { ...cached, data: limitPages(state.data) });
}

/**
 * Restores permanent queries at once and any other query synchronously on its first use, so a
 * screen's first render has its cached data. Writes are deferred, one query per timer. Returns a
 * function that stops and discards pending writes.
 */
export function persistQueries(queryClient: QueryClient, storage: QueryCacheStorage): () => void {
  const queryCache = queryClient.getQueryCache();
  const pendingWrites = new Map<Query, ReturnType<typeof setTimeout>>();

  function cancelWrite(query: Query): void {
    clearTimeout(pendingWrites.get(query));
    pendingWrites.delete(query);
  }

  function flushWrite(query: Query): void {
    cancelWrite(query);
    writeQuery(storage, query);
  }

  function scheduleWrite(query: Query): void {
    if (query.meta?.persistence === 'none' || pendingWrites.has(query)) return;
    pendingWrites.set(
      query,
      setTimeout(() => flushWrite(query), WRITE_DELAY_MS),
    );
  }

  for (const cached of storage.readPermanentQueries()) {
    const options = { queryKey: cached.queryKey, ...PERMANENT_QUERY };
    restoreQuery(queryCache.build(queryClient, options), cached);
  }

  const unsubscribeFromCache = queryCache.subscribe((event) => {
    const query: Query = event.query;
    if (event.type === 'added') {
      const cached = storage.readHistoryQuery(query.queryHash);
      if (cached) restoreQuery(query, cached);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      scheduleWrite(query);
    } else if (event.type === 'updated' && event.action.type === 'error') {
      const isDeleted = hasErrorCode(event.action.error, 'not_found');
      if (isDeleted) storage.evictHistoryQuery(query.queryHash);
    }
  });

  // The system may end a background app without notice.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (!isFocused) Array.from(pendingWrites.keys()).forEach(flushWrite);
  });

  return () => {
    unsubscribeFromCache();
    unsubscribeFromFocus();
    Array.from(pendingWrites.keys()).forEach(cancelWrite);
  };
}
