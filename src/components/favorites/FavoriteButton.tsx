import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { IconButton, type IconButtonVariant } from '@/components/common/IconButton';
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
  const { haptics } = useServices();
  const favoriteKey = getFavoriteKey({ kind, remoteId });
  const isFavorite = useFavoritesStore(({ favorites }) => favoriteKey in favorites);

  function toggleFavorite(): void {
    haptics.play('light');
    if (isFavorite) removeWithUndo(favoriteKey);
    else addFavorite({ kind, remoteId, title, thumbUrl: thumbUrl || undefined, ownerUsername });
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
