import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { Card } from '@/components/common/Card';
import { FactGrid } from '@/components/common/FactGrid';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ViewOnRavelryButton } from '@/components/links/ViewOnRavelryButton';
import { formatCount } from '@/domain/text';

export function YarnAboutSection({ detail }: { detail: Schemas['YarnDetail'] }): ReactElement {
  const { summary, ratingCount, isMachineWashable } = detail;
  const washableText = isMachineWashable ? 'Yes' : 'No';
  const facts = [
    { label: 'Gauge', value: detail.gauge },
    { label: 'Texture', value: detail.texture },
    { label: 'Needles', value: detail.needles },
    { label: 'Hooks', value: detail.hooks },
    { label: 'Machine washable', value: isMachineWashable === null ? null : washableText },
    {
      label: 'Rating',
      value:
        summary.rating === null
          ? null
          : `${summary.rating.toFixed(1)} · ${formatCount(ratingCount, 'vote')}`,
    },
  ];
  return (
    <>
      {facts.some(({ value }) => value) && (
        <>
          <SectionTitle title="Details" />
          <Card>
            <FactGrid facts={facts} />
          </Card>
        </>
      )}
      <ViewOnRavelryButton url={detail.ravelryUrl} />
    </>
  );
}
