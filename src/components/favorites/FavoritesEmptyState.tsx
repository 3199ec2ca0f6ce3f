import { useNavigation } from '@react-navigation/native';
import FolderHeartIcon from 'lucide-react-native/icons/folder-heart';
import HeartIcon from 'lucide-react-native/icons/heart';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import type { FavoritesTab } from '@/hooks/favorites/useFavoritesTab';

interface FavoritesEmptyStateProps {
  tab: FavoritesTab;
  onCreateBundle?: () => void;
}

export function FavoritesEmptyState({
  tab,
  onCreateBundle,
}: FavoritesEmptyStateProps): ReactElement {
  const navigation = useNavigation();
  const { segment } = tab;
  if (tab.isFiltered) {
    return (
      <EmptyState
        icon={SearchIcon}
        title={segment === 'bundles' ? 'No bundles match' : 'No favorites match'}
        action={{ label: 'Clear filters', onPress: tab.clearFilters }}
      />
    );
  }
  if (segment === 'bundles') {
    return (
      <EmptyState
        icon={FolderHeartIcon}
        title="No bundles yet"
        message="Gather favorites for a gift list, a trip or someday. Bundles are saved on this phone."
        action={onCreateBundle && { label: 'New bundle', onPress: onCreateBundle }}
      />
    );
  }
  return (
    <EmptyState
      icon={HeartIcon}
      title={segment === 'all' ? 'No favorites yet' : `No favorite ${segment}s yet`}
      message={`Tap the heart on any ${segment === 'all' ? 'pattern, yarn or project' : segment}. Favorites are saved on this phone and work offline.`}
      action={{
        label: 'Import from Ravelry',
        onPress: () => navigation.navigate('FavoritesImport'),
      }}
    />
  );
}
