import HeartOffIcon from 'lucide-react-native/icons/heart-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AfterFirstFrame } from '@/components/common/AfterFirstFrame';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { FormScrollView } from '@/components/common/FormScrollView';
import { FormTextField } from '@/components/common/FormTextField';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { BundleChoices } from '@/components/favorites/BundleChoices';
import { FavoriteSummary } from '@/components/favorites/FavoriteSummary';
import { TagEditor } from '@/components/favorites/TagEditor';
import { MAX_NOTE_LENGTH, type Favorite } from '@/domain/favorites/model';
import { useFavoriteEditor } from '@/hooks/favorites/useFavoriteEditor';
import type { RootScreenProps } from '@/navigation/types';
import { getFavorite } from '@/storage/favoritesStore';

const TITLE = 'Edit favorite';

function Editor({ favorite }: { favorite: Favorite }): ReactElement {
  const { form, guard, saveFavorite, removeFavorite } = useFavoriteEditor(favorite);
  const removeButton = (
    <IconButton icon={HeartOffIcon} label="Remove from favorites" onPress={removeFavorite} />
  );
  return (
    <Screen header={<StackHeader title={TITLE} isModal actions={removeButton} />}>
      <FormScrollView actions={<Button label="Save" onPress={saveFavorite} className="grow" />}>
        <View className="flex-row items-center gap-3">
          <FavoriteSummary favorite={favorite} photoClassName="h-20 w-20" />
        </View>
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          placeholder="Who it’s for, which yarn, what you’d change"
          maxCharacterCount={MAX_NOTE_LENGTH}
          multiline
          inputClassName="min-h-24"
        />
        <AfterFirstFrame>
          <TagEditor form={form} />
          <BundleChoices form={form} />
        </AfterFirstFrame>
      </FormScrollView>
      <ConfirmDialog {...guard.dialogProps} />
    </Screen>
  );
}

export function FavoriteEditorScreen({ route }: RootScreenProps<'FavoriteEditor'>): ReactElement {
  const [favorite] = useState(() => getFavorite(route.params.favoriteKey));
  if (favorite) return <Editor favorite={favorite} />;
  return (
    <Screen header={<StackHeader title={TITLE} isModal />}>
      <EmptyState icon={HeartOffIcon} title="This is no longer a favorite" />
    </Screen>
  );
}
