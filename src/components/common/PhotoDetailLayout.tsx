import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useContentWidth } from '@/styles/layout';
import { useThemeColors } from '@/styles/theme';

import { IconButton } from './IconButton';
import { PhotoCarousel } from './PhotoCarousel';
import type { PagedPhoto } from './PhotoPager';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

const HEADER_HEIGHT = 56;
const PHOTO_ASPECT_RATIO = 0.93;
const MAX_PHOTO_SHARE_OF_WINDOW = 0.52;

interface PhotoDetailLayoutProps extends Pick<ScrollViewProps, 'refreshControl'> {
  title: string;
  photos: readonly PagedPhoto[];
  onPhotoPress: (index: number) => void;
  /** Returns the header's icon buttons in the `IconButton` variant that suits their backdrop. */
  renderActions?: (variant: 'round' | 'plain') => ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen led by photos, whose floating buttons become a titled header once the photos scroll away. */
export function PhotoDetailLayout({
  title,
  photos,
  onPhotoPress,
  renderActions,
  banner,
  footer,
  refreshControl,
  children,
}: PhotoDetailLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const photoWidth = useContentWidth();
  const [isScrolledPastPhotos, setIsScrolledPastPhotos] = useState(false);
  const photoHeight = Math.round(
    Math.min(photoWidth / PHOTO_ASPECT_RATIO, windowHeight * MAX_PHOTO_SHARE_OF_WINDOW),
  );
  const hasPhotos = photos.length > 0;
  const titledHeader = <StackHeader title={title} actions={renderActions?.('plain')} />;

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsScrolledPastPhotos(event.nativeEvent.contentOffset.y > photoHeight - top - HEADER_HEIGHT);
  }

  const floatingHeader = (
    <>
      <StatusBarScrim height={top * 1.5} />
      <View
        pointerEvents="box-none"
        className="w-full max-w-content flex-row gap-2 self-center px-4"
        style={{ marginTop: top + 8 }}
      >
        <IconButton
          icon={ChevronLeftIcon}
          label="Back"
          variant="round"
          className="mr-auto"
          onPress={() => navigation.goBack()}
        />
        {renderActions?.('round')}
      </View>
    </>
  );

  const overlayHeader = (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10">
      {isScrolledPastPhotos ? titledHeader : floatingHeader}
    </View>
  );

  return (
    <Screen header={hasPhotos ? overlayHeader : titledHeader} footer={footer}>
      <ScrollView onScroll={handleScroll} scrollEventThrottle={32} refreshControl={refreshControl}>
        {hasPhotos && (
          <PhotoCarousel
            photos={photos}
            label={title}
            width={photoWidth}
            height={photoHeight}
            onPhotoPress={onPhotoPress}
          />
        )}
        {banner}
        <View className="gap-3 p-4" style={{ marginBottom: footer ? 0 : bottom }}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

/** Keeps the status bar legible over a photo of any brightness. */
function StatusBarScrim({ height }: { height: number }): ReactElement {
  const { surface } = useThemeColors();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={surface} stopOpacity={0.75} />
            <Stop offset={1} stopColor={surface} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}
