import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';

interface RecentSearchesProps {
  searches: readonly string[];
  onSelect: (query: string) => void;
  onClear: () => void;
}

/** Covers its parent, so the result list beneath it stays mounted. */
export function RecentSearches({ searches, onSelect, onClear }: RecentSearchesProps): ReactElement {
  return (
    <View className="absolute inset-0 bg-background">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="grow px-4 pb-4"
      >
        <SectionTitle
          title="Recent searches"
          action={
            <Button
              variant="text"
              size="small"
              label="Clear"
              aria-label="Clear recent searches"
              onPress={onClear}
            />
          }
        />
        <Card className="py-1">
          {searches.map((query) => (
            <ListRow
              key={query}
              title={query}
              icon={HistoryIcon}
              trailing={null}
              onPress={() => onSelect(query)}
            />
          ))}
        </Card>
      </ScrollView>
    </View>
  );
}
