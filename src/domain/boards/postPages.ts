import { getPostPage, type Post, POSTS_PER_PAGE } from './topics';

/** Pages are loaded for this many posts before and after the visible ones. */
const PREFETCH_POST_COUNT = 12;

export interface PageRange {
  firstPage: number;
  lastPage: number;
}

export interface LoadedPage {
  page: number;
  posts: Post[] | undefined;
  /** False while the page is being fetched, waits for a connection, or has failed. */
  isSettled: boolean;
}

/** `lastPage` may not exist yet; it is then loaded when the topic grows. */
export function getPagesAround(firstPostNumber: number, lastPostNumber: number): PageRange {
  return {
    firstPage: getPostPage(firstPostNumber - PREFETCH_POST_COUNT),
    lastPage: getPostPage(lastPostNumber + PREFETCH_POST_COUNT),
  };
}

/** Returns `range` itself if it already contains `other`. */
export function extendRange(range: PageRange, other: PageRange): PageRange {
  if (other.firstPage >= range.firstPage && other.lastPage <= range.lastPage) return range;
  return {
    firstPage: Math.min(range.firstPage, other.firstPage),
    lastPage: Math.max(range.lastPage, other.lastPage),
  };
}

export function getLastPostNumber(posts: readonly Post[] | undefined): number {
  return posts?.at(-1)?.number ?? 0;
}

/** True if a topic of `postCount` posts has posts on `page` that `posts` lacks. */
export function isPageOutdated(page: number, posts: readonly Post[], postCount: number): boolean {
  return getLastPostNumber(posts) < Math.min(page * POSTS_PER_PAGE, postCount);
}

function adjoinsNextPage(loadedPage: LoadedPage | undefined): boolean {
  if (!loadedPage?.posts) return false;
  return loadedPage.isSettled || !isPageOutdated(loadedPage.page, loadedPage.posts, Infinity);
}

/**
 * Returns the run of pages around `anchorPage` that has no gap, so that the reader never skips a
 * post. `pages` is consecutive and ascending.
 */
export function selectContiguousPages(pages: LoadedPage[], anchorPage: number): LoadedPage[] {
  let firstIndex = pages.findIndex(({ page, posts }) => page === anchorPage && posts);
  if (firstIndex < 0) return [];
  let lastIndex = firstIndex;
  while (adjoinsNextPage(pages[firstIndex - 1])) firstIndex -= 1;
  while (adjoinsNextPage(pages[lastIndex]) && pages[lastIndex + 1]?.posts) lastIndex += 1;
  return pages.slice(firstIndex, lastIndex + 1);
}

/** Returns undefined unless `post` directly follows `posts`, or starts a page. */
export function appendPost(posts: readonly Post[] | undefined, post: Post): Post[] | undefined {
  const precedingPageEnd = (getPostPage(post.number) - 1) * POSTS_PER_PAGE;
  const isNext = Math.max(getLastPostNumber(posts), precedingPageEnd) + 1 === post.number;
  return isNext ? [...(posts ?? []), post] : undefined;
}
