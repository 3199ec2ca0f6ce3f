import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getLoadStatus, isPagedQuery, type QueryState } from '@/api/queryState';
import type { SkeletonShape } from '@/components/common/Skeleton';
import { removeDuplicates } from '@/domain/collections';
import { useDrawDistance } from '@/hooks/common/useDrawDistance';
import { useListScrollReset } from '@/hooks/common/useListScrollReset';
import { useNextPage } from '@/hooks/common/useNextPage';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { CARD_GAP, PAGE_MARGIN } from '@/styles/layout';

import { ListCell } from './ListCell';
import { NextPageFooter } from './NextPageFooter';
import { QueryFallback } from './QueryFallback';

/** Each cell pads itself by half a gap, which spaces rows and grid columns alike. */
const CELL_PADDING = CARD_GAP / 2;
const PREFETCH_DISTANCE_IN_SCREENS = 2;

type ManagedProps =
  'data' | 'renderItem' | 'keyExtractor' | 'onEndReached' | 'onScroll' | 'refreshControl';

interface DataListProps<Item> extends Omit<FlashListProps<Item>, ManagedProps> {
  /** A `useQuery` or `useInfiniteQuery` result. Omit it for a list of local data. */
  query?: QueryState;
  items: readonly Item[] | undefined;
  /** Of the items with one key, only the first is shown. */
  getKey: (item: Item) => string | number;
  renderItem: (item: Item, index: number) => ReactElement | null;
  emptyState: ReactElement;
  skeleton?: SkeletonShape | ReactElement;
  /** Scrolls with the list, inside the page margins, and is shown in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Extra space under the last row, such as FLOATING_BUTTON_CLEARANCE. */
  bottomClearance?: number;
  /** Replaces `query.refetch` for pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** The list returns to its top when this changes, as it should for a new search or order. */
  scrollResetKey?: string;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list or grid with every state: skeleton, empty, error, offline, next page, and refresh. */
export function DataList<Item>({
  query,
  items,
  getKey,
  renderItem,
  emptyState,
  numColumns = 1,
  skeleton,
  header,
  footer,
  bottomClearance = 0,
  onRefresh,
  scrollResetKey,
  onLoad,
  ref,
  ...listProps
}: DataListProps<Item>): ReactElement {
  const rows = useMemo(() => removeDuplicates(items ?? [], getKey), [items, getKey]);
  const nextPage = useNextPage(isPagedQuery(query) ? query : undefined, rows.length);
  const refreshControl = usePullToRefresh(onRefresh ?? query?.refetch);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = bottomClearance + CELL_PADDING + (isAboveTabBar ? 0 : insets.bottom);

  const renderCell: ListRenderItem<Item> = useCallback(
    ({ item, index }) => (
      <View style={{ flexGrow: 1, padding: CELL_PADDING }}>{renderItem(item, index)}</View>
    ),
    [renderItem],
  );

  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle<FlashListRef<Item> | null, FlashListRef<Item> | null>(
    ref,
    () => listRef.current,
  );

  useListScrollReset(listRef, scrollResetKey);

  const handleLoad: typeof onLoad = (loadInfo) => {
    // On its first interaction, FlashList 2.0 measures the previously visible indices, and throws if
    // the data has just shrunk. Recording that interaction now keeps a later scroll from doing it.
    listRef.current?.recordInteraction();
    onLoad?.(loadInfo);
  };

  const status = query ? getLoadStatus(query) : 'ready';
  // Placeholder rows remain while their replacement loads, but not once it has failed.
  const hasRows = rows.length > 0 && (status === 'ready' || status === 'loading');
  const drawDistanceProps = useDrawDistance(hasRows);

  if (!hasRows) {
    const placeholder =
      nextPage.status === 'none' ? emptyState : <NextPageFooter nextPage={nextPage} />;
    return (
      <ScrollView
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
      >
        {header ? <View className="px-4 pt-3">{header}</View> : null}
        {query && status !== 'ready' ? (
          <QueryFallback query={query} skeleton={skeleton ?? (numColumns > 1 ? 'grid' : 'row')} />
        ) : (
          placeholder
        )}
      </ScrollView>
    );
  }

  return (
    <FlashList
      key={numColumns}
      testID="data-list"
      ref={listRef}
      onLoad={handleLoad}
      data={rows}
      numColumns={numColumns}
      {...drawDistanceProps}
      keyExtractor={(item) => String(getKey(item))}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header ? <View style={{ padding: CELL_PADDING }}>{header}</View> : null}
      ListFooterComponent={
        <View style={{ padding: CELL_PADDING }}>
          <NextPageFooter nextPage={nextPage} />
          {footer}
        </View>
      }
      onEndReached={nextPage.requestRows}
      onEndReachedThreshold={PREFETCH_DISTANCE_IN_SCREENS}
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: PAGE_MARGIN - CELL_PADDING,
        paddingTop: CELL_PADDING,
        paddingBottom,
      }}
      // FlashList's default keeps the first visible row in view, hiding rows inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
