import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/client';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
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
    <View className="-mt-1">
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      <AppText variant="secondary">
        {joinFacts([designerName && `by ${designerName}`, craft, category])}
      </AppText>
      <View className="mt-2.5 flex-row flex-wrap gap-1.5">
        <Badge label={formatPrice(pattern)} />
        <RatingBadge rating={rating} />
        {projectCount > 0 && <Badge label={formatCount(projectCount, 'project')} />}
        <StashBadge pattern={pattern} stashYards={getYardageLimit(limits, weight)} />
      </View>
    </View>
  );
}
