import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { Bundle, Favorite } from '@/domain/favorites/model';
import { sortFavorites } from '@/domain/favorites/search';
import { useFavoritesStore } from '@/storage/favoritesStore';

/**
 * Returns the favorites, newest first, and the bundles. It follows the store only while its screen
 * is focused, so that a heart on another screen does not render a hidden list.
 */
export function useCollection(): { favorites: Favorite[]; bundles: Bundle[] } {
  const [collection, setCollection] = useState(useFavoritesStore.getState);
  useFocusEffect(
    useCallback(() => {
      setCollection(useFavoritesStore.getState());
      return useFavoritesStore.subscribe(setCollection);
    }, []),
  );
  const favorites = useMemo(() => sortFavorites(collection.favorites), [collection.favorites]);
  return { favorites, bundles: collection.bundles };
}
