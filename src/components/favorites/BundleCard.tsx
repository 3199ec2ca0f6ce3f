import { useNavigation } from '@react-navigation/native';
import FolderHeartIcon from 'lucide-react-native/icons/folder-heart';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Photo } from '@/components/common/Photo';
import type { BundleSummary } from '@/domain/favorites/bundles';
import { formatCount } from '@/domain/text';

/** Fills a square with one to four photos, in one or two columns. */
function Mosaic({ thumbUrls }: { thumbUrls: string[] }): ReactElement {
  if (thumbUrls.length === 0) {
    return (
      <View className="aspect-square items-center justify-center bg-primary-soft">
        <Icon icon={FolderHeartIcon} size={44} color="accent" strokeWidth={1.5} />
      </View>
    );
  }
  const leftCount = Math.floor(thumbUrls.length / 2);
  const columns = [thumbUrls.slice(0, leftCount), thumbUrls.slice(leftCount)];
  return (
    <View className="aspect-square flex-row gap-0.5">
      {columns
        .filter((column) => column.length > 0)
        .map((column, columnIndex) => (
          <View key={columnIndex} className="flex-1 gap-0.5">
            {column.map((uri, rowIndex) => (
              <Photo key={rowIndex} uri={uri} className="flex-1 rounded-none" />
            ))}
          </View>
        ))}
    </View>
  );
}

export const BundleCard = memo(function BundleCard({
  bundle,
}: {
  bundle: BundleSummary;
}): ReactElement {
  const navigation = useNavigation();
  const countText = formatCount(bundle.favoriteCount, 'favorite');
  return (
    <Card
      aria-label={`${bundle.name}, ${countText}`}
      onPress={() => navigation.navigate('Bundle', { bundleId: bundle.id })}
      className="grow p-0"
    >
      <Mosaic thumbUrls={bundle.thumbUrls} />
      <View className="px-3 py-2">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {bundle.name}
        </AppText>
        <AppText variant="caption">{countText}</AppText>
      </View>
    </Card>
  );
});
