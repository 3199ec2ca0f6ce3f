import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { Badge } from '@/components/common/Badge';
import { DetailHeading } from '@/components/common/DetailHeading';
import { RatingBadge } from '@/components/common/RatingBadge';
import { formatPrice, joinFacts } from '@/domain/patternText';
import { getYardageLimit } from '@/domain/stashFit';
import { formatCount } from '@/domain/text';
import { useStashLimits } from '@/hooks/patterns/useStashLimits';

import { StashBadge } from './StashBadge';

export function PatternHeading({ pattern }: { pattern: Schemas['PatternSummary'] }): ReactElement {
  const { name, designerName, craft, category, rating, projectCount, weight } = pattern;
  const { limits } = useStashLimits();
  return (
    <DetailHeading
      name={name}
      description={joinFacts([designerName && `by ${designerName}`, craft, category])}
    >
      <Badge label={formatPrice(pattern)} />
      <RatingBadge rating={rating} />
      {projectCount > 0 && <Badge label={formatCount(projectCount, 'project')} />}
      <StashBadge pattern={pattern} stashYards={getYardageLimit(limits, weight)} />
    </DetailHeading>
  );
}
