import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/client';
import { useYarn } from '@/api/yarns';
import { DataDetail } from '@/components/data/DataDetail';
import { IDEAS_TITLE, IdeasLayout } from '@/components/yarns/IdeasLayout';
import { SkeinStepper } from '@/components/yarns/SkeinStepper';
import { getSkeinSupply } from '@/domain/yarns';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';
import { useStashItem } from '@/hooks/yarns/useStashItem';
import type { RootScreenProps } from '@/navigation/types';

function describeSupply(length: string | null, isAllocated: boolean | null): string | undefined {
  if (length === null) return undefined;
  if (isAllocated === null) return `For your ${length}, if no project uses it`;
  return isAllocated ? `For your remaining ${length}` : `For your ${length}`;
}

function StashIdeas({ stashEntryId }: { stashEntryId: number }): ReactElement {
  const { itemQuery, detailQuery, isCheckingAllocation } = useStashItem(stashEntryId);
  const { format } = useLengthFormat();
  return (
    <DataDetail query={itemQuery} screenTitle={IDEAS_TITLE} skeleton="row">
      {({ name, weight, availableYards, isAllocated }) => (
        <IdeasLayout
          isStashEntry
          yarnName={name}
          weight={weight}
          availableYards={availableYards}
          ravelryUrl={detailQuery.data?.ravelryUrl}
          isYardagePending={isCheckingAllocation}
          caption={describeSupply(
            availableYards === null ? null : format(availableYards),
            isAllocated,
          )}
        />
      )}
    </DataDetail>
  );
}

interface YarnIdeasProps {
  yarn: Schemas['YarnSummary'];
  initialSkeinCount: number;
}

function YarnIdeas({ yarn, initialSkeinCount }: YarnIdeasProps): ReactElement {
  const ravelryUrl = useYarn(yarn.id).data?.ravelryUrl;
  const [skeinCount, setSkeinCount] = useState(initialSkeinCount);
  const supply = getSkeinSupply(yarn, skeinCount);
  return (
    <IdeasLayout isStashEntry={false} yarnName={yarn.name} ravelryUrl={ravelryUrl} {...supply}>
      {supply.availableYards !== null && (
        <SkeinStepper
          skeinCount={skeinCount}
          totalYards={supply.availableYards}
          onChange={setSkeinCount}
        />
      )}
    </IdeasLayout>
  );
}

export function PatternIdeasScreen({ route }: RootScreenProps<'PatternIdeas'>): ReactElement {
  const { params } = route;
  return 'stashEntryId' in params ? (
    <StashIdeas stashEntryId={params.stashEntryId} />
  ) : (
    <YarnIdeas yarn={params.yarn} initialSkeinCount={params.skeinCount} />
  );
}
