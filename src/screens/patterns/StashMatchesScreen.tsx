import type { ViewToken } from '@shopify/flash-list';
import VolleyballIcon from 'lucide-react-native/icons/volleyball';
import { type ReactElement, useCallback, useState } from 'react';

import { isAllocationCheckPending, useAllocationCheck, useRefreshStash } from '@/api/stash';
import { AdSlot } from '@/components/ads/AdSlot';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DataList } from '@/components/data/DataList';
import { SizeChips } from '@/components/patterns/SizeChips';
import { StashMatchRow } from '@/components/patterns/StashMatchRow';
import { joinFacts } from '@/domain/patternText';
import type { StashItem } from '@/domain/stashAllocation';
import type { StashMatch } from '@/domain/stashFit';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';
import { useStashMatches } from '@/hooks/patterns/useStashMatches';
import type { RootScreenProps } from '@/navigation/types';

type Match = StashMatch<StashItem>;

const VIEWABILITY_CONFIG = { minimumViewTime: 400 };

function getMatchKey({ supply }: Match): number {
  return supply.id;
}

/** Every stash entry of a pattern's weight. Allocations are checked for the rows on screen. */
export function StashMatchesScreen({ route }: RootScreenProps<'StashMatches'>): ReactElement {
  const { summary } = route.params;
  const { format } = useLengthFormat();
  const { query, required, matches } = useStashMatches(summary);
  const refreshStash = useRefreshStash();
  const [viewableIndexes, setViewableIndexes] = useState<number[]>([]);
  const allocationCheck = useAllocationCheck(
    viewableIndexes.flatMap((index) => matches?.[index]?.supply.id ?? []),
  );

  const isCheckingAllocations = isAllocationCheckPending(allocationCheck);

  const trackViewableIndexes = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Match>[] }) =>
      setViewableIndexes(viewableItems.flatMap(({ index }) => index ?? [])),
    [],
  );
  const renderMatch = useCallback(
    (match: Match) => (
      <Card className="p-3">
        <StashMatchRow match={match} isCheckingAllocations={isCheckingAllocations} />
      </Card>
    ),
    [isCheckingAllocations],
  );

  return (
    <Screen
      header={
        <StackHeader
          title="From your stash"
          subtitle={joinFacts([required && `${format(required.yards)} needed`, summary.name])}
          banner={<ConnectionBanner />}
        />
      }
      footer={<AdSlot />}
    >
      <DataList
        query={query}
        items={matches}
        getKey={getMatchKey}
        renderItem={renderMatch}
        header={summary.sizes.length > 0 && <SizeChips pattern={summary} required={required} />}
        emptyState={
          <EmptyState icon={VolleyballIcon} title="No yarn of this weight in your stash." />
        }
        onRefresh={refreshStash}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackViewableIndexes}
      />
    </Screen>
  );
}
