import type { ReactElement, Ref } from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

export interface PagedPhoto {
  url: string;
  thumbUrl?: string | null;
}

interface PhotoPagerProps {
  photos: readonly PagedPhoto[];
  pageWidth: number;
  initialIndex?: number;
  scrollEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderPage: (photo: PagedPhoto, index: number) => ReactElement;
  ref?: Ref<FlatList<PagedPhoto>>;
}

/** Horizontal paging that mounts only the visible photo and its neighbors. */
export function PhotoPager({
  photos,
  pageWidth,
  initialIndex,
  scrollEnabled,
  onIndexChange,
  renderPage,
  ref,
}: PhotoPagerProps): ReactElement {
  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(event.nativeEvent.contentOffset.x / pageWidth);
    onIndexChange(Math.min(photos.length - 1, Math.max(0, index)));
  }

  return (
    <FlatList
      ref={ref}
      data={photos}
      horizontal
      pagingEnabled
      scrollEnabled={scrollEnabled}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({ length: pageWidth, offset: pageWidth * index, index })}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => renderPage(item, index)}
      onScroll={handleScroll}
      scrollEventThrottle={32}
    />
  );
}
