import SearchXIcon from 'lucide-react-native/icons/search-x';
import VolleyballIcon from 'lucide-react-native/icons/volleyball';
import { type ReactElement, useMemo } from 'react';

import { useRefreshStash } from '@/api/stash';
import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { DataList } from '@/components/data/DataList';
import { formatRelativeTime } from '@/domain/dates';
import { joinFacts } from '@/domain/patternText';
import type { StashItem } from '@/domain/stashAllocation';
import { getStashTotals } from '@/domain/stashList';
import { formatCount, preventWrapping } from '@/domain/text';
import { useCurrentTime } from '@/hooks/common/useCurrentTime';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';
import type { StashListState } from '@/hooks/yarns/useStashList';
import { useVisibleAllocationCheck } from '@/hooks/yarns/useVisibleAllocationCheck';
import { updateYarnsTab } from '@/storage/yarnsTabStore';

import { StashRow } from './StashRow';

function getItemId(item: StashItem): number {
  return item.id;
}

function renderItem(item: StashItem): ReactElement {
  return <StashRow {...item} />;
}

function UpdateTime({ updatedAt }: { updatedAt: number }): ReactElement {
  const now = useCurrentTime();
  return (
    <AppText variant="caption">{`Last updated: ${formatRelativeTime(updatedAt, now)}`}</AppText>
  );
}

function StashSummary({ items, query }: Pick<StashListState, 'items' | 'query'>): ReactElement {
  const { format } = useLengthFormat();
  const { entryCount, availableYards, unknownYardageCount, isUpperBound } = useMemo(
    () => getStashTotals(items),
    [items],
  );
  return (
    <>
      <AppText variant="caption" aria-live="polite">
        {joinFacts([
          formatCount(entryCount, 'yarn'),
          unknownYardageCount < entryCount &&
            `${isUpperBound ? 'up to ' : ''}${format(availableYards)} available`,
          unknownYardageCount > 0 && preventWrapping(`${unknownYardageCount} without yardage`),
        ])}
      </AppText>
      {(query.isPaused || query.isError) && <UpdateTime updatedAt={query.dataUpdatedAt} />}
    </>
  );
}

export function StashList({ query, items, viewKey, clearFilters }: StashListState): ReactElement {
  const refreshStash = useRefreshStash();
  const trackViewableRows = useVisibleAllocationCheck(items);

  const emptyState = query.data?.items.length ? (
    <EmptyState
      icon={SearchXIcon}
      title="Nothing in your stash matches."
      message="Search by yarn, colorway, company or weight."
      action={{ label: 'Show whole stash', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon={VolleyballIcon}
      title="Your stash is empty on the community."
      message="Yarn that you add to your stash on Ravelry shows up here, even offline."
      action={{ label: 'Browse yarns', onPress: () => updateYarnsTab({ segment: 'search' }) }}
    />
  );

  return (
    <DataList
      scrollResetKey={viewKey}
      query={query}
      items={items}
      getKey={getItemId}
      renderItem={renderItem}
      emptyState={emptyState}
      header={items.length > 0 && <StashSummary items={items} query={query} />}
      onRefresh={refreshStash}
      onViewableItemsChanged={trackViewableRows}
    />
  );
}
