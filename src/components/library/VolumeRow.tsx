import { useNavigation } from '@react-navigation/native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CheckIcon from 'lucide-react-native/icons/check';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Photo } from '@/components/common/Photo';
import { formatCount } from '@/domain/text';
import { getVolumeOrigin, type LibraryItem } from '@/hooks/library/useLibraryList';

function getStatusBadge({ volume, isDownloaded }: LibraryItem): ComponentProps<typeof Badge> {
  if (isDownloaded) return { label: 'Downloaded', tone: 'success', icon: CheckIcon };
  if (volume.hasDownloads) return { label: 'PDF', tone: 'primary', icon: FileTextIcon };
  return { label: 'No PDF' };
}

/** Opens the volume's PDFs, or its pattern if it has none. */
export const VolumeRow = memo(function VolumeRow(item: LibraryItem): ReactElement {
  const navigation = useNavigation();
  const { volume, isDownloaded } = item;
  const { title, authorName, patternId, patternCount } = volume;
  const badge = getStatusBadge(item);
  const credit = authorName && `by ${authorName}`;

  function openVolume(): void {
    if (volume.hasDownloads || isDownloaded || patternId === null) {
      navigation.navigate('PatternPdf', getVolumeOrigin(volume));
    } else {
      navigation.navigate('PatternDetail', { patternId });
    }
  }

  return (
    <Card
      aria-label={[title, credit, badge.label].filter(Boolean).join(', ')}
      onPress={openVolume}
      className="flex-row items-center gap-3.5 p-2"
    >
      <Photo uri={volume.thumbUrl} placeholderIcon={BookOpenIcon} className="h-[88px] w-[88px]" />
      <View className="flex-1">
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {credit ? (
          <AppText variant="secondary" numberOfLines={1}>
            {credit}
          </AppText>
        ) : null}
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <Badge {...badge} />
          {patternCount > 1 && <Badge label={formatCount(patternCount, 'pattern')} />}
        </View>
      </View>
    </Card>
  );
});
