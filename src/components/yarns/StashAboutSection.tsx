import { useNavigation } from '@react-navigation/native';
import VolleyballIcon from 'lucide-react-native/icons/volleyball';
import { memo, type ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import { Card } from '@/components/common/Card';
import { FactSection } from '@/components/common/FactSection';
import { ListRow } from '@/components/common/ListRow';
import { NotesSection } from '@/components/links/NotesSection';
import { ViewOnRavelryButton } from '@/components/links/ViewOnRavelryButton';
import { formatCalendarDate, toCalendarDate } from '@/domain/dates';
import { formatFibers } from '@/domain/yarns';
import { useLengthFormat } from '@/hooks/common/useLengthFormat';

/** What only the entry's own record has. Memoized, as notes can be long. */
export const StashAboutSection = memo(function StashAboutSection({
  detail,
}: {
  detail: Schemas['StashDetail'];
}): ReactElement {
  const navigation = useNavigation();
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
      <FactSection facts={facts} />
      <NotesSection title="Notes" notes={detail.notes} />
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
