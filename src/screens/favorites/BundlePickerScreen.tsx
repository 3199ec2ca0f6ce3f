import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import HeartIcon from 'lucide-react-native/icons/heart';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';

import { BottomActionBar } from '@/components/common/BottomActionBar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { StackHeader } from '@/components/common/StackHeader';
import { DataList } from '@/components/data/DataList';
import { FavoriteSummary } from '@/components/favorites/FavoriteSummary';
import { getFavoriteKey, type Favorite } from '@/domain/favorites/model';
import { filterFavorites } from '@/domain/favorites/search';
import { toggleValue } from '@/domain/filters';
import { useCollection } from '@/hooks/favorites/useCollection';
import type { RootScreenProps } from '@/navigation/types';
import { updateFavorite } from '@/storage/favoritesStore';
import { mergeClassNames } from '@/styles/mergeClassNames';

interface ChoiceRowProps {
  favorite: Favorite;
  bundleId: string;
}

const ChoiceRow = memo(function ChoiceRow({ favorite, bundleId }: ChoiceRowProps): ReactElement {
  const isMember = favorite.bundleIds.includes(bundleId);
  return (
    <Card
      role="checkbox"
      aria-label={favorite.title}
      aria-checked={isMember}
      onPress={() =>
        updateFavorite(getFavoriteKey(favorite), {
          bundleIds: toggleValue(favorite.bundleIds, bundleId),
        })
      }
      className={mergeClassNames(
        'flex-row items-center gap-3 p-2 pr-4',
        isMember && 'border-primary bg-primary-soft',
      )}
    >
      <FavoriteSummary favorite={favorite} photoClassName="h-14 w-14" />
      <Icon
        icon={isMember ? CircleCheckIcon : CircleIcon}
        color={isMember ? 'accent' : 'text-muted'}
      />
    </Card>
  );
});

/** Each tap is saved at once. */
export function BundlePickerScreen({
  route,
  navigation,
}: RootScreenProps<'BundlePicker'>): ReactElement {
  const { bundleId } = route.params;
  const { favorites, bundles } = useCollection();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => filterFavorites(favorites, searchText), [favorites, searchText]);
  const renderRow = useCallback(
    (favorite: Favorite) => <ChoiceRow favorite={favorite} bundleId={bundleId} />,
    [bundleId],
  );
  const bundleName = bundles.find(({ id }) => id === bundleId)?.name;
  return (
    <Screen
      header={
        <StackHeader title="Choose favorites" subtitle={bundleName}>
          <SearchField label="Search favorites" value={searchText} onChangeText={setSearchText} />
        </StackHeader>
      }
      footer={
        <BottomActionBar>
          <Button label="Done" onPress={() => navigation.goBack()} className="grow" />
        </BottomActionBar>
      }
    >
      <DataList
        items={matches}
        getKey={getFavoriteKey}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon={HeartIcon}
            title={favorites.length > 0 ? 'No favorites match' : 'No favorites yet'}
            message="Tap the heart on a pattern, yarn or project, and it appears here."
          />
        }
      />
    </Screen>
  );
}
