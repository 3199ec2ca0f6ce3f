import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FactGrid } from '@/components/common/FactGrid';
import { MarkdownView } from '@/components/common/markdown/MarkdownView';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ViewOnRavelryButton } from '@/components/links/ViewOnRavelryButton';
import { formatDifficulty, formatRowGauge } from '@/domain/patternText';
import { formatCount } from '@/domain/text';
import { useOpenLink } from '@/hooks/links/useOpenLink';

/** The remaining facts, the designer's notes and the credit. Memoized, as notes can be long. */
export const PatternAboutSection = memo(function PatternAboutSection({
  detail,
}: {
  detail: Schemas['PatternDetail'];
}): ReactElement {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { summary, sizesText, difficulty, ratingCount, favoriteCount, languages, gauge } = detail;
  const facts = [
    {
      label: 'Sizes',
      value: sizesText ?? summary.sizes.map(({ label }) => label).join(', '),
      isFullWidth: true,
    },
    { label: 'Difficulty', value: difficulty === null ? null : formatDifficulty(difficulty) },
    {
      label: 'Rating',
      value:
        summary.rating === null
          ? null
          : `${summary.rating.toFixed(1)} · ${formatCount(ratingCount, 'vote')}`,
    },
    { label: 'Row gauge', value: gauge && formatRowGauge(gauge) },
    { label: 'Gauge stitch', value: gauge?.stitchPattern },
    { label: 'Languages', value: languages.join(', ') },
    { label: 'Favorited by', value: formatCount(favoriteCount, 'member') },
  ];

  return (
    <>
      <SectionTitle title="Details" />
      <Card>
        <FactGrid facts={facts} />
      </Card>
      {detail.notes.trim() !== '' && (
        <>
          <SectionTitle title="Designer’s notes" />
          <Card>
            <MarkdownView
              source={detail.notes}
              onLinkPress={openLink}
              onImagePress={(url) =>
                navigation.navigate('PhotoViewer', { photos: [{ url }], initialIndex: 0 })
              }
            />
          </Card>
        </>
      )}
      <AppText variant="caption" className="mt-1 text-center">
        {`Pattern and photos © ${summary.designerName ?? 'the designer'}`}
      </AppText>
      <ViewOnRavelryButton url={detail.ravelryUrl} />
    </>
  );
});
