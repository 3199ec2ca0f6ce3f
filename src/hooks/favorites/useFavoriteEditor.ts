import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { removeWithUndo } from '@/components/favorites/removeWithUndo';
import { favoriteFormSchema, type FavoriteFormValues } from '@/domain/favorites/favoriteForm';
import { getFavoriteKey, type Favorite } from '@/domain/favorites/model';
import { addTags } from '@/domain/favorites/tags';
import { useDiscardGuard, type DiscardGuard } from '@/hooks/common/useDiscardGuard';
import { updateFavorite } from '@/storage/favoritesStore';

export type FavoriteForm = UseFormReturn<FavoriteFormValues>;

interface FavoriteEditor {
  form: FavoriteForm;
  guard: DiscardGuard;
  saveFavorite: () => void;
  removeFavorite: () => void;
}

export function useFavoriteEditor(favorite: Favorite): FavoriteEditor {
  const navigation = useNavigation();
  const favoriteKey = getFavoriteKey(favorite);
  const form = useForm<FavoriteFormValues>({
    resolver: zodResolver(favoriteFormSchema),
    defaultValues: {
      note: favorite.note,
      tags: favorite.tags,
      tagText: '',
      bundleIds: favorite.bundleIds,
    },
  });
  const guard = useDiscardGuard(form.formState.isDirty);

  function closeEditor(): void {
    guard.allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  const submitForm = form.handleSubmit(({ note, tags, tagText, bundleIds }) => {
    updateFavorite(favoriteKey, { note, tags: addTags(tags, tagText), bundleIds });
    closeEditor();
  });

  return {
    form,
    guard,
    saveFavorite: () => void submitForm(),
    removeFavorite: () => {
      removeWithUndo(favoriteKey);
      closeEditor();
    },
  };
}
