import { Dimensions } from 'react-native';

import { FONT_SCALE_KEY } from './controls';

/** A browser always reports a font scale of 1, which would hide the layouts for large text. */
export function overrideFontScale(): void {
  function applyFontScale(): void {
    Dimensions.get('window').fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
  }

  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
