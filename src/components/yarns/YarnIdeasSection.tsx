import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { Card } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { getSkeinSupply } from '@/domain/yarns';

import { IdeasPreview } from './IdeasPreview';
import { SkeinStepper } from './SkeinStepper';

interface YarnIdeasSectionProps {
  yarn: Schemas['YarnSummary'];
  skeinCount: number;
  onChange: (skeinCount: number) => void;
}

export function YarnIdeasSection({
  yarn,
  skeinCount,
  onChange,
}: YarnIdeasSectionProps): ReactElement {
  const supply = getSkeinSupply(yarn, skeinCount);
  return (
    <>
      <SectionTitle title="What to make" />
      {supply.weight !== null && supply.availableYards !== null && (
        <Card className="py-3">
          <SkeinStepper
            skeinCount={skeinCount}
            totalYards={supply.availableYards}
            onChange={onChange}
          />
        </Card>
      )}
      <IdeasPreview supply={supply} />
    </>
  );
}
