import SearchXIcon from 'lucide-react-native/icons/search-x';
import VolleyballIcon from 'lucide-react-native/icons/volleyball';
import { memo, type ReactElement, useCallback } from 'react';

import type { Schemas } from '@/api/client';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { DataDetail } from '@/components/data/DataDetail';
import { QueryTooLong } from '@/components/filters/QueryTooLong';
import { countSelectedValues } from '@/domain/filters';
import { isQueryTooLong } from '@/domain/search';
import { useOpenPattern } from '@/hooks/patterns/useOpenPattern';
import { useStashLimits } from '@/hooks/patterns/useStashLimits';
import {
  clearPatternFilters,
  type PatternSearchState,
  rememberPatternSearch,
  updatePatternSearch,
  usePatternSearchOptions,
} from '@/storage/patternSearchStore';

import { PatternResults } from './PatternResults';
import { SORT_OPTIONS } from './sortOptions';

function getCaption(query: string, sort: PatternSearchState['sort']): string | undefined {
  if (sort === 'best') return query === '' ? 'Popular now' : undefined;
  return SORT_OPTIONS.find(({ value }) => value === sort)?.label;
}

function NoResults({ hasFilters }: { hasFilters: boolean }): ReactElement {
  return hasFilters ? (
    <EmptyState
      icon={SearchXIcon}
      title="No patterns match; remove a filter."
      action={{ label: 'Clear filters', onPress: clearPatternFilters }}
    />
  ) : (
    <EmptyState
      icon={SearchXIcon}
      title="No patterns match."
      message="Check the spelling, or try fewer words."
    />
  );
}

function NoUsableStash(): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={VolleyballIcon}
        title="Nothing in your stash to match yet."
        message="Add yarn with its weight and yardage to your stash on Ravelry."
        action={{
          label: 'Show all patterns',
          onPress: () => updatePatternSearch({ isStashOnly: false }),
        }}
      />
    </ScreenScrollView>
  );
}

/** The results of `query` under the saved filters. Memoized, so keystrokes do not render it. */
export const PatternSearchBody = memo(function PatternSearchBody({
  query,
}: {
  query: string;
}): ReactElement {
  const { selection, isStashOnly, includesSmallerSizes, isInLibrary, sort, layout } =
    usePatternSearchOptions();
  const stash = useStashLimits();
  const openPattern = useOpenPattern();
  const openResult = useCallback(
    (pattern: Schemas['PatternSummary']) => {
      openPattern(pattern);
      if (query !== '') rememberPatternSearch(query);
    },
    [openPattern, query],
  );

  if (isQueryTooLong(query)) return <QueryTooLong />;

  if (isStashOnly && Object.keys(stash.searchLimits).length === 0) {
    return (
      <DataDetail query={stash.query} skeleton="row">
        {() => <NoUsableStash />}
      </DataDetail>
    );
  }

  return (
    <PatternResults
      search={{
        query,
        filters: selection,
        sort,
        isInLibrary,
        yardageLimits: isStashOnly ? stash.searchLimits : undefined,
        includesSmallerSizes,
      }}
      layout={layout}
      caption={getCaption(query, sort)}
      emptyState={
        <NoResults hasFilters={countSelectedValues(selection) > 0 || isStashOnly || isInLibrary} />
      }
      onPatternPress={openResult}
    />
  );
});
