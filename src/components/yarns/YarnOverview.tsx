import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { useStash } from '@/api/stash';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { DetailHeading } from '@/components/common/DetailHeading';
import { FactGrid } from '@/components/common/FactGrid';
import { RatingBadge } from '@/components/common/RatingBadge';
import { SectionTitle } from '@/components/common/SectionTitle';
import { formatFibers } from '@/domain/yarns';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';

import { StashRow } from './StashRow';

const MAX_STASH_ROW_COUNT = 5;

interface YarnOverviewProps {
  yarn: Schemas['YarnSummary'];
  detail: Schemas['YarnDetail'] | undefined;
}

/** The yarn's name and main facts, and the member's own stash entries of it. */
export function YarnOverview({ yarn, detail }: YarnOverviewProps): ReactElement {
  const { format } = useLengthFormat();
  const stashItems = useStash().items?.filter(({ yarnId }) => yarnId === yarn.id) ?? [];
  const { yardsPerSkein, gramsPerSkein } = yarn;
  const facts = [
    { label: 'Yarn weight', value: yarn.weight?.label ?? 'Unknown' },
    { label: 'Fiber', value: detail ? formatFibers(detail.fibers) || 'Unknown' : '…' },
    { label: 'Length per skein', value: yardsPerSkein ? format(yardsPerSkein) : 'Unknown' },
    { label: 'Grams per skein', value: gramsPerSkein ? `${gramsPerSkein} g` : 'Unknown' },
  ];
  const isStashTruncated = stashItems.length > MAX_STASH_ROW_COUNT;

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
      {stashItems.length > 0 && (
        <SectionTitle
          title={
            isStashTruncated
              ? `In your stash · ${MAX_STASH_ROW_COUNT} of ${stashItems.length}`
              : 'In your stash'
          }
        />
      )}
      {stashItems.slice(0, MAX_STASH_ROW_COUNT).map((item) => (
        <StashRow key={item.id} {...item} />
      ))}
    </>
  );
}
