import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { isRetryableError, isServerError } from './errors';

export const RETRY_DELAY_MS = 2_000;
const DEFAULT_STALE_TIME_MS = 60_000;

interface QueryMeta extends Record<string, unknown> {
  /** The default, "history", is stored with a size limit. "permanent" is never evicted. */
  persistence?: 'history' | 'permanent' | 'none';
  /** Suppresses the error toast, for data that only decorates a screen. */
  isSilent?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}

/** Spread into the options of a query that must be available offline for ever. */
export const PERMANENT_QUERY = { gcTime: Infinity, meta: { persistence: 'permanent' } } as const;

/** The retry rule of every query and mutation: a 429 or 5xx is retried once, after 2 seconds. */
const RETRY_OPTIONS = {
  retry: (failureCount: number, error: Error): boolean =>
    failureCount < 1 && isRetryableError(error),
  retryDelay: RETRY_DELAY_MS,
};

export function refetchFailedQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries(
    { type: 'active', predicate: (query) => query.state.status === 'error' },
    { cancelRefetch: false },
  );
}

/** Presents `error`, and returns a function that removes it. */
export type ServerErrorHandler = (error: Error, retry: () => void) => () => void;

/** Calls `dismiss` when the query is fetched again or loses its screen, or the network changes. */
function dismissWhenObsolete(queryCache: QueryCache, queryHash: string, dismiss: () => void): void {
  const unsubscribeFromNetwork = onlineManager.subscribe(finish);
  const unsubscribeFromCache = queryCache.subscribe(({ query }) => {
    if (query.queryHash !== queryHash) return;
    if (query.state.fetchStatus !== 'idle' || !query.isActive()) finish();
  });

  function finish(): void {
    unsubscribeFromNetwork();
    unsubscribeFromCache();
    dismiss();
  }
}

/** `onServerError` is called when a query that a screen observes has exhausted its retry. */
export function createQueryClient(onServerError: ServerErrorHandler): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (isServerError(error) && query.isActive() && !query.meta?.isSilent) {
          const dismiss = onServerError(error, () => refetchFailedQueries(queryClient));
          dismissWhenObsolete(queryClient.getQueryCache(), query.queryHash, dismiss);
        }
      },
    }),
    defaultOptions: {
      queries: { ...RETRY_OPTIONS, staleTime: DEFAULT_STALE_TIME_MS },
      // The default network mode would queue an offline mutation.
      mutations: { ...RETRY_OPTIONS, networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
