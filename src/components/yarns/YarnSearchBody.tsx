import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryTooLong } from '@/components/filters/QueryTooLong';
import { RecentSearches } from '@/components/filters/RecentSearches';
import { isQueryTooLong } from '@/domain/search';
import type { SearchInput } from '@/hooks/filters/useSearchInput';
import { updateYarnsTab, useYarnsTabStore } from '@/storage/yarnsTabStore';

import { YarnResults } from './YarnResults';

export function YarnSearchBody({ query, isAwaitingText, submit }: SearchInput): ReactElement {
  const recentSearches = useYarnsTabStore((state) => state.recentSearches);
  const areRecentSearchesVisible = isAwaitingText && recentSearches.length > 0;
  return (
    <>
      <View className="flex-1" aria-hidden={areRecentSearchesVisible}>
        {isQueryTooLong(query) ? <QueryTooLong /> : <YarnResults query={query} />}
      </View>
      {areRecentSearchesVisible && (
        <RecentSearches
          searches={recentSearches}
          onSelect={submit}
          onClear={() => updateYarnsTab({ recentSearches: [] })}
        />
      )}
    </>
  );
}
