import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useState } from 'react';

import type { Post } from '@/domain/boards/topics';

interface InitialScroll {
  isPositioned: boolean;
  /** Pass it as the list's `onLoad`. */
  scrollToAnchor: () => void;
}

function findAnchorIndex(posts: Post[], anchorNumber: number): number {
  const index = posts.findIndex((post) => post.number >= anchorNumber);
  return index < 0 ? posts.length - 1 : index;
}

/**
 * Replaces FlashList's `initialScrollIndex`. In version 2.0.2 that prop leaves the rows after the
 * index at outdated offsets if rows are taller than estimated, and the last posts unreachable.
 */
export function useInitialScroll(
  listRef: RefObject<FlashListRef<Post> | null>,
  posts: Post[],
  anchorNumber: number,
): InitialScroll {
  const index = findAnchorIndex(posts, anchorNumber);
  const [hasScrolled, setHasScrolled] = useState(false);

  // The posts that were visible before the scroll are ignored, so they are reported again.
  useEffect(() => {
    if (hasScrolled) listRef.current?.recomputeViewableItems();
  }, [hasScrolled, listRef]);

  async function scrollToAnchor(): Promise<void> {
    await listRef.current?.scrollToIndex({ index, animated: false });
    setHasScrolled(true);
  }

  return { isPositioned: hasScrolled || index <= 0, scrollToAnchor: () => void scrollToAnchor() };
}
