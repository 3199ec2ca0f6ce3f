import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { palettes, themeLabels, themeNames, type ThemeName } from '@/styles/palettes';

interface ThemeSwatchesProps {
  value: ThemeName;
  onChange: (themeName: ThemeName) => void;
}

export function ThemeSwatches({ value, onChange }: ThemeSwatchesProps): ReactElement {
  return (
    // The negative margin gives six 44 pt targets room on a 320 pt screen.
    <View role="radiogroup" aria-label="Color theme" className="-mx-1.5 flex-row">
      {themeNames.map((themeName) => (
        <Touchable
          key={themeName}
          role="radio"
          aria-label={themeLabels[themeName]}
          aria-checked={themeName === value}
          onPress={() => onChange(themeName)}
          className="flex-1 px-1"
        >
          <View
            className="h-12 items-center justify-center rounded-photo"
            style={{ backgroundColor: palettes[themeName][400] }}
          >
            {themeName === value && <Icon icon={CheckIcon} size={22} color="on-primary" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
