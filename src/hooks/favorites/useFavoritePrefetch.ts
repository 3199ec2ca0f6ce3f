import { useCallback } from 'react';

import { usePrefetchPattern } from '@/api/patterns';
import type { Favorite } from '@/domain/favorites/model';
import { useViewablePrefetch, type ViewabilityProps } from '@/hooks/common/useViewablePrefetch';

/** Returns the list props that load the visible favorite patterns, so that they open at once. */
export function useFavoritePrefetch(): ViewabilityProps<Favorite> {
  const prefetchPattern = usePrefetchPattern();
  return useViewablePrefetch(
    useCallback(
      ({ kind, remoteId }: Favorite) => {
        if (kind === 'pattern') prefetchPattern(remoteId);
      },
      [prefetchPattern],
    ),
  );
}
