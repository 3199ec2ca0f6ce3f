import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Photo } from '@/components/common/Photo';
import type { Favorite } from '@/domain/favorites/model';

const KIND_LABELS = { pattern: 'Pattern', yarn: 'Yarn', project: 'Project' };

export function formatKind({ kind, creatorName, ownerUsername }: Favorite): string {
  const credit = creatorName ?? ownerUsername;
  return credit ? `${KIND_LABELS[kind]} by ${credit}` : KIND_LABELS[kind];
}

interface FavoriteSummaryProps {
  favorite: Favorite;
  photoClassName: string;
  /** Lines under the title and kind. */
  children?: ReactNode;
}

/** The photo and text of a favorite, for a row container. */
export function FavoriteSummary({
  favorite,
  photoClassName,
  children,
}: FavoriteSummaryProps): ReactElement {
  return (
    <>
      <Photo uri={favorite.thumbUrl} className={photoClassName} />
      <View className="flex-1 justify-center gap-0.5">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {favorite.title}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {formatKind(favorite)}
        </AppText>
        {children}
      </View>
    </>
  );
}
