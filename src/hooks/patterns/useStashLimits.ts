import { useMemo } from 'react';

import { type Stash, useAllocationCheck, useStash } from '@/api/stash';
import { findLongestSupplies, getYardageLimits, type YardageLimits } from '@/domain/stashFit';

const ALLOCATION_MAX_AGE_MS = 60 * 60_000;

export interface StashLimits {
  query: Stash['query'];
  /** Empty until the stash has loaded. */
  limits: YardageLimits;
}

/**
 * Returns the stash's yardage limit per weight. The entries that set the limits are checked for
 * allocations in the background; an allocated one yields to the next longest entry.
 */
export function useStashLimits(): StashLimits {
  const { query, items } = useStash();
  const { limits, entryIds } = useMemo(() => {
    const longestItems = Array.from(new Set(findLongestSupplies(items ?? []).values()));
    return { limits: getYardageLimits(longestItems), entryIds: longestItems.map(({ id }) => id) };
  }, [items]);
  useAllocationCheck(entryIds, ALLOCATION_MAX_AGE_MS);
  return { query, limits };
}
