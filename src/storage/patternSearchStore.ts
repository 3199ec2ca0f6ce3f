import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import { addRecentSearch, mergeRecentSearches } from '@/domain/search';

import { createAccountStore } from './createStore';

const patternSearchSchema = z.object({
  /** Empty for the default order. */
  groupOrder: z.array(z.string()),
  selection: z.record(z.string(), z.array(z.string())),
  isStashOnly: z.boolean(),
  includesSmallerSizes: z.boolean(),
  isInLibrary: z.boolean(),
  sort: z.enum([
    'best',
    'popularNow',
    'mostPopular',
    'mostProjects',
    'mostFavorites',
    'newest',
    'rating',
  ]),
  layout: z.enum(['list', 'grid']),
  recentSearches: z.array(z.string()),
});

export type PatternSearchState = z.infer<typeof patternSearchSchema>;

export type PatternFilters = Pick<
  PatternSearchState,
  'selection' | 'isStashOnly' | 'includesSmallerSizes' | 'isInLibrary'
>;

export const NO_FILTERS: PatternFilters = {
  selection: {},
  isStashOnly: false,
  includesSmallerSizes: false,
  isInLibrary: false,
};

export const usePatternSearchStore = createAccountStore<PatternSearchState>({
  name: 'patternSearch',
  schema: patternSearchSchema,
  initialState: { ...NO_FILTERS, groupOrder: [], sort: 'best', layout: 'list', recentSearches: [] },
  merge: (current, { groupOrder, sort, layout, recentSearches }) => ({
    ...current,
    groupOrder: groupOrder.length > 0 ? groupOrder : current.groupOrder,
    sort,
    layout,
    recentSearches: mergeRecentSearches(current.recentSearches, recentSearches),
  }),
  summarize: ({ groupOrder }) => (groupOrder.length > 0 ? ['Filter order'] : []),
});

/** Returns the state that decides the results, so a new recent search causes no render. */
export function usePatternSearchOptions(): Omit<
  PatternSearchState,
  'groupOrder' | 'recentSearches'
> {
  return usePatternSearchStore(useShallow(({ groupOrder, recentSearches, ...options }) => options));
}

export function updatePatternSearch(changes: Partial<PatternSearchState>): void {
  usePatternSearchStore.setState(changes);
}

export function clearPatternFilters(): void {
  updatePatternSearch(NO_FILTERS);
}

export function rememberPatternSearch(query: string): void {
  usePatternSearchStore.setState(({ recentSearches }) => ({
    recentSearches: addRecentSearch(recentSearches, query),
  }));
}
