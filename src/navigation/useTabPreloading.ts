import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';

import type { TabParamList } from './types';

/** Boards is absent because each of its rows costs a Ravelry call. */
const PRELOADED_TABS: readonly (keyof TabParamList)[] = ['Yarns', 'Projects', 'Favorites'];

/** Renders one hidden tab per idle period after launch, so that its first visit is immediate. */
export function useTabPreloading(navigation: BottomTabBarProps['navigation']): void {
  const [preloadedCount, setPreloadedCount] = useState(0);

  useEffect(() => {
    const tabName = PRELOADED_TABS[preloadedCount];
    if (!tabName) return undefined;
    const callbackId = requestIdleCallback(() => {
      navigation.preload(tabName);
      setPreloadedCount(preloadedCount + 1);
    });
    return () => cancelIdleCallback(callbackId);
  }, [navigation, preloadedCount]);
}
