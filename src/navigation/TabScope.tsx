import { useIsFocused } from '@react-navigation/native';
import { IsRestoringProvider } from '@tanstack/react-query';
import { type ReactNode, useDeferredValue, useState } from 'react';

interface TabScopeProps {
  /** Renders the tab before its first visit. */
  isPreloaded: boolean;
  children: ReactNode;
}

/** Until its first visit, a preloaded tab's queries only read the cache, as during a restore. */
export function TabScope({ isPreloaded, children }: TabScopeProps): ReactNode {
  const isFocused = useIsFocused();
  const [isVisited, setIsVisited] = useState(isFocused);
  if (isFocused && !isVisited) setIsVisited(true);
  const isRestoring = useDeferredValue(!isVisited);

  return (
    (isVisited || isPreloaded) && (
      <IsRestoringProvider value={isRestoring}>{children}</IsRestoringProvider>
    )
  );
}
