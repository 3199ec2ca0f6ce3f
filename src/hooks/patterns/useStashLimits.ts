import { type Stash, useAllocationCheck, useStash } from '@/api/stash';
import { memoizeByIdentity } from '@/domain/memoize';
import type { StashItem } from '@/domain/stashAllocation';
import { findLongestSupplies, getYardageLimits, type YardageLimits } from '@/domain/stashFit';

const ALLOCATION_MAX_AGE_MS = 60 * 60_000;
const NO_ITEMS: StashItem[] = [];

export interface StashLimits {
  query: Stash['query'];
  /** The limits of all entries, checked or not. Empty until the stash has loaded. */
  searchLimits: YardageLimits;
  /** The limits of the entries whose allocations are known. Only these justify a stash badge. */
  limits: YardageLimits;
}

const summarizeStash = memoizeByIdentity((items: StashItem[]) => {
  const longestItems = Array.from(new Set(findLongestSupplies(items).values()));
  return {
    searchLimits: getYardageLimits(longestItems),
    limits: getYardageLimits(items.filter(({ isAllocated }) => isAllocated !== null)),
    entryIds: longestItems.map(({ id }) => id),
  };
});

/**
 * Returns the stash's yardage limit per weight. The entries that set the limits are checked for
 * allocations in the background; an allocated one yields to the next longest entry.
 */
export function useStashLimits(): StashLimits {
  const { query, items } = useStash();
  const { searchLimits, limits, entryIds } = summarizeStash(items ?? NO_ITEMS);
  useAllocationCheck(entryIds, ALLOCATION_MAX_AGE_MS);
  return { query, searchLimits, limits };
}
