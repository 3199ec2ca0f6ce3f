import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { FilterSelection } from '@/domain/filters';
import type { YardageLimits } from '@/domain/stashFit';

import { useApi } from './accountScope';
import { type ApiClient, getData, type Schemas } from './client';
import { PERMANENT_QUERY } from './queryClient';
import type { operations } from './schema.gen';

const CATALOG_STALE_TIME_MS = 10 * 60_000;

type SearchParameters = NonNullable<operations['searchPatterns']['parameters']['query']>;

export interface PatternSearch {
  query?: string;
  filters?: FilterSelection;
  sort?: Schemas['PatternSort'];
  isInLibrary?: boolean;
  /** Keeps patterns of these weights whose largest size is within the limit. Must not be empty. */
  yardageLimits?: YardageLimits;
  /** Applies `yardageLimits` to the smallest size instead. */
  includesSmallerSizes?: boolean;
}

export type PatternSearchQuery = UseInfiniteQueryResult<InfiniteData<Schemas['PatternPage']>>;

/** Omits defaults and sorts values, so that equivalent searches have one query key. */
function toSearchParameters(search: PatternSearch): SearchParameters {
  const { query, filters = {}, sort, isInLibrary, yardageLimits, includesSmallerSizes } = search;
  const sortedFilters = Object.entries(filters).map(([key, values]) => [key, [...values].sort()]);
  return {
    ...Object.fromEntries(sortedFilters),
    query: query?.toLowerCase() || undefined,
    sort: sort === 'best' ? undefined : sort,
    inLibrary: isInLibrary || undefined,
    yardage:
      yardageLimits &&
      Object.entries(yardageLimits)
        .map(([weightValue, yards]) => `${weightValue}:${Math.floor(yards)}`)
        .sort(),
    smallerSizes: (yardageLimits && includesSmallerSizes) || undefined,
  };
}

/** Keeps the previous search's pages as placeholder data until the first page arrives. */
export function usePatternSearch(search: PatternSearch): PatternSearchQuery {
  const api = useApi();
  const parameters = toSearchParameters(search);
  return useInfiniteQuery({
    queryKey: ['patternSearch', parameters],
    queryFn: ({ pageParam, signal }) => {
      const query = { ...parameters, cursor: pageParam ?? undefined };
      return getData(api.GET('/patterns', { params: { query }, signal }));
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: search.isInLibrary ? 0 : CATALOG_STALE_TIME_MS,
  });
}

export function usePatternFilterGroups(): UseQueryResult<Schemas['FilterGroupList']> {
  const api = useApi();
  return useQuery({
    ...PERMANENT_QUERY,
    meta: { ...PERMANENT_QUERY.meta, isSilent: true },
    queryKey: ['patternFilters'],
    queryFn: () => getData(api.GET('/patterns/filters')),
    staleTime: CATALOG_STALE_TIME_MS,
  });
}

export function getPatternQueryKey(patternId: number): ['pattern', number] {
  return ['pattern', patternId];
}

export function getPatternQueryOptions(
  api: ApiClient,
  patternId: number,
): UseQueryOptions<Schemas['PatternDetail']> {
  return {
    queryKey: getPatternQueryKey(patternId),
    queryFn: () => getData(api.GET('/patterns/{patternId}', { params: { path: { patternId } } })),
    staleTime: CATALOG_STALE_TIME_MS,
  };
}

export function usePattern(patternId: number): UseQueryResult<Schemas['PatternDetail']> {
  return useQuery(getPatternQueryOptions(useApi(), patternId));
}

export function usePrefetchPattern(): (patternId: number) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCallback(
    (patternId) => void queryClient.prefetchQuery(getPatternQueryOptions(api, patternId)),
    [api, queryClient],
  );
}

/** Adds `yardsPerSkein` and `thumbUrl` to `PatternDetail.suggestedYarns`. */
export function useSuggestedYarns(patternId: number): UseQueryResult<Schemas['SuggestedYarnList']> {
  const api = useApi();
  return useQuery({
    queryKey: ['suggestedYarns', patternId],
    queryFn: ({ signal }) =>
      getData(api.GET('/patterns/{patternId}/yarns', { params: { path: { patternId } }, signal })),
    staleTime: CATALOG_STALE_TIME_MS,
    meta: { isSilent: true },
  });
}
