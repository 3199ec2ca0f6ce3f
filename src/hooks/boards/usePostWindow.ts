import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { isConnectionError } from '@/api/errors';
import type { QueryState } from '@/api/queryState';
import { invalidateOutdatedPages, usePostPages } from '@/api/topics';
import {
  extendRange,
  getLastPostNumber,
  getPagesAround,
  type PageRange,
  selectContiguousPages,
} from '@/domain/boards/postPages';
import { getPostPage, type Post, type Topic } from '@/domain/boards/topics';
import type { NextPage, NextPageStatus } from '@/hooks/common/useNextPage';

export type AdjacentPage = Pick<NextPage, 'status' | 'loadPage'>;

/** The consecutive posts that are loaded around one post of a topic. */
export interface PostWindow {
  /** Has no data until the list can be positioned at `anchorNumber`. */
  query: QueryState<Post[]>;
  anchorNumber: number;
  /** Changes when the window is replaced, which must remount the list. */
  listKey: number;
  earlierPage: AdjacentPage;
  laterPage: AdjacentPage;
  /** Extends the window to the pages around these posts. */
  loadAround: (firstPostNumber: number, lastPostNumber: number) => void;
  /** Replaces the window with one around `postNumber`. */
  moveAnchor: (postNumber: number) => void;
}

function listPages({ firstPage, lastPage }: PageRange, pageCount: number): number[] {
  const length = Math.min(lastPage, pageCount) - firstPage + 1;
  return Array.from({ length }, (_, index) => firstPage + index);
}

function getPageStatus(query: UseQueryResult | undefined): NextPageStatus {
  if (!query) return 'available';
  if (query.isPaused) return 'offline';
  if (query.isFetching) return 'loading';
  if (!query.isError) return 'none';
  return isConnectionError(query.error) ? 'offline' : 'failed';
}

export function usePostWindow(topic: Topic, initialPostNumber: number): PostWindow {
  const { id: topicId, postCount } = topic;
  const queryClient = useQueryClient();
  const [anchorNumber, setAnchorNumber] = useState(initialPostNumber);
  const [range, setRange] = useState(() => getPagesAround(anchorNumber, anchorNumber));
  const [listKey, setListKey] = useState(0);
  const [isPositioned, setIsPositioned] = useState(false);

  const anchorPage = getPostPage(anchorNumber);
  const pages = listPages(range, Math.max(anchorPage, getPostPage(postCount)));
  const queries = usePostPages(topicId, pages);
  const findQuery = (page: number): UseQueryResult<Post[]> | undefined =>
    queries[page - range.firstPage];
  const anchorQuery = findQuery(anchorPage);
  if (!anchorQuery) throw new Error(`anchorPage ${anchorPage} is outside the page range`);

  useEffect(
    () => invalidateOutdatedPages(queryClient, topicId, postCount),
    [queryClient, topicId, postCount],
  );

  const shownPages = selectContiguousPages(
    queries.map((query, index) => ({
      page: range.firstPage + index,
      posts: query.data,
      isSettled: getPageStatus(query) === 'none',
    })),
    anchorPage,
  );
  const posts = shownPages.flatMap((page) => page.posts ?? []);

  // FlashList does not keep its position if rows are prepended during its initial scroll.
  const hasFirstPages = queries.every((query) => !query.isLoading || query.failureCount > 0);
  const hasAnchor =
    getLastPostNumber(anchorQuery.data) >= anchorNumber ||
    (anchorQuery.data !== undefined && (anchorQuery.isFetchedAfterMount || anchorQuery.isPaused));
  if (!isPositioned && hasFirstPages && hasAnchor) setIsPositioned(true);

  function getAdjacentPage(page: number, exists: boolean): AdjacentPage {
    const query = findQuery(page);
    return {
      status: exists ? getPageStatus(query) : 'none',
      loadPage: () => {
        if (query) void query.refetch();
        else setRange(extendRange(range, { firstPage: page, lastPage: page }));
      },
    };
  }

  const loadAround = useCallback((firstPostNumber: number, lastPostNumber: number) => {
    setRange((current) => extendRange(current, getPagesAround(firstPostNumber, lastPostNumber)));
  }, []);

  const moveAnchor = useCallback((postNumber: number) => {
    setAnchorNumber(postNumber);
    setRange(getPagesAround(postNumber, postNumber));
    setListKey((key) => key + 1);
    setIsPositioned(false);
  }, []);

  const firstShownPage = shownPages[0]?.page ?? anchorPage;
  const nextPostNumber = getLastPostNumber(posts) + 1;
  return {
    query: { ...anchorQuery, data: isPositioned ? posts : undefined },
    anchorNumber,
    listKey,
    earlierPage: getAdjacentPage(firstShownPage - 1, firstShownPage > 1),
    laterPage: getAdjacentPage(getPostPage(nextPostNumber), nextPostNumber <= postCount),
    loadAround,
    moveAnchor,
  };
}
