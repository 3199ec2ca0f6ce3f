import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { TextField } from '@/components/common/TextField';
import {
  addTags,
  getTagsError,
  rankTags,
  suggestTags,
  TAG_SEPARATOR,
} from '@/domain/favorites/tags';
import type { FavoriteForm } from '@/hooks/favorites/useFavoriteEditor';
import { useFavoritesStore } from '@/storage/favoritesStore';

export function TagEditor({ form }: { form: FavoriteForm }): ReactElement {
  const { control } = form;
  const { value: tags, onChange: setTags } = useController({ control, name: 'tags' }).field;
  const {
    field: { ref, value: tagText, onChange: setTagText },
    fieldState,
  } = useController({ control, name: 'tagText' });
  const [rankedTags] = useState(() =>
    rankTags(Object.values(useFavoritesStore.getState().favorites)),
  );
  const suggestions = suggestTags(rankedTags, tags, tagText);

  function commitText(text: string): void {
    const nextTags = addTags(tags, text);
    const message = getTagsError(nextTags);
    if (message) return form.setError('tagText', { message });
    setTags(nextTags);
    setTagText('');
  }

  function changeText(text: string): void {
    form.clearErrors('tagText');
    setTagText(text);
    if (TAG_SEPARATOR.test(text.slice(-1))) commitText(text);
  }

  function removeTag(removedTag: string): void {
    form.clearErrors('tagText');
    setTags(tags.filter((tag) => tag !== removedTag));
  }

  return (
    <View className="gap-1">
      <SectionTitle title="Tags" />
      <ChipRow isWrapping>
        {tags.map((tag) => (
          <Chip key={tag} label={tag} isRemovable onPress={() => removeTag(tag)} />
        ))}
      </ChipRow>
      <TextField
        ref={ref}
        label="Add a tag"
        placeholder="Separate tags with commas"
        value={tagText}
        error={fieldState.error?.message}
        onChangeText={changeText}
        onSubmitEditing={() => commitText(tagText)}
        submitBehavior={tagText === '' ? 'blurAndSubmit' : 'submit'}
        returnKeyType="done"
        autoCapitalize="none"
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={`Add tag ${tag}`}
              icon={PlusIcon}
              onPress={() => commitText(tag)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
