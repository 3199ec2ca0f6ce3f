import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FactGrid } from '@/components/common/FactGrid';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { StashItem } from '@/domain/stashAllocation';
import { getAllocatedYards } from '@/domain/stashList';
import { formatCount } from '@/domain/text';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';

function getFigureCaption({ isAllocated, availableYards }: StashItem): string {
  if (availableYards === null) return isAllocated ? 'how much is left' : 'yardage';
  if (isAllocated === null) return 'in total';
  return isAllocated ? 'left after your projects' : 'in your stash';
}

export function StashQuantityCard({ item }: { item: StashItem }): ReactElement {
  const { format } = useLengthFormat();
  const { availableYards, totalYards, skeins, weight, isAllocated } = item;
  const allocatedYards = getAllocatedYards(item);
  const facts = [
    { label: 'Yarn weight', value: weight?.label ?? 'Unknown' },
    { label: 'Quantity', value: skeins === null ? 'Unknown' : formatCount(skeins, 'skein') },
    { label: 'Total', value: isAllocated && totalYards !== null ? format(totalYards) : null },
    { label: 'In projects', value: allocatedYards === null ? null : format(allocatedYards) },
  ];
  return (
    <Card className="gap-3">
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="display">
          {availableYards === null ? 'Unknown' : format(availableYards)}
        </AppText>
        <AppText variant="secondary">{getFigureCaption(item)}</AppText>
      </View>
      {allocatedYards !== null && totalYards !== null && (
        <ProgressBar label="Yarn left" percent={100 * (1 - allocatedYards / totalYards)} />
      )}
      <FactGrid facts={facts} />
    </Card>
  );
}
