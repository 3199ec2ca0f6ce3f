import { useNavigation } from '@react-navigation/native';
import LibraryBigIcon from 'lucide-react-native/icons/library-big';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { EmptyState } from '@/components/common/EmptyState';
import { SearchField } from '@/components/common/SearchField';
import { DataList } from '@/components/data/DataList';
import {
  useLibraryList,
  type LibraryFilter,
  type LibraryItem,
} from '@/hooks/library/useLibraryList';

import { VolumeRow } from './VolumeRow';

const FILTER_OPTIONS: { value: LibraryFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'withPdf', label: 'With PDF' },
  { value: 'downloaded', label: 'Downloaded' },
];

const getVolumeId = ({ volume }: LibraryItem): number => volume.id;
const renderVolume = (item: LibraryItem): ReactElement => <VolumeRow {...item} />;

export function LibraryList(): ReactElement {
  const navigation = useNavigation();
  const { query, items, searchText, filter, setSearchText, setFilter } = useLibraryList();
  const hasVolumes = Boolean(query.data?.length);

  function showAll(): void {
    setSearchText('');
    setFilter('all');
  }

  const emptyState = hasVolumes ? (
    <EmptyState
      icon={SearchXIcon}
      title="Nothing in your library matches"
      message="Try another word or filter."
      action={{ label: 'Show everything', onPress: showAll }}
    />
  ) : (
    <EmptyState
      icon={LibraryBigIcon}
      title="Your library is empty"
      message="Patterns and books that you buy or save on Ravelry appear here."
      action={{
        label: 'Find a pattern',
        onPress: () => navigation.navigate('Tabs', { screen: 'Patterns' }),
      }}
    />
  );

  return (
    <>
      {hasVolumes && (
        <View className="gap-1 px-4 pt-3">
          <SearchField
            label="Search your library"
            value={searchText}
            onChangeText={setSearchText}
            className="bg-surface"
          />
          <ChipRow>
            {FILTER_OPTIONS.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <DataList
        query={query}
        items={items}
        getKey={getVolumeId}
        renderItem={renderVolume}
        emptyState={emptyState}
      />
    </>
  );
}
