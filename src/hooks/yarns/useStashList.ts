import { useDeferredValue, useMemo, useState } from 'react';

import { type Stash, useStash } from '@/api/stash';
import { useYarnFilterGroups } from '@/api/yarns';
import type { StashItem } from '@/domain/stashAllocation';
import {
  buildStashIndex,
  filterStash,
  getWeightFilterLabel,
  listWeightFilters,
  sortStash,
  type WeightFilter,
} from '@/domain/stashList';
import { type SearchInput, useSearchInput } from '@/hooks/filters/useSearchInput';
import { useYarnsTabStore } from '@/storage/yarnsTabStore';

import { useStashPhotoPrefetch } from './useStashPhotoPrefetch';

export interface StashListState {
  query: Stash['query'];
  /** Sorted and filtered. */
  items: StashItem[];
  /** Changes with the text, the weight and the sort order, but not with the data. */
  viewKey: string;
  fieldProps: SearchInput['fieldProps'];
  weightFilters: WeightFilter[];
  weightFilter: WeightFilter;
  selectWeightFilter: (filter: WeightFilter) => void;
  clearFilters: () => void;
}

export function useStashList(): StashListState {
  const { query, items: allItems } = useStash();
  const groups = useYarnFilterGroups().data?.groups;
  const sort = useYarnsTabStore((state) => state.stashSort);
  const { fieldProps, submit } = useSearchInput();
  const searchText = useDeferredValue(fieldProps.value);
  const [weightLabel, setWeightLabel] = useState<string>();
  const entries = query.data?.items;

  useStashPhotoPrefetch(entries);
  const index = useMemo(() => buildStashIndex(entries ?? []), [entries]);
  const weightFilters = useMemo(() => {
    const weightOptions = groups?.find(({ key }) => key === 'weight')?.options ?? [];
    return listWeightFilters(
      entries ?? [],
      weightOptions.map(({ value }) => value),
    );
  }, [entries, groups]);
  // A refresh can remove the last entry of the selected weight.
  const weightFilter =
    weightFilters.find((filter) => getWeightFilterLabel(filter) === weightLabel) ?? 'all';
  const sortedItems = useMemo(
    () => sortStash(allItems ?? [], sort, index),
    [allItems, sort, index],
  );
  const items = useMemo(
    () => filterStash(sortedItems, searchText, weightFilter, index),
    [sortedItems, searchText, weightFilter, index],
  );

  return {
    query,
    items,
    viewKey: JSON.stringify([searchText, weightLabel, sort]),
    fieldProps,
    weightFilters,
    weightFilter,
    selectWeightFilter: (filter) => setWeightLabel(getWeightFilterLabel(filter)),
    clearFilters: () => {
      submit('');
      setWeightLabel(undefined);
    },
  };
}
