import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { ensureOnline } from '@/components/data/ensureOnline';
import { useThemeColors } from '@/styles/theme';

/** Returns a `refreshControl` that is active only during a pull, not a background refetch. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    if (!ensureOnline()) return;
    setIsRefreshing(true);
    void refresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors['text-muted']}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
