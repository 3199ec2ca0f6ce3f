import { useMemo } from 'react';

import { usePatternFilterGroups } from '@/api/patterns';
import { type FilterGroup, orderGroups } from '@/domain/filters';
import { usePatternSearchStore } from '@/storage/patternSearchStore';

interface OrderedFilterGroups {
  query: ReturnType<typeof usePatternFilterGroups>;
  /** In the member's saved order; empty until they have loaded. */
  groups: FilterGroup[];
}

export function useOrderedFilterGroups(): OrderedFilterGroups {
  const query = usePatternFilterGroups();
  const groupOrder = usePatternSearchStore((state) => state.groupOrder);
  const defaultGroups = query.data?.groups;
  const groups = useMemo(
    () => orderGroups(defaultGroups ?? [], groupOrder),
    [defaultGroups, groupOrder],
  );
  return { query, groups };
}
