import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { Card } from '@/components/common/Card';
import { FactGrid } from '@/components/common/FactGrid';
import { formatStitchGauge, getNeedleHeading } from '@/domain/patternText';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';

interface PatternFactsProps {
  pattern: Schemas['PatternSummary'];
  detail: Schemas['PatternDetail'] | undefined;
}

export function PatternFacts({ pattern, detail }: PatternFactsProps): ReactElement {
  const { formatRange } = useLengthFormat();
  const needles = detail?.needles ?? [];
  return (
    <Card>
      <FactGrid
        facts={[
          { label: 'Yarn weight', value: pattern.weight?.label ?? 'Not given' },
          {
            label: 'Yardage',
            value: formatRange(pattern.minYards, pattern.maxYards) ?? 'Not given',
          },
          { label: 'Gauge', value: detail?.gauge && formatStitchGauge(detail.gauge) },
          {
            label: getNeedleHeading(needles),
            value: needles.map(({ label }) => label).join('\n'),
          },
        ]}
      />
    </Card>
  );
}
