import { useNavigation } from '@react-navigation/native';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useCallback, useMemo } from 'react';

import type { Schemas } from '@/api/client';
import { getLoadStatus } from '@/api/queryState';
import { useYarnSearch } from '@/api/yarns';
import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { DataList } from '@/components/data/DataList';
import { countSelectedValues } from '@/domain/filters';
import { formatCount } from '@/domain/text';
import { rememberYarnSearch, updateYarnsTab, useYarnsTabStore } from '@/storage/yarnsTabStore';

import { YarnRow } from './YarnRow';

type YarnSummary = Schemas['YarnSummary'];

function getYarnId(yarn: YarnSummary): number {
  return yarn.id;
}

function NoResults({ hasFilters }: { hasFilters: boolean }): ReactElement {
  return hasFilters ? (
    <EmptyState
      icon={SearchXIcon}
      title="No yarns match; remove a filter."
      action={{ label: 'Clear filters', onPress: () => updateYarnsTab({ selection: {} }) }}
    />
  ) : (
    <EmptyState
      icon={SearchXIcon}
      title="No yarns match."
      message="Check the spelling, or search for the company."
    />
  );
}

/** The yarns that match `query` and the saved filters. Memoized, so keystrokes do not render it. */
export const YarnResults = memo(function YarnResults({ query }: { query: string }): ReactElement {
  const navigation = useNavigation();
  const { selection, searchSort } = useYarnsTabStore();
  const search = useYarnSearch({ query, filters: selection, sort: searchSort });
  const pages = search.data?.pages;
  const yarns = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  const openYarn = useCallback(
    (summary: YarnSummary) => {
      navigation.navigate('YarnDetail', { yarnId: summary.id, summary });
      if (query !== '') rememberYarnSearch(query);
    },
    [navigation, query],
  );
  const renderItem = useCallback(
    (yarn: YarnSummary) => <YarnRow yarn={yarn} onPress={openYarn} />,
    [openYarn],
  );

  const total = pages?.[0]?.total ?? 0;
  const status = getLoadStatus(search);
  const hasCaption = total > 0 && (status === 'ready' || status === 'loading');

  return (
    <DataList
      scrollResetKey={JSON.stringify([query, selection, searchSort])}
      query={search}
      items={yarns}
      getKey={getYarnId}
      renderItem={renderItem}
      emptyState={<NoResults hasFilters={countSelectedValues(selection) > 0} />}
      header={
        hasCaption && (
          <AppText variant="caption" aria-live="polite">
            {status === 'loading' ? 'Searching…' : formatCount(total, 'yarn')}
          </AppText>
        )
      }
    />
  );
});
