import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getTopicRevision } from '@/domain/boards/topics';

import { useApi } from './accountScope';
import { getData, type Schemas } from './client';

export type TopicPages = InfiniteData<Schemas['TopicPage']>;
type LastPosters = Schemas['LastPosterList']['usernames'];

export const boardKeys = {
  list: ['boards'],
  activities: ['boardActivity'],
  getActivityKey: (boardId: number): unknown[] => ['boardActivity', boardId],
  getTopicsKey: (boardId: number): unknown[] => ['boardTopics', boardId],
};

export function useBoards(): UseQueryResult<Schemas['BoardList']> {
  const api = useApi();
  return useQuery({
    queryKey: boardKeys.list,
    queryFn: ({ signal }) => getData(api.GET('/boards', { signal })),
  });
}

export function useBoardActivity(boardId: number): UseQueryResult<Schemas['BoardActivity']> {
  const api = useApi();
  return useQuery({
    queryKey: boardKeys.getActivityKey(boardId),
    queryFn: ({ signal }) =>
      getData(api.GET('/boards/{boardId}/activity', { params: { path: { boardId } }, signal })),
    meta: { isSilent: true },
  });
}

export function useTopics(boardId: number): UseInfiniteQueryResult<TopicPages> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: boardKeys.getTopicsKey(boardId),
    queryFn: ({ pageParam, signal }) =>
      getData(
        api.GET('/boards/{boardId}/topics', {
          params: { path: { boardId }, query: { page: pageParam } },
          signal,
        }),
      ),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
  });
}

function combineLastPosters(results: UseQueryResult<Schemas['LastPosterList']>[]): LastPosters {
  return Object.fromEntries(results.flatMap(({ data }) => Object.entries(data?.usernames ?? {})));
}

/** Looks up the last posters that `pages` lacks, with one request per page. Keyed by revision. */
export function useLastPosters(pages: Schemas['TopicPage'][]): LastPosters {
  const api = useApi();
  const revisionGroups = pages
    .map(({ topics }) =>
      topics.filter((topic) => topic.lastPoster === undefined).map(getTopicRevision),
    )
    .filter((revisions) => revisions.length > 0);
  return useQueries({
    queries: revisionGroups.map((revisions) => ({
      queryKey: ['lastPosters', revisions],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        getData(api.GET('/last-posters', { params: { query: { topic: revisions } }, signal })),
      staleTime: Infinity,
      meta: { isSilent: true },
    })),
    combine: combineLastPosters,
  });
}
