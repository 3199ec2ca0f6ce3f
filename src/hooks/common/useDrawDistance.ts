import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useIdleStep } from './useIdleStep';

/** FlashList renders twice this distance outside the viewport, which is about one row. */
const STEP_DISTANCE = 50;
const STEP_COUNT = 5;

interface DrawDistanceProps {
  drawDistance: number;
  onScroll: () => void;
}

/**
 * Returns the FlashList props that limit its first frame to the visible rows. The buffer around them
 * then grows by a row per idle period, or at once on a scroll, during which the app may never be idle.
 */
export function useDrawDistance(hasRows: boolean): DrawDistanceProps {
  const [hasScrolled, setHasScrolled] = useState(false);
  const isGrowing = useIsFocused() && hasRows && !hasScrolled;
  const idleStep = useIdleStep(isGrowing ? STEP_COUNT : 0);
  return {
    drawDistance: (hasScrolled ? STEP_COUNT : idleStep) * STEP_DISTANCE,
    onScroll: () => setHasScrolled(true),
  };
}
