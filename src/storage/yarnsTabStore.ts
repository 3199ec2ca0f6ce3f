import { z } from 'zod';

import { addRecentSearch, mergeRecentSearches } from '@/domain/search';
import { STASH_SORTS } from '@/domain/stashList';

import { createAccountStore } from './createStore';

const yarnsTabSchema = z.object({
  segment: z.enum(['search', 'stash']),
  stashSort: z.enum(STASH_SORTS),
  searchSort: z.enum(['best', 'mostProjects', 'rating']),
  selection: z.record(z.string(), z.array(z.string())),
  /** The labels of the company values in `selection`. */
  companies: z.array(z.object({ value: z.string(), label: z.string() })),
  recentSearches: z.array(z.string()),
});

export type YarnsTabState = z.infer<typeof yarnsTabSchema>;

export const useYarnsTabStore = createAccountStore<YarnsTabState>({
  name: 'yarnsTab',
  schema: yarnsTabSchema,
  initialState: {
    segment: 'stash',
    stashSort: 'newest',
    searchSort: 'best',
    selection: {},
    companies: [],
    recentSearches: [],
  },
  merge: (current, { stashSort, searchSort, recentSearches }) => ({
    ...current,
    stashSort,
    searchSort,
    recentSearches: mergeRecentSearches(current.recentSearches, recentSearches),
  }),
});

export function updateYarnsTab(changes: Partial<YarnsTabState>): void {
  useYarnsTabStore.setState(changes);
}

export function rememberYarnSearch(query: string): void {
  useYarnsTabStore.setState(({ recentSearches }) => ({
    recentSearches: addRecentSearch(recentSearches, query),
  }));
}
