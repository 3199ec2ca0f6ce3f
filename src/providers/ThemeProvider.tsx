import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import type { ThemeName } from '@/styles/palettes';
import { createTheme, ThemeContext } from '@/styles/theme';
import type { ColorMode } from '@/styles/themeColors';

interface ThemeProviderProps {
  themeName: ThemeName;
  colorMode: ColorMode;
  hasHigherContrast: boolean;
  children: ReactNode;
}

export function ThemeProvider({
  themeName,
  colorMode,
  hasHigherContrast,
  children,
}: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = colorMode === 'system' ? systemColorScheme : colorMode;
  const theme = useMemo(
    () => createTheme(themeName, colorScheme, hasHigherContrast),
    [themeName, colorScheme, hasHigherContrast],
  );

  // Keyboards, date pickers and share sheets follow the app's native appearance.
  useEffect(() => {
    nativeColorScheme.set(colorMode);
  }, [colorMode]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={theme.variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
