import { removeDuplicates } from './collections';
import { collapseWhitespace, countCharacters } from './text';

/** The server's limit for the `query` parameter. */
export const MAX_QUERY_LENGTH = 200;
export const MAX_RECENT_SEARCH_COUNT = 8;

export function isQueryTooLong(query: string): boolean {
  return countCharacters(query) > MAX_QUERY_LENGTH;
}

export function mergeRecentSearches(newer: readonly string[], older: readonly string[]): string[] {
  const searches = removeDuplicates([...newer, ...older], (search) => search.toLowerCase());
  return searches.slice(0, MAX_RECENT_SEARCH_COUNT);
}

/** Puts `text` first, replacing an entry that differs only in case or spacing. */
export function addRecentSearch(recentSearches: readonly string[], text: string): string[] {
  const query = collapseWhitespace(text);
  if (query === '' || isQueryTooLong(query)) return [...recentSearches];
  return mergeRecentSearches([query], recentSearches);
}
