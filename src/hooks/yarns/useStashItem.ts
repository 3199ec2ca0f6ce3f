import type { Schemas } from '@/api/client';
import type { QueryState } from '@/api/queryState';
import { replaceQueryData } from '@/api/replaceQueryData';
import { useStash, useStashEntry } from '@/api/stash';
import type { StashItem } from '@/domain/stashAllocation';

interface StashItemState {
  detailQuery: QueryState<Schemas['StashDetail']>;
  /** Has data for every entry of the stored stash, so it also works offline. */
  itemQuery: QueryState<StashItem>;
  /** True while the first allocation check runs, so the available yardage may still drop. */
  isCheckingAllocation: boolean;
}

/** Returns one stash entry from the stash list or from its own record, whichever is newer. */
export function useStashItem(stashEntryId: number): StashItemState {
  const stash = useStash();
  const detailQuery = useStashEntry(stashEntryId);
  const detail = detailQuery.data;
  const listItem = stash.items?.find(({ id }) => id === stashEntryId);
  const detailItem = detail && {
    ...detail.entry,
    availableYards: detail.availableYards,
    isAllocated: detail.isAllocated,
  };
  const isListNewer = stash.query.dataUpdatedAt > detailQuery.dataUpdatedAt;
  const item = isListNewer ? (listItem ?? detailItem) : (detailItem ?? listItem);

  return {
    detailQuery,
    itemQuery: replaceQueryData(detailQuery, item),
    isCheckingAllocation: item?.isAllocated === null && detailQuery.isFetching,
  };
}
