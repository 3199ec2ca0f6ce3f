import { Image } from 'expo-image';
import { useEffect } from 'react';

import type { Schemas } from '@/api/client';
import { useConnectionStore } from '@/api/connection';
import { listNewestThumbUrls } from '@/domain/stashList';
import { useIsTabUnvisited } from '@/hooks/common/useIsTabUnvisited';

/** Bounds the download for a large stash. A thumbnail is 320 px. */
const MAX_PREFETCHED_PHOTO_COUNT = 300;

/** Requests one image at a time, so that the images on screen are not delayed. */
async function prefetchImages(urls: readonly string[], signal: AbortSignal): Promise<void> {
  for (const url of urls) {
    if (signal.aborted) return;
    await Image.prefetch(url, 'disk');
  }
}

/** Stores the thumbnails of the newest `entries` in the image cache, for use without a network. */
export function useStashPhotoPrefetch(entries: Schemas['StashEntry'][] | undefined): void {
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const isTabUnvisited = useIsTabUnvisited();

  useEffect(() => {
    if (!entries || !hasNetwork || isTabUnvisited) return;
    const controller = new AbortController();
    void prefetchImages(
      listNewestThumbUrls(entries, MAX_PREFETCHED_PHOTO_COUNT),
      controller.signal,
    );
    return () => controller.abort();
  }, [entries, hasNetwork, isTabUnvisited]);
}
