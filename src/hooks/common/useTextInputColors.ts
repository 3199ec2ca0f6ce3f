import { Platform, type TextInputProps } from 'react-native';

import { useTheme } from '@/styles/theme';

/** Returns the props that give a `TextInput` the theme's keyboard, placeholder, caret and handles. */
export function useTextInputColors(): TextInputProps {
  const { colors, colorScheme } = useTheme();
  return {
    keyboardAppearance: colorScheme,
    placeholderTextColor: colors['text-muted'],
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    // iOS derives the caret and a translucent highlight from this color. Android paints it opaque.
    selectionColor: Platform.OS === 'ios' ? colors.accent : colors['primary-tint'],
  };
}
