import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton, type IconButtonVariant } from '@/components/common/IconButton';
import { showToast } from '@/components/common/showToast';
import { Touchable } from '@/components/common/Touchable';
import { getFavoriteKey, type FavoriteKind } from '@/domain/favorites/model';
import { useServices } from '@/services';
import { addFavorite, useFavoritesStore } from '@/storage/favoritesStore';
import { mergeClassNames } from '@/styles/mergeClassNames';

import { removeWithUndo } from './removeWithUndo';

interface FavoriteButtonProps {
  kind: FavoriteKind;
  remoteId: number;
  title: string;
  thumbUrl: string | null | undefined;
  creatorName?: string | null;
  /** Required for a project. */
  ownerUsername?: string;
  variant?: IconButtonVariant;
  /** For rows and grid cards: a smaller heart in the same 44 pt target. */
  isCompact?: boolean;
  className?: string;
}

export function FavoriteButton({
  kind,
  remoteId,
  title,
  thumbUrl,
  creatorName,
  ownerUsername,
  variant = 'plain',
  isCompact = false,
  className,
}: FavoriteButtonProps): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const favoriteKey = getFavoriteKey({ kind, remoteId });
  const isFavorite = useFavoritesStore(({ favorites }) => favoriteKey in favorites);

  function addToFavorites(): void {
    addFavorite({
      kind,
      remoteId,
      title,
      thumbUrl: thumbUrl || undefined,
      creatorName: creatorName || undefined,
      ownerUsername,
    });
    // A detail screen shows a larger photo, so the thumbnail may not be cached for offline use yet.
    if (thumbUrl) void Image.prefetch(thumbUrl, 'disk');
    showToast({
      message: 'Added to favorites',
      tone: 'success',
      action: {
        label: 'Organize',
        onPress: () => navigation.navigate('FavoriteEditor', { favoriteKey }),
      },
    });
  }

  function toggleFavorite(): void {
    haptics.play('light');
    if (isFavorite) removeWithUndo(favoriteKey);
    else addToFavorites();
  }

  const label = isFavorite ? `Remove ${title} from favorites` : `Add ${title} to favorites`;
  if (!isCompact) {
    return (
      <IconButton
        icon={HeartIcon}
        label={label}
        variant={variant}
        color={isFavorite ? 'accent' : undefined}
        isFilled={isFavorite}
        onPress={toggleFavorite}
        className={className}
      />
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={toggleFavorite}
      className={mergeClassNames('h-11 w-11 p-1.5', className)}
    >
      <View
        className={mergeClassNames(
          'grow items-center justify-center rounded-full',
          variant === 'round' && 'bg-surface',
        )}
      >
        <Icon
          icon={HeartIcon}
          size={20}
          color={isFavorite ? 'accent' : 'text-muted'}
          isFilled={isFavorite}
        />
      </View>
    </Touchable>
  );
}
