import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { FactSection } from '@/components/common/FactSection';
import { ViewOnRavelryButton } from '@/components/links/ViewOnRavelryButton';
import { formatRating } from '@/domain/patternText';

export function YarnAboutSection({ detail }: { detail: Schemas['YarnDetail'] }): ReactElement {
  const { summary, ratingCount, isMachineWashable } = detail;
  const washableText = isMachineWashable ? 'Yes' : 'No';
  const facts = [
    { label: 'Gauge', value: detail.gauge },
    { label: 'Texture', value: detail.texture },
    { label: 'Needles', value: detail.needles },
    { label: 'Hooks', value: detail.hooks },
    { label: 'Machine washable', value: isMachineWashable === null ? null : washableText },
    { label: 'Rating', value: formatRating(summary.rating, ratingCount) },
  ];
  return (
    <>
      <FactSection facts={facts} />
      <ViewOnRavelryButton url={detail.ravelryUrl} />
    </>
  );
}
