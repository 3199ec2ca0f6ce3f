import type { FlashListProps } from '@shopify/flash-list';
import { useMemo } from 'react';

import { DETAIL_PREFETCH_VIEW_TIME_MS } from '@/constants/prefetch';

const VIEWABILITY_CONFIG = {
  minimumViewTime: DETAIL_PREFETCH_VIEW_TIME_MS,
  itemVisiblePercentThreshold: 25,
};

export type ViewabilityProps<Item> = Pick<
  FlashListProps<Item>,
  'viewabilityConfig' | 'onViewableItemsChanged'
>;

/** Returns the list props that call `prefetchItem`, which must be stable, for each visible row. */
export function useViewablePrefetch<Item>(
  prefetchItem: (item: Item) => void,
): ViewabilityProps<Item> {
  return useMemo(
    () => ({
      viewabilityConfig: VIEWABILITY_CONFIG,
      // FlashList reports by index after a delay, so an item can be gone from a replaced list.
      onViewableItemsChanged: ({ viewableItems }) =>
        viewableItems.forEach(({ item }) => item && prefetchItem(item)),
    }),
    [prefetchItem],
  );
}
