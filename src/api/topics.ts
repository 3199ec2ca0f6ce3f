import { type QueryClient, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { appendPost, isPageOutdated } from '@/domain/boards/postPages';
import { getPostPage, type Post, type Topic } from '@/domain/boards/topics';

import { useApi } from './accountScope';
import { boardKeys, type TopicPages } from './boards';
import { getData } from './client';

export const topicKeys = {
  getTopicKey: (topicId: number): unknown[] => ['topic', topicId],
  getPostsKey: (topicId: number): unknown[] => ['topicPosts', topicId],
  getPageKey: (topicId: number, page: number): unknown[] => ['topicPosts', topicId, page],
};

export function useTopic(topicId: number): UseQueryResult<Topic> {
  const api = useApi();
  return useQuery({
    queryKey: topicKeys.getTopicKey(topicId),
    queryFn: ({ signal }) =>
      getData(api.GET('/topics/{topicId}', { params: { path: { topicId } }, signal })),
  });
}

/** One query per page, so that a new post refetches one page however many have been read. */
export function usePostPages(topicId: number, pages: number[]): UseQueryResult<Post[]>[] {
  const api = useApi();
  return useQueries({
    queries: pages.map((page) => ({
      queryKey: topicKeys.getPageKey(topicId, page),
      queryFn: async ({ signal }: { signal: AbortSignal }) => {
        const params = { path: { topicId }, query: { page } };
        return (await getData(api.GET('/topics/{topicId}/posts', { params, signal }))).posts;
      },
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    })),
  });
}

export function invalidateOutdatedPages(
  queryClient: QueryClient,
  topicId: number,
  postCount: number,
): void {
  const pages = queryClient.getQueriesData<Post[]>({ queryKey: topicKeys.getPostsKey(topicId) });
  for (const [queryKey, posts] of pages) {
    if (posts && isPageOutdated(Number(queryKey.at(-1)), posts, postCount)) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }
}

/** Changes the cached topic and copies it to its row in the board's topic list. */
export function updateCachedTopic(
  queryClient: QueryClient,
  topicId: number,
  getChanges: (topic: Topic) => Partial<Topic>,
): void {
  const topic = queryClient.setQueryData<Topic>(
    topicKeys.getTopicKey(topicId),
    (cached) => cached && { ...cached, ...getChanges(cached) },
  );
  if (!topic) return;
  const updateRow = (row: Topic): Topic =>
    row.id === topicId
      ? { ...topic, lastPoster: row.postCount === topic.postCount ? row.lastPoster : undefined }
      : row;
  queryClient.setQueryData<TopicPages>(
    boardKeys.getTopicsKey(topic.board.id),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, topics: page.topics.map(updateRow) })),
      },
  );
}

/** Adds the member's reply, unless a refetch already has. The new post count loads any gap. */
export function cacheOwnPost(queryClient: QueryClient, topicId: number, post: Post): void {
  queryClient.setQueryData<Post[]>(
    topicKeys.getPageKey(topicId, getPostPage(post.number)),
    (posts) => appendPost(posts, post),
  );
  updateCachedTopic(queryClient, topicId, ({ postCount }) =>
    post.number > postCount ? { postCount: post.number, lastPostAt: post.createdAt } : {},
  );
}
