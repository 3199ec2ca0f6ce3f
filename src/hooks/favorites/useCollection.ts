import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useDebounce } from 'use-debounce';

import type { Bundle, Favorite } from '@/domain/favorites/model';
import { sortFavorites } from '@/domain/favorites/search';
import { memoizeByIdentity } from '@/domain/memoize';
import { useFavoritesStore } from '@/storage/favoritesStore';

const HIDDEN_UPDATE_DELAY_MS = 1000;

/** All screens share one result, so opening a bundle does not sort every favorite again. */
const getSortedFavorites = memoizeByIdentity(sortFavorites);

/**
 * Returns the favorites, newest first, and the bundles. A hidden screen receives changes after a
 * delay, so that its list does not render during a tap on another screen's heart.
 */
export function useCollection(): { favorites: Favorite[]; bundles: Bundle[] } {
  const isFocused = useIsFocused();
  const current = useFavoritesStore();
  const [delayed] = useDebounce(current, isFocused ? 0 : HIDDEN_UPDATE_DELAY_MS);
  const deferred = useDeferredValue(delayed);
  const { favorites, bundles } = isFocused ? current : deferred;
  return { favorites: getSortedFavorites(favorites), bundles };
}
