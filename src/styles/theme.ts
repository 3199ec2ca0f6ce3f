import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';

import type { ThemeName } from './palettes';
import { type ColorScheme, createThemeColors, type ThemeColors } from './themeColors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  /** A style that defines the CSS variables behind the color classes for a view's subtree. */
  variables: ViewStyle;
}

export function createTheme(
  themeName: ThemeName,
  colorScheme: ColorScheme,
  hasHigherContrast: boolean,
): Theme {
  const colors = createThemeColors(themeName, colorScheme, hasHigherContrast);
  const entries = Object.entries(colors).map(([token, color]) => [`--color-${token}`, color]);
  return { colorScheme, colors, variables: vars(Object.fromEntries(entries)) };
}

export const ThemeContext = createContext<Theme>(createTheme('madder', 'light', false));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the current color values, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return useTheme().colors;
}
