import { memo, type ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { AppText } from '@/components/common/AppText';
import { FactSection } from '@/components/common/FactSection';
import { NotesSection } from '@/components/links/NotesSection';
import { ViewOnRavelryButton } from '@/components/links/ViewOnRavelryButton';
import { formatDifficulty, formatRating, formatRowGauge } from '@/domain/patternText';
import { formatCount } from '@/domain/text';

/** The remaining facts, the designer's notes and the credit. Memoized, as notes can be long. */
export const PatternAboutSection = memo(function PatternAboutSection({
  detail,
}: {
  detail: Schemas['PatternDetail'];
}): ReactElement {
  const { summary, sizesText, difficulty, ratingCount, favoriteCount, languages, gauge } = detail;
  const facts = [
    {
      label: 'Sizes',
      value: sizesText ?? summary.sizes.map(({ label }) => label).join(', '),
      isFullWidth: true,
    },
    { label: 'Difficulty', value: difficulty === null ? null : formatDifficulty(difficulty) },
    { label: 'Rating', value: formatRating(summary.rating, ratingCount) },
    { label: 'Row gauge', value: gauge && formatRowGauge(gauge) },
    { label: 'Gauge stitch', value: gauge?.stitchPattern },
    { label: 'Languages', value: languages.join(', ') },
    { label: 'Favorited by', value: formatCount(favoriteCount, 'member') },
  ];

  return (
    <>
      <FactSection facts={facts} />
      <NotesSection title="Designer’s notes" notes={detail.notes} />
      <AppText variant="caption" className="mt-1 text-center">
        {`Pattern and photos © ${summary.designerName ?? 'the designer'}`}
      </AppText>
      <ViewOnRavelryButton url={detail.ravelryUrl} />
    </>
  );
});
