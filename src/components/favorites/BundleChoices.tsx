import FolderPlusIcon from 'lucide-react-native/icons/folder-plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { joinUnique } from '@/domain/collections';
import { sortBundles } from '@/domain/favorites/bundles';
import { toggleValue } from '@/domain/filters';
import type { FavoriteForm } from '@/hooks/favorites/useFavoriteEditor';
import { useFavoritesStore } from '@/storage/favoritesStore';

import { BundleNameDialog } from './BundleNameDialog';

export function BundleChoices({ form }: { form: FavoriteForm }): ReactElement {
  const { value, onChange } = useController({ control: form.control, name: 'bundleIds' }).field;
  const bundles = useFavoritesStore((collection) => collection.bundles);
  const sortedBundles = useMemo(() => sortBundles(bundles), [bundles]);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <View className="gap-1">
      <SectionTitle title="Bundles" />
      <ChipRow isWrapping>
        {sortedBundles.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={value.includes(id)}
            onPress={() => onChange(toggleValue(value, id))}
          />
        ))}
        <Chip label="New bundle" icon={FolderPlusIcon} onPress={() => setIsCreating(true)} />
      </ChipRow>
      {isCreating && (
        <BundleNameDialog
          onCreated={(bundleId) => onChange(joinUnique(value, [bundleId]))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}
