import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/styles/theme';
import type { ColorToken } from '@/styles/themeColors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
  strokeWidth?: number;
}

/** A decorative icon, hidden from screen readers: the surrounding control carries the label. */
export function Icon({
  icon: Glyph,
  size = 24,
  color = 'text',
  isFilled = false,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const colorValue = useThemeColors()[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colorValue}
        fill={isFilled ? colorValue : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
