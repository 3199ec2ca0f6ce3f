import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';

import { useAccountScope } from '@/api/accountScope';
import { getErrorMessage } from '@/api/errors';
import { fetchRemoteCollection, type ImportProgress } from '@/api/remoteFavorites';
import type { ImportReport } from '@/domain/favorites/ravelryImport';
import { importCollection } from '@/storage/favoritesStore';

/** The photos of older favorites are cached when their rows are first shown. */
const PREFETCHED_PHOTO_COUNT = 200;

export type ImportState =
  | { status: 'idle' }
  | { status: 'running'; progress: ImportProgress }
  | { status: 'failed'; message: string }
  | { status: 'done'; report: ImportReport };

interface FavoritesImport {
  state: ImportState;
  startImport: () => void;
  cancelImport: () => void;
}

/** Nothing is stored until the download is complete. Leaving the screen cancels it. */
export function useFavoritesImport(): FavoritesImport {
  const { api, queryClient } = useAccountScope();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function runImport(): Promise<void> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    const onProgress = (progress: ImportProgress): void =>
      setState({ status: 'running', progress });
    onProgress({ step: 'favorites', completedCount: 0, totalCount: 0 });
    try {
      const remote = await fetchRemoteCollection({ api, queryClient, signal, onProgress });
      setState({ status: 'done', report: importCollection(remote) });
      const thumbUrls = remote.favorites.flatMap(({ thumbUrl }) => thumbUrl ?? []);
      if (thumbUrls.length > 0)
        void Image.prefetch(thumbUrls.slice(0, PREFETCHED_PHOTO_COUNT), 'disk');
    } catch (error) {
      if (!signal.aborted) setState({ status: 'failed', message: getErrorMessage(error) });
    }
  }

  return {
    state,
    startImport: () => void runImport(),
    cancelImport: () => {
      controller.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
