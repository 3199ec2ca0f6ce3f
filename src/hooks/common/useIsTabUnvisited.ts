import { useIsRestoring } from '@tanstack/react-query';

/** True in a tab that `TabScope` has preloaded, until just after the first frame of its first visit. */
export function useIsTabUnvisited(): boolean {
  return useIsRestoring();
}
