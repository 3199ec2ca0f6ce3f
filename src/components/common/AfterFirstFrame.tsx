import { type ReactNode, useDeferredValue } from 'react';

/** Renders `children` in the background, so that the rest of a new screen is painted sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
