import { useNavigation } from '@react-navigation/native';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import CloudDownloadIcon from 'lucide-react-native/icons/cloud-download';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { IconButton } from '@/components/common/IconButton';
import { OptionMenu } from '@/components/common/OptionMenu';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { MainTabHeader } from '@/components/navigation/MainTabHeader';
import type { FavoritesTab } from '@/hooks/favorites/useFavoritesTab';

const SEGMENTS = [
  { value: 'all', label: 'All' },
  { value: 'pattern', label: 'Patterns' },
  { value: 'yarn', label: 'Yarns' },
  { value: 'project', label: 'Projects' },
  { value: 'bundles', label: 'Bundles' },
] as const;

const MENU_OPTIONS = [
  { value: 'FavoritesImport', label: 'Import from Ravelry', icon: CloudDownloadIcon },
  { value: 'Backup', label: 'Back up or restore', icon: ArchiveIcon },
] as const;

export function FavoritesHeader({ tab }: { tab: FavoritesTab }): ReactElement {
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isSearching = tab.searchText !== null;
  return (
    <>
      <MainTabHeader
        title="Favorites"
        actions={
          <>
            <IconButton
              icon={SearchIcon}
              variant={isSearching ? 'tinted' : 'plain'}
              label={isSearching ? 'Close search' : 'Search'}
              onPress={() => tab.setSearchText(isSearching ? null : '')}
            />
            <IconButton
              icon={EllipsisIcon}
              label="Import and backup"
              onPress={() => setIsMenuVisible(true)}
            />
          </>
        }
      >
        {tab.searchText !== null && (
          <SearchField
            label={tab.segment === 'bundles' ? 'Search bundles' : 'Search names, notes and tags'}
            value={tab.searchText}
            onChangeText={tab.setSearchText}
            autoFocus
          />
        )}
        <SegmentedControl
          label="Show"
          options={SEGMENTS}
          value={tab.segment}
          onChange={tab.setSegment}
        />
        {tab.tags.length > 0 && (
          <ChipRow>
            {tab.tags.map((tag) => (
              <Chip
                key={tag}
                label={tag}
                isSelected={tab.selectedTags.includes(tag)}
                onPress={() => tab.toggleTag(tag)}
              />
            ))}
          </ChipRow>
        )}
      </MainTabHeader>
      <OptionMenu
        isVisible={isMenuVisible}
        title="Import and backup"
        options={MENU_OPTIONS}
        onSelect={(routeName) => navigation.navigate(routeName)}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
