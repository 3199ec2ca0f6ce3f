import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TagIcon from 'lucide-react-native/icons/tag';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { getFavoriteKey, type Favorite } from '@/domain/favorites/model';
import { useContentWidth, useHasLargeText } from '@/styles/layout';

import { FavoriteButton } from './FavoriteButton';
import { FavoriteSummary, formatKind } from './FavoriteSummary';

/** Below this content width, the text needs part of the photo's space. */
const MIN_LARGE_PHOTO_WIDTH = 360;

export const FavoriteRow = memo(function FavoriteRow({
  favorite,
}: {
  favorite: Favorite;
}): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useContentWidth() < MIN_LARGE_PHOTO_WIDTH;
  const hasLargeText = useHasLargeText();
  const { kind, remoteId, title, thumbUrl, creatorName, ownerUsername, note, tags } = favorite;

  function openDetail(): void {
    const preview = { title, description: formatKind(favorite), thumbUrl: thumbUrl ?? null };
    if (kind === 'pattern') navigation.navigate('PatternDetail', { patternId: remoteId, preview });
    else if (kind === 'yarn') navigation.navigate('YarnDetail', { yarnId: remoteId, preview });
    else if (ownerUsername)
      navigation.navigate('ProjectDetail', { projectId: remoteId, ownerUsername, preview });
  }

  function openEditor(): void {
    navigation.navigate('FavoriteEditor', { favoriteKey: getFavoriteKey(favorite) });
  }

  return (
    <View>
      <Card
        aria-label={`${title}, ${formatKind(favorite)}`}
        accessibilityHint={[note, ...tags].filter(Boolean).join(', ')}
        onPress={openDetail}
        onLongPress={openEditor}
        className="min-h-24 flex-row items-center gap-3 p-2 pr-12"
      >
        <FavoriteSummary
          favorite={favorite}
          photoClassName={isNarrow || hasLargeText ? 'h-16 w-16' : 'h-24 w-24'}
        >
          {note !== '' && (
            <AppText variant="caption" color="text" numberOfLines={2}>
              {note}
            </AppText>
          )}
          {tags.length > 0 && (
            <View className="mt-0.5 flex-row items-center gap-1">
              <Icon icon={TagIcon} size={13} color="accent" />
              <AppText
                variant="caption"
                color="accent"
                numberOfLines={1}
                className="flex-1 font-semibold"
              >
                {tags.join(' · ')}
              </AppText>
            </View>
          )}
        </FavoriteSummary>
      </Card>
      <FavoriteButton
        kind={kind}
        remoteId={remoteId}
        title={title}
        thumbUrl={thumbUrl}
        creatorName={creatorName}
        ownerUsername={ownerUsername}
        isCompact
        className="absolute right-1 top-1"
      />
      <IconButton
        icon={PencilIcon}
        iconSize={20}
        color="text-muted"
        label={`Edit ${title}`}
        onPress={openEditor}
        className="absolute bottom-1 right-1"
      />
    </View>
  );
});

export function renderFavoriteRow(favorite: Favorite): ReactElement {
  return <FavoriteRow favorite={favorite} />;
}
