import { memoizeByIdentity } from '../memoize';
import { normalizeForSearch, splitSearchWords } from '../textSearch';
import type { Collection, Favorite } from './model';

const getSearchText = memoizeByIdentity(
  ({ title, creatorName = '', ownerUsername = '', note, tags }: Favorite) =>
    normalizeForSearch([title, creatorName, ownerUsername, note, ...tags].join(' ')),
);

/** Returns the favorites, newest first. */
export function sortFavorites(favorites: Collection['favorites']): Favorite[] {
  return Object.values(favorites).sort((first, second) => {
    if (first.createdAt === second.createdAt) return 0;
    return first.createdAt < second.createdAt ? 1 : -1;
  });
}

/** Keeps the favorites that have every one of `tags` and contain every word of `query`. */
export function filterFavorites(
  favorites: readonly Favorite[],
  query: string,
  tags: readonly string[] = [],
): Favorite[] {
  const words = splitSearchWords(query);
  return favorites.filter(
    (favorite) =>
      tags.every((tag) => favorite.tags.includes(tag)) &&
      words.every((word) => getSearchText(favorite).includes(word)),
  );
}
