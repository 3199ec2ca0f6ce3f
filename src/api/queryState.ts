import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { isConnectionError } from './errors';

type QueryStateKey = 'error' | 'isPaused' | 'isFetching' | 'isEnabled' | 'isPlaceholderData';

/** The part of a `useQuery` or `useInfiniteQuery` result that decides what a screen shows. */
export interface QueryState<Data = unknown> extends Pick<UseQueryResult, QueryStateKey> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
}

export interface PagedQueryState
  extends
    QueryState<{ pages: unknown[] }>,
    Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'> {
  fetchNextPage: () => Promise<unknown>;
}

export type LoadStatus = 'loading' | 'offline' | 'failed' | 'ready';

export function isPagedQuery(query: QueryState | undefined): query is PagedQueryState {
  return query !== undefined && 'fetchNextPage' in query;
}

/** Cached data is "ready" even if its refetch failed. So is a disabled query, which has no data. */
export function getLoadStatus(query: QueryState): LoadStatus {
  const hasOwnData = query.data !== undefined && !query.isPlaceholderData;
  if (hasOwnData || !query.isEnabled) return 'ready';
  if (query.isPaused || isConnectionError(query.error)) return 'offline';
  return query.error ? 'failed' : 'loading';
}
