import ShoppingBagIcon from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { Badge } from '@/components/common/Badge';
import { StashBadge } from '@/components/patterns/StashBadge';
import { getShortfall } from '@/domain/queue';
import { getYardageLimit } from '@/domain/stashFit';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';
import type { StashLimits } from '@/hooks/patterns/useStashLimits';

export type QueueStashLimits = Pick<StashLimits, 'limits' | 'searchLimits'>;

interface QueueFitBadgeProps {
  pattern: Schemas['PatternSummary'];
  stashLimits: QueueStashLimits;
}

/** Says which sizes the stash covers, or else what is missing. */
export function QueueFitBadge({ pattern, stashLimits }: QueueFitBadgeProps): ReactElement {
  const { format } = useLengthFormat();
  const stashYards = getYardageLimit(stashLimits.limits, pattern.weight);
  const shortfall = getShortfall(pattern, stashYards);
  // A longer entry may cover the pattern, but it is not yet known whether a project uses it.
  const hasUncheckedEntry =
    getYardageLimit(stashLimits.searchLimits, pattern.weight) !== stashYards;
  if (shortfall && hasUncheckedEntry) return <Badge label="Stash not checked yet" />;

  switch (shortfall?.reason) {
    case undefined:
      return <StashBadge pattern={pattern} stashYards={stashYards} />;
    case 'unknownYardage':
      return <Badge label="Yardage unknown" />;
    case 'unknownWeight':
      return <Badge label="Weight unknown" />;
    case 'noMatchingYarn':
      return <Badge label="No match in stash" icon={ShoppingBagIcon} />;
    case 'notEnoughYarn':
      return <Badge label={`${format(shortfall.missingYards)} short`} icon={ShoppingBagIcon} />;
  }
}
