import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import FolderHeartIcon from 'lucide-react-native/icons/folder-heart';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';

import { AdSlot } from '@/components/ads/AdSlot';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { OptionMenu } from '@/components/common/OptionMenu';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { DataList } from '@/components/data/DataList';
import { BundleNameDialog } from '@/components/favorites/BundleNameDialog';
import { renderFavoriteRow } from '@/components/favorites/FavoriteRow';
import { getFavoriteKey } from '@/domain/favorites/model';
import { formatCount } from '@/domain/text';
import { useCollection } from '@/hooks/favorites/useCollection';
import { useFavoritePrefetch } from '@/hooks/favorites/useFavoritePrefetch';
import type { RootScreenProps } from '@/navigation/types';
import { deleteBundle } from '@/storage/favoritesStore';

const MENU_OPTIONS = [
  { value: 'rename', label: 'Rename bundle', icon: PencilIcon },
  { value: 'delete', label: 'Delete bundle', icon: TrashIcon, isDestructive: true },
] as const;

export function BundleScreen({ route, navigation }: RootScreenProps<'Bundle'>): ReactElement {
  const { bundleId } = route.params;
  const { favorites, bundles } = useCollection();
  const prefetchProps = useFavoritePrefetch();
  const [modal, setModal] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const bundle = bundles.find(({ id }) => id === bundleId);
  const name = bundle?.name ?? 'Bundle';
  const members = useMemo(
    () => favorites.filter(({ bundleIds }) => bundleIds.includes(bundleId)),
    [favorites, bundleId],
  );
  const closeModal = (): void => setModal(null);
  const openPicker = (): void => navigation.navigate('BundlePicker', { bundleId });

  function confirmDeletion(): void {
    closeModal();
    navigation.goBack();
    deleteBundle(bundleId);
  }

  const actions = (
    <>
      <IconButton icon={ListChecksIcon} label="Add or remove favorites" onPress={openPicker} />
      <IconButton icon={EllipsisIcon} label="Bundle options" onPress={() => setModal('menu')} />
    </>
  );
  return (
    <Screen
      header={
        <StackHeader
          title={name}
          subtitle={formatCount(members.length, 'favorite')}
          actions={actions}
        />
      }
      footer={<AdSlot />}
    >
      <DataList
        items={members}
        getKey={getFavoriteKey}
        renderItem={renderFavoriteRow}
        {...prefetchProps}
        emptyState={
          <EmptyState
            icon={FolderHeartIcon}
            title="This bundle is empty"
            action={{ label: 'Choose favorites', onPress: openPicker }}
          />
        }
      />
      <OptionMenu
        isVisible={modal === 'menu'}
        title={name}
        options={MENU_OPTIONS}
        onSelect={setModal}
        onClose={closeModal}
      />
      {modal === 'rename' && <BundleNameDialog bundle={bundle} onClose={closeModal} />}
      <ConfirmDialog
        isVisible={modal === 'delete'}
        title={`Delete “${name}”?`}
        message="Everything in it stays in your favorites."
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={closeModal}
      />
    </Screen>
  );
}
