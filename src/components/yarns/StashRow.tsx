import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { joinFacts } from '@/domain/patternText';
import type { StashItem } from '@/domain/stashAllocation';
import { formatCount, preventWrapping } from '@/domain/text';
import type { RootNavigation } from '@/navigation/types';

import { YarnCard } from './YarnCard';

const ALLOCATED_LABEL = 'In a project';

/** Takes the item's fields as props, because each allocation check recreates every item. */
export const StashRow = memo(function StashRow(item: StashItem): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { id, name, colorway, skeins, weight, thumbUrl, availableYards, isAllocated } = item;
  return (
    <YarnCard
      name={name}
      description={joinFacts([
        colorway,
        skeins !== null && preventWrapping(formatCount(skeins, 'skein')),
      ])}
      thumbUrl={thumbUrl}
      yards={availableYards}
      yardageSuffix={isAllocated ? 'left' : undefined}
      badgeLabels={[weight?.label, isAllocated && ALLOCATED_LABEL]}
      onPress={() => navigation.navigate('StashDetail', { stashEntryId: id })}
    >
      {weight && <Badge label={weight.label} />}
      {isAllocated && <Badge label={ALLOCATED_LABEL} tone="primary" />}
    </YarnCard>
  );
});
