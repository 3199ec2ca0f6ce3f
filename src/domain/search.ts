import { removeDuplicates } from './collections';
import { countCharacters } from './text';

/** The server's limit for the `query` parameter. */
export const MAX_QUERY_LENGTH = 200;
export const MAX_RECENT_SEARCH_COUNT = 8;

export function normalizeQuery(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function isQueryTooLong(query: string): boolean {
  return countCharacters(query) > MAX_QUERY_LENGTH;
}

/** Puts `text` first, replacing an entry that differs only in case or spacing. */
export function addRecentSearch(recentSearches: readonly string[], text: string): string[] {
  const query = normalizeQuery(text);
  if (query === '' || isQueryTooLong(query)) return [...recentSearches];
  return removeDuplicates([query, ...recentSearches], (search) => search.toLowerCase()).slice(
    0,
    MAX_RECENT_SEARCH_COUNT,
  );
}
