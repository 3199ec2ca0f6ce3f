import { useMemo, useState } from 'react';

import { joinUnique } from '@/domain/collections';
import { summarizeBundles, type BundleSummary } from '@/domain/favorites/bundles';
import type { Favorite, FavoriteKind } from '@/domain/favorites/model';
import { filterFavorites } from '@/domain/favorites/search';
import { rankTags } from '@/domain/favorites/tags';
import { toggleValue } from '@/domain/filters';
import { createTextMatcher } from '@/domain/textSearch';

import { useCollection } from './useCollection';

/** The search finds the less used tags. */
const MAX_TAG_CHIP_COUNT = 30;

export type FavoritesSegment = 'all' | FavoriteKind | 'bundles';

export interface FavoritesTab {
  segment: FavoritesSegment;
  setSegment: (segment: FavoritesSegment) => void;
  /** Null while the search field is hidden. */
  searchText: string | null;
  setSearchText: (text: string | null) => void;
  tags: string[];
  selectedTags: string[];
  toggleTag: (tag: string) => void;
  isFiltered: boolean;
  clearFilters: () => void;
  /** Changes whenever the list should scroll to its top. */
  filterKey: string;
  favorites: Favorite[];
  bundles: BundleSummary[];
}

export function useFavoritesTab(): FavoritesTab {
  const { favorites: allFavorites, bundles: allBundles } = useCollection();
  const [segment, setSegment] = useState<FavoritesSegment>('all');
  const [searchText, setSearchText] = useState<string | null>(null);
  const [selectedTags, setSelectedTags] = useState<string[]>([]);
  const query = searchText?.trim() ?? '';

  const segmentFavorites = useMemo(
    () => allFavorites.filter(({ kind }) => segment === 'all' || kind === segment),
    [allFavorites, segment],
  );
  const topTags = useMemo(
    () => rankTags(segmentFavorites).slice(0, MAX_TAG_CHIP_COUNT),
    [segmentFavorites],
  );
  const favorites = useMemo(
    () => filterFavorites(segmentFavorites, query, selectedTags),
    [segmentFavorites, query, selectedTags],
  );
  const bundles = useMemo(() => {
    if (segment !== 'bundles') return [];
    const matchesQuery = createTextMatcher(query);
    const matches = allBundles.filter(({ name }) => matchesQuery(name));
    return summarizeBundles(matches, allFavorites);
  }, [segment, allBundles, allFavorites, query]);

  const activeTags = segment === 'bundles' ? [] : selectedTags;
  return {
    segment,
    setSegment,
    searchText,
    setSearchText,
    tags: joinUnique(topTags, activeTags),
    selectedTags,
    toggleTag: (tag) => setSelectedTags(toggleValue(selectedTags, tag)),
    isFiltered: query !== '' || activeTags.length > 0,
    clearFilters: () => {
      setSearchText(null);
      setSelectedTags([]);
    },
    filterKey: JSON.stringify([segment, query, activeTags]),
    favorites,
    bundles,
  };
}
