import { memo, type ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { Badge } from '@/components/common/Badge';
import { RatingBadge } from '@/components/common/RatingBadge';
import { joinFacts } from '@/domain/patternText';

import { YarnCard } from './YarnCard';

interface YarnRowProps {
  yarn: Schemas['YarnSummary'];
  onPress: (yarn: Schemas['YarnSummary']) => void;
}

export const YarnRow = memo(function YarnRow({ yarn, onPress }: YarnRowProps): ReactElement {
  const { name, companyName, weight, yardsPerSkein, gramsPerSkein, rating, isDiscontinued } = yarn;
  return (
    <YarnCard
      name={name}
      description={joinFacts([companyName, gramsPerSkein !== null && `${gramsPerSkein}\u00a0g`])}
      thumbUrl={yarn.thumbUrl}
      yards={yardsPerSkein}
      badgeLabels={[weight?.label, isDiscontinued && 'Discontinued']}
      onPress={() => onPress(yarn)}
    >
      {weight && <Badge label={weight.label} />}
      <RatingBadge rating={rating} />
      {isDiscontinued && <Badge label="Discontinued" tone="warning" />}
    </YarnCard>
  );
});
