import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';

import type { Schemas } from '@/api/client';
import { type PatternSearch, usePatternSearch, usePrefetchPattern } from '@/api/patterns';
import { useRefreshStash } from '@/api/stash';
import { AppText } from '@/components/common/AppText';
import { DataList } from '@/components/data/DataList';
import { NEXT_PAGE_DISTANCE_IN_SCREENS } from '@/constants/prefetch';
import { joinFacts } from '@/domain/patternText';
import { getYardageLimit, type YardageLimits } from '@/domain/stashFit';
import { formatCount } from '@/domain/text';
import { useViewablePrefetch } from '@/hooks/common/useViewablePrefetch';
import { useOpenPattern } from '@/hooks/patterns/useOpenPattern';
import { useStashLimits } from '@/hooks/patterns/useStashLimits';
import { useContentWidth, useHasLargeText } from '@/styles/layout';

import { PatternItem } from './PatternItem';

type PatternSummary = Schemas['PatternSummary'];

const MIN_GRID_COLUMN_WIDTH = 180;

interface PatternResultsProps {
  search: PatternSearch;
  emptyState: ReactElement;
  layout?: 'list' | 'grid';
  /** Scrolls with the list, above the result count. */
  header?: ReactNode;
  /** Follows the result count. */
  caption?: string;
  /** The limits that the stash badges refer to. The default is the whole stash. */
  badgeLimits?: YardageLimits;
  hasFavoriteButtons?: boolean;
  /** Replaces opening Pattern detail. Keep it stable. */
  onPatternPress?: (pattern: PatternSummary) => void;
}

function getPatternId(pattern: PatternSummary): number {
  return pattern.id;
}

function useGridColumnCount(): number {
  const fittingColumnCount = Math.floor(useContentWidth() / MIN_GRID_COLUMN_WIDTH);
  return useHasLargeText() ? 1 : Math.max(2, fittingColumnCount);
}

/** The paged results of `search` in every list state. Prefetches the details of visible rows. */
export function PatternResults({
  search,
  emptyState,
  layout = 'list',
  header,
  caption,
  badgeLimits,
  hasFavoriteButtons = true,
  onPatternPress,
}: PatternResultsProps): ReactElement {
  const query = usePatternSearch(search);
  const stash = useStashLimits();
  const refreshStash = useRefreshStash();
  const openPattern = useOpenPattern();
  const prefetchPattern = usePrefetchPattern();
  const gridColumnCount = useGridColumnCount();

  const pages = query.data?.pages;
  const patterns = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const limits = badgeLimits ?? stash.limits;
  const onPress = onPatternPress ?? openPattern;

  const renderItem = useCallback(
    (pattern: PatternSummary) => (
      <PatternItem
        pattern={pattern}
        stashYards={getYardageLimit(limits, pattern.weight)}
        layout={layout}
        hasFavoriteButton={hasFavoriteButtons}
        onPress={onPress}
        onPressIn={prefetchPattern}
      />
    ),
    [limits, layout, hasFavoriteButtons, onPress, prefetchPattern],
  );

  const prefetchProps = useViewablePrefetch(
    useCallback(({ id }: PatternSummary) => prefetchPattern(id), [prefetchPattern]),
  );

  const total = pages?.[0]?.total;
  const countText = joinFacts([total ? formatCount(total, 'pattern') : null, caption]);
  const statusText = query.isPlaceholderData ? 'Searching…' : countText;
  const hasStatus = Boolean(patterns?.length && statusText && !query.isPaused && !query.isError);

  return (
    <DataList
      scrollResetKey={JSON.stringify(search)}
      query={query}
      items={patterns}
      getKey={getPatternId}
      renderItem={renderItem}
      emptyState={emptyState}
      numColumns={layout === 'grid' ? gridColumnCount : 1}
      header={
        (header || hasStatus) && (
          <>
            {header}
            {hasStatus && (
              <AppText variant="caption" aria-live="polite">
                {statusText}
              </AppText>
            )}
          </>
        )
      }
      onRefresh={() => Promise.all([query.refetch(), refreshStash()])}
      onEndReachedThreshold={NEXT_PAGE_DISTANCE_IN_SCREENS}
      {...prefetchProps}
    />
  );
}
