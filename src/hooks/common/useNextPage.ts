import { useEffect, useState } from 'react';

import { isConnectionError } from '@/api/errors';
import type { PagedQueryState } from '@/api/queryState';

/** The server may return pages without rows. After this many, the member asks for more. */
const MAX_CONSECUTIVE_EMPTY_PAGES = 4;

export type NextPageStatus = 'none' | 'available' | 'loading' | 'offline' | 'failed';

export interface NextPage {
  status: NextPageStatus;
  /** Loads pages until the list grows, waiting for a running refetch first. */
  requestRows: () => void;
  loadPage: () => void;
}

function getNextPageStatus(query: PagedQueryState | undefined): NextPageStatus {
  if (!query?.hasNextPage || query.isPlaceholderData) return 'none';
  if (query.isPaused) return 'offline';
  if (query.isFetching) return 'loading';
  if (!query.isFetchNextPageError) return 'available';
  return isConnectionError(query.error) ? 'offline' : 'failed';
}

export function useNextPage(query: PagedQueryState | undefined, rowCount: number): NextPage {
  const [lastRequest, setLastRequest] = useState<{ rowCount: number; pageCount: number }>();
  const status = getNextPageStatus(query);
  const pageCount = query?.data?.pages.length ?? 0;
  const fetchNextPage = query?.fetchNextPage;

  const request = rowCount === 0 ? { rowCount, pageCount: 0 } : lastRequest;
  const shouldFetch =
    status === 'available' &&
    request?.rowCount === rowCount &&
    pageCount - request.pageCount < MAX_CONSECUTIVE_EMPTY_PAGES;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage?.();
  }, [shouldFetch, fetchNextPage, pageCount]);

  return {
    status,
    requestRows: () => setLastRequest({ rowCount, pageCount }),
    loadPage: () => void fetchNextPage?.(),
  };
}
