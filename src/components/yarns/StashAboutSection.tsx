import { useNavigation } from '@react-navigation/native';
import VolleyballIcon from 'lucide-react-native/icons/volleyball';
import { memo, type ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { Card } from '@/components/common/Card';
import { FactGrid } from '@/components/common/FactGrid';
import { ListRow } from '@/components/common/ListRow';
import { MarkdownView } from '@/components/common/markdown/MarkdownView';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ViewOnRavelryButton } from '@/components/links/ViewOnRavelryButton';
import { formatCalendarDate, toCalendarDate } from '@/domain/dates';
import { formatFibers } from '@/domain/yarns';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';
import { useOpenLink } from '@/hooks/links/useOpenLink';

/** What only the entry's own record has. Memoized, as notes can be long. */
export const StashAboutSection = memo(function StashAboutSection({
  detail,
}: {
  detail: Schemas['StashDetail'];
}): ReactElement {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { format } = useLengthFormat();
  const { yarnId, addedAt } = detail.entry;
  const { yardsPerSkein } = detail;
  const facts = [
    { label: 'Dye lot', value: detail.dyeLot },
    { label: 'Stored in', value: detail.location },
    { label: 'Length per skein', value: yardsPerSkein === null ? null : format(yardsPerSkein) },
    { label: 'Added', value: addedAt && formatCalendarDate(toCalendarDate(new Date(addedAt))) },
    { label: 'Fiber', value: formatFibers(detail.fibers) },
    { label: 'Tags', value: detail.tags.join(', '), isFullWidth: true },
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
      {detail.notes.trim() !== '' && (
        <>
          <SectionTitle title="Notes" />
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
      {yarnId !== null && (
        <Card className="py-1">
          <ListRow
            icon={VolleyballIcon}
            title="About this yarn"
            subtitle="Gauge, needles and care"
            onPress={() => navigation.navigate('YarnDetail', { yarnId })}
          />
        </Card>
      )}
      <ViewOnRavelryButton url={detail.ravelryUrl} label="Edit on Ravelry" />
    </>
  );
});
