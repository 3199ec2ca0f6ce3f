import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Photo } from './Photo';
import type { PagedPhoto } from './PhotoPager';

export const STEP_ZOOM_SCALE = 2.5;
const MAX_ZOOM_SCALE = 5;

interface ZoomablePhotoProps {
  photo: PagedPhoto;
  label: string;
  width: number;
  height: number;
  /** The scale at rest; a gesture reports its result through `onZoomScaleChange`. */
  zoomScale: number;
  onZoomScaleChange: (zoomScale: number) => void;
}

/** Limits `offset` so that content of `length` at `scale` still covers the viewport. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

export function ZoomablePhoto({
  photo,
  label,
  width,
  height,
  zoomScale,
  onZoomScaleChange,
}: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    scale.set(withTiming(zoomScale));
    offsetX.set(withTiming(clampOffset(offsetX.get(), width, zoomScale)));
    offsetY.set(withTiming(clampOffset(offsetY.get(), height, zoomScale)));
  }, [zoomScale, width, height, scale, offsetX, offsetY]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_ZOOM_SCALE);
      const ratio = nextScale / scale.get();
      // Keeps the point between the fingers stationary.
      const nextX = offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio);
      const nextY = offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio);
      offsetX.set(clampOffset(nextX, width, nextScale));
      offsetY.set(clampOffset(nextY, height, nextScale));
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(onZoomScaleChange, scale.get()));

  const pan = Gesture.Pan()
    .enabled(zoomScale > 1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      if (zoomScale === 1) {
        offsetX.set((width / 2 - x) * (STEP_ZOOM_SCALE - 1));
        offsetY.set((height / 2 - y) * (STEP_ZOOM_SCALE - 1));
      }
      scheduleOnRN(onZoomScaleChange, zoomScale === 1 ? STEP_ZOOM_SCALE : 1);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={zoomStyle}>
          <Photo
            uri={photo.url}
            previewUri={photo.thumbUrl}
            label={label}
            contentFit="contain"
            className="rounded-none bg-media"
            style={{ width, height }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
