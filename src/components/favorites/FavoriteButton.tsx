import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { IconButton, type IconButtonVariant } from '@/components/common/IconButton';
import { showToast } from '@/components/common/showToast';
import { getFavoriteKey, type FavoriteKind } from '@/domain/favorites/model';
import { useServices } from '@/services';
import { addFavorite, useFavoritesStore } from '@/storage/favoritesStore';

import { removeWithUndo } from './removeWithUndo';

interface FavoriteButtonProps {
  kind: FavoriteKind;
  remoteId: number;
  title: string;
  thumbUrl: string | null | undefined;
  /** Required for a project. */
  ownerUsername?: string;
  variant?: IconButtonVariant;
  className?: string;
}

export function FavoriteButton({
  kind,
  remoteId,
  title,
  thumbUrl,
  ownerUsername,
  ...buttonProps
}: FavoriteButtonProps): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const favoriteKey = getFavoriteKey({ kind, remoteId });
  const isFavorite = useFavoritesStore(({ favorites }) => favoriteKey in favorites);

  function addToFavorites(): void {
    addFavorite({ kind, remoteId, title, thumbUrl: thumbUrl || undefined, ownerUsername });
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

  return (
    <IconButton
      icon={HeartIcon}
      label={isFavorite ? `Remove ${title} from favorites` : `Add ${title} to favorites`}
      color={isFavorite ? 'accent' : undefined}
      isFilled={isFavorite}
      onPress={toggleFavorite}
      {...buttonProps}
    />
  );
}
