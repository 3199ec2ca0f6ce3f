import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FloatingActionButton } from '@/components/common/FloatingActionButton';
import { Icon } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { DataList } from '@/components/data/DataList';
import { BundleCard } from '@/components/favorites/BundleCard';
import { BundleNameDialog } from '@/components/favorites/BundleNameDialog';
import { renderFavoriteRow } from '@/components/favorites/FavoriteRow';
import { FavoritesEmptyState } from '@/components/favorites/FavoritesEmptyState';
import { FavoritesHeader } from '@/components/favorites/FavoritesHeader';
import type { BundleSummary } from '@/domain/favorites/bundles';
import { getFavoriteKey } from '@/domain/favorites/model';
import { formatCount } from '@/domain/text';
import { useFavoritePrefetch } from '@/hooks/favorites/useFavoritePrefetch';
import { useFavoritesTab, type FavoritesTab } from '@/hooks/favorites/useFavoritesTab';
import { FLOATING_BUTTON_CLEARANCE, useContentWidth, useHasLargeText } from '@/styles/layout';

const MIN_THREE_COLUMN_WIDTH = 600;

function getBundleId(bundle: BundleSummary): string {
  return bundle.id;
}

function renderBundleCard(bundle: BundleSummary): ReactElement {
  return <BundleCard bundle={bundle} />;
}

function StorageCaption({ countText }: { countText: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <Icon icon={SmartphoneIcon} size={14} color="text-muted" />
      <AppText variant="caption" className="flex-1">{`${countText} · Saved on this phone`}</AppText>
    </View>
  );
}

function FavoriteList({ tab }: { tab: FavoritesTab }): ReactElement {
  const { favorites, filterKey } = tab;
  const prefetchProps = useFavoritePrefetch();
  return (
    <DataList
      scrollResetKey={filterKey}
      items={favorites}
      getKey={getFavoriteKey}
      renderItem={renderFavoriteRow}
      {...prefetchProps}
      header={
        favorites.length > 0 && (
          <StorageCaption countText={formatCount(favorites.length, 'favorite')} />
        )
      }
      emptyState={<FavoritesEmptyState tab={tab} />}
    />
  );
}

function BundleGrid({ tab }: { tab: FavoritesTab }): ReactElement {
  const { bundles } = tab;
  const [isCreating, setIsCreating] = useState(false);
  const startCreating = (): void => setIsCreating(true);
  const regularColumnCount = useContentWidth() >= MIN_THREE_COLUMN_WIDTH ? 3 : 2;
  const columnCount = useHasLargeText() ? regularColumnCount - 1 : regularColumnCount;
  return (
    <>
      <DataList
        items={bundles}
        getKey={getBundleId}
        renderItem={renderBundleCard}
        numColumns={columnCount}
        bottomClearance={FLOATING_BUTTON_CLEARANCE}
        header={
          bundles.length > 0 && <StorageCaption countText={formatCount(bundles.length, 'bundle')} />
        }
        emptyState={<FavoritesEmptyState tab={tab} onCreateBundle={startCreating} />}
      />
      {bundles.length > 0 && <FloatingActionButton label="New bundle" onPress={startCreating} />}
      {isCreating && (
        <BundleNameDialog onCreated={tab.clearFilters} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}

export function FavoritesScreen(): ReactElement {
  const tab = useFavoritesTab();
  return (
    <Screen header={<FavoritesHeader tab={tab} />}>
      {tab.segment === 'bundles' ? <BundleGrid tab={tab} /> : <FavoriteList tab={tab} />}
    </Screen>
  );
}
