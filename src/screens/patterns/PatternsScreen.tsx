import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { RecentSearches } from '@/components/filters/RecentSearches';
import { PatternSearchBody } from '@/components/patterns/PatternSearchBody';
import { PatternSearchHeader } from '@/components/patterns/PatternSearchHeader';
import { useSearchInput } from '@/hooks/filters/useSearchInput';
import {
  rememberPatternSearch,
  updatePatternSearch,
  usePatternSearchStore,
} from '@/storage/patternSearchStore';

export function PatternsScreen(): ReactElement {
  const input = useSearchInput(rememberPatternSearch);
  const recentSearches = usePatternSearchStore((state) => state.recentSearches);
  const areRecentSearchesVisible = input.isAwaitingText && recentSearches.length > 0;
  return (
    <Screen header={<PatternSearchHeader fieldProps={input.fieldProps} />}>
      <View className="flex-1" aria-hidden={areRecentSearchesVisible}>
        <PatternSearchBody query={input.query} />
      </View>
      {areRecentSearchesVisible && (
        <RecentSearches
          searches={recentSearches}
          onSelect={input.submit}
          onClear={() => updatePatternSearch({ recentSearches: [] })}
        />
      )}
    </Screen>
  );
}
