import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { getPatternFit, getPatternFitLabel, type PatternYardage } from '@/domain/stashFit';

interface StashBadgeProps {
  pattern: PatternYardage;
  /** The stash's yardage limit for the pattern's weight. */
  stashYards: number | null;
}

/** Says which sizes the stash covers; renders nothing if it covers none. */
export function StashBadge({ pattern, stashYards }: StashBadgeProps): ReactElement | null {
  const fit = getPatternFit(pattern, stashYards);
  const label = getPatternFitLabel(fit);
  if (label === null) return null;
  return fit.status === 'allSizes' ? (
    <Badge label={label} tone="success" icon={CheckIcon} />
  ) : (
    <Badge label={label} tone="warning" />
  );
}
