import { StatusBar } from 'expo-status-bar';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import XIcon from 'lucide-react-native/icons/x';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/styles/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { type PagedPhoto, PhotoPager } from './PhotoPager';
import { STEP_ZOOM_SCALE, ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: readonly PagedPhoto[];
  initialIndex?: number;
  onIndexChange?: (index: number) => void;
  /** Returns more buttons for the photo at `index`. */
  renderActions?: (index: number) => ReactNode;
  onClose: () => void;
}

/** A full-screen viewer. Buttons duplicate the swipe, pinch and double-tap gestures. */
export function PhotoViewer({
  photos,
  initialIndex = 0,
  onIndexChange,
  renderActions,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const pagerRef = useRef<FlatList<PagedPhoto>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [zoomScale, setZoomScale] = useState(1);
  const isZoomed = zoomScale > 1;

  function changeIndex(index: number): void {
    setCurrentIndex(index);
    onIndexChange?.(index);
  }

  function showPhoto(index: number): void {
    setZoomScale(1);
    changeIndex(index);
    pagerRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <View className="flex-1 bg-media">
      <StatusBar style="light" />
      <PhotoPager
        // A rotation changes the width, and the old scroll offset would fall between two photos.
        key={width}
        ref={pagerRef}
        photos={photos}
        pageWidth={width}
        initialIndex={Math.min(currentIndex, photos.length - 1)}
        scrollEnabled={!isZoomed}
        onIndexChange={changeIndex}
        renderPage={(photo, index) => (
          <ZoomablePhoto
            photo={photo}
            label={`Photo ${index + 1} of ${photos.length}`}
            width={width}
            height={height}
            zoomScale={index === currentIndex ? zoomScale : 1}
            onZoomScaleChange={setZoomScale}
          />
        )}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 flex-row gap-2"
        style={{ top: top + 8 }}
      >
        <IconButton
          icon={XIcon}
          label="Close"
          variant="media"
          className="mr-auto"
          onPress={onClose}
        />
        {renderActions?.(currentIndex)}
        <IconButton
          icon={isZoomed ? ZoomOutIcon : ZoomInIcon}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          variant="media"
          onPress={() => setZoomScale(isZoomed ? 1 : STEP_ZOOM_SCALE)}
        />
      </View>
      {photos.length > 1 && (
        <View
          className="absolute flex-row items-center gap-3 self-center rounded-full bg-scrim"
          style={{ bottom: bottom + PAGE_MARGIN }}
        >
          <IconButton
            icon={ChevronLeftIcon}
            label="Previous photo"
            color="on-media"
            disabled={currentIndex === 0}
            onPress={() => showPhoto(currentIndex - 1)}
          />
          <AppText
            variant="bodyStrong"
            color="on-media"
            aria-live="polite"
          >{`${currentIndex + 1} / ${photos.length}`}</AppText>
          <IconButton
            icon={ChevronRightIcon}
            label="Next photo"
            color="on-media"
            disabled={currentIndex === photos.length - 1}
            onPress={() => showPhoto(currentIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}
