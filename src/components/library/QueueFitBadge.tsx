import ShoppingBagIcon from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { Badge } from '@/components/common/Badge';
import { StashBadge } from '@/components/patterns/StashBadge';
import { getShortfall } from '@/domain/queue';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';

interface QueueFitBadgeProps {
  pattern: Schemas['PatternSummary'];
  stashYards: number | null;
}

/** Says which sizes the stash covers, or else what is missing. */
export function QueueFitBadge({ pattern, stashYards }: QueueFitBadgeProps): ReactElement {
  const { format } = useLengthFormat();
  const shortfall = getShortfall(pattern, stashYards);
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
