import { useWindowDimensions } from 'react-native';

import tokens from './tokens.json';

export const PAGE_MARGIN = 16;
export const CARD_GAP = 12;

/** Bottom padding that lets a list's last row scroll clear of the floating action button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

/** Font scale limit for headers and other fixed bars, which must leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** Returns the width of the centered content column, page margins included. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, tokens.maxContentWidth);
}

/** Returns true when the system text size is so large that side-by-side text should stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}
