import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { FilterSelection } from '@/domain/filters';

import { useApi } from './accountScope';
import { getData, type Schemas } from './client';
import { PERMANENT_QUERY } from './queryClient';

const YARN_STALE_TIME_MS = 10 * 60_000;

interface YarnSearch {
  query: string;
  filters: FilterSelection;
  sort: Schemas['YarnSort'];
}

/** Keeps the previous search's pages as placeholder data until the first page arrives. */
export function useYarnSearch({
  query,
  filters,
  sort,
}: YarnSearch): UseInfiniteQueryResult<InfiniteData<Schemas['YarnPage']>> {
  const api = useApi();
  const parameters = { ...filters, query: query.toLowerCase() || undefined, sort };
  return useInfiniteQuery({
    queryKey: ['yarnSearch', parameters],
    queryFn: ({ pageParam, signal }) => {
      const params = { query: { ...parameters, cursor: pageParam ?? undefined } };
      return getData(api.GET('/yarns', { params, signal }));
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: YARN_STALE_TIME_MS,
  });
}

export function useYarnFilterGroups(): UseQueryResult<Schemas['FilterGroupList']> {
  const api = useApi();
  return useQuery({
    ...PERMANENT_QUERY,
    meta: { ...PERMANENT_QUERY.meta, isSilent: true },
    queryKey: ['yarnFilters'],
    queryFn: () => getData(api.GET('/yarns/filters')),
    staleTime: YARN_STALE_TIME_MS,
  });
}

export function useYarnCompanies(query: string): UseQueryResult<Schemas['YarnCompanyList']> {
  const api = useApi();
  return useQuery({
    queryKey: ['yarnCompanies', query],
    queryFn: ({ signal }) =>
      getData(api.GET('/yarns/companies', { params: { query: { query } }, signal })),
    placeholderData: keepPreviousData,
    staleTime: YARN_STALE_TIME_MS,
    meta: { persistence: 'none', isSilent: true },
  });
}

export function useYarn(yarnId: number): UseQueryResult<Schemas['YarnDetail']> {
  const api = useApi();
  return useQuery({
    queryKey: ['yarn', yarnId],
    queryFn: ({ signal }) =>
      getData(api.GET('/yarns/{yarnId}', { params: { path: { yarnId } }, signal })),
    staleTime: YARN_STALE_TIME_MS,
  });
}
