import { hashKey, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import { createAccountStore } from './createStore';

const usePinnedQueries = createAccountStore({
  name: 'pinned-queries',
  schema: z.object({ queryHashes: z.array(z.string()) }),
  initialState: { queryHashes: [] },
});

export function getPinnedQueryHashes(): string[] {
  return usePinnedQueries.getState().queryHashes;
}

export function isQueryPinned(queryHash: string): boolean {
  return getPinnedQueryHashes().includes(queryHash);
}

/** Exempts one cached query from eviction and sign-out, such as a downloaded PDF's pattern. */
export function pinQuery(queryKey: QueryKey): void {
  const queryHash = hashKey(queryKey);
  if (isQueryPinned(queryHash)) return;
  usePinnedQueries.setState(({ queryHashes }) => ({ queryHashes: [...queryHashes, queryHash] }));
}

export function unpinQuery(queryKey: QueryKey): void {
  const queryHash = hashKey(queryKey);
  usePinnedQueries.setState(({ queryHashes }) => ({
    queryHashes: queryHashes.filter((pinnedHash) => pinnedHash !== queryHash),
  }));
}
