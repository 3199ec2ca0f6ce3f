import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { DetailHeading } from '@/components/common/DetailHeading';
import { FactGrid } from '@/components/common/FactGrid';
import { RatingBadge } from '@/components/common/RatingBadge';
import { formatFibers } from '@/domain/yarns';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';

interface YarnOverviewProps {
  yarn: Schemas['YarnSummary'];
  detail: Schemas['YarnDetail'] | undefined;
}

/** The yarn's name and main facts. */
export function YarnOverview({ yarn, detail }: YarnOverviewProps): ReactElement {
  const { format } = useLengthFormat();
  const { yardsPerSkein, gramsPerSkein } = yarn;
  const facts = [
    { label: 'Yarn weight', value: yarn.weight?.label ?? 'Unknown' },
    { label: 'Fiber', value: detail ? formatFibers(detail.fibers) || 'Unknown' : '…' },
    { label: 'Length per skein', value: yardsPerSkein ? format(yardsPerSkein) : 'Unknown' },
    { label: 'Grams per skein', value: gramsPerSkein ? `${gramsPerSkein} g` : 'Unknown' },
  ];

  return (
    <>
      <DetailHeading name={yarn.name} description={yarn.companyName && `by ${yarn.companyName}`}>
        <RatingBadge rating={yarn.rating} />
        {detail?.attributes.map((attribute) => (
          <Badge key={attribute} label={attribute} />
        ))}
        {yarn.isDiscontinued && <Badge label="Discontinued" tone="warning" />}
      </DetailHeading>
      <Card>
        <FactGrid facts={facts} />
      </Card>
    </>
  );
}
