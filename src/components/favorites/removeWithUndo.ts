import { showToast } from '@/components/common/showToast';
import { removeFavorite } from '@/storage/favoritesStore';

export function removeWithUndo(favoriteKey: string): void {
  const undoRemoval = removeFavorite(favoriteKey);
  showToast({ message: 'Removed from favorites', action: { label: 'Undo', onPress: undoRemoval } });
}
