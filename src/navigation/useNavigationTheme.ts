import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '@/styles/theme';

/** Colors the native views that are visible behind screens during a transition. */
export function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colorScheme, colors],
  );
}
