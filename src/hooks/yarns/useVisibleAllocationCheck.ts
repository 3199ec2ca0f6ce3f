import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useState } from 'react';

import { useAllocationCheck } from '@/api/stash';
import type { StashItem } from '@/domain/stashAllocation';

/** A check costs one Ravelry call per entry, so it waits for scrolling and typing to pause. */
const DEBOUNCE_DELAY_MS = 400;
const ALLOCATION_MAX_AGE_MS = 6 * 60 * 60_000;

type ViewabilityHandler = (info: { viewableItems: ViewToken<StashItem>[] }) => void;

/** Loads the allocations of the visible `items`. Returns the list's `onViewableItemsChanged`. */
export function useVisibleAllocationCheck(items: readonly StashItem[]): ViewabilityHandler {
  // FlashList does not report a filter or sort that puts other items at the same indices.
  const [visibleIndices, setVisibleIndices] = useState<number[]>([]);
  const [entryIds, setEntryIds] = useState<number[]>([]);
  useAllocationCheck(entryIds, ALLOCATION_MAX_AGE_MS);

  useEffect(() => {
    const timer = setTimeout(
      () => setEntryIds(visibleIndices.flatMap((index) => items[index]?.id ?? [])),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [items, visibleIndices]);

  return useCallback(
    ({ viewableItems }) => setVisibleIndices(viewableItems.flatMap(({ index }) => index ?? [])),
    [],
  );
}
