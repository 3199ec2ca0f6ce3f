import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { Size } from '@/domain/crop';
import {
  clampFrame,
  getInitialFrame,
  getInitialSide,
  revealOffset,
  zoomFrame,
  type PageFrame,
} from '@/domain/pageFrame';

const DOUBLE_TAP_ZOOM = 2;

interface PageFrameModel {
  frame: SharedValue<PageFrame>;
  gesture: ComposedGesture;
}

/** Pans and zooms the page, and scrolls the guide into view whenever `guideOffset` changes. */
export function usePageFrame(viewport: Size, guideOffset: number): PageFrameModel {
  const frame = useSharedValue(revealOffset(getInitialFrame(viewport), guideOffset, viewport));

  const { width, height } = viewport;
  useEffect(() => {
    frame.set(revealOffset(frame.get(), guideOffset, { width, height }));
  }, [frame, guideOffset, width, height]);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, side } = frame.get();
      frame.set(clampFrame({ x: x + changeX, y: y + changeY, side }, viewport));
    });

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    frame.set(zoomFrame(frame.get(), { x: focalX, y: focalY }, scaleChange, viewport));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onEnd(({ x, y }) => {
      const current = frame.get();
      const isZoomed = current.side > getInitialSide(viewport) + 1;
      const target = isZoomed
        ? revealOffset(getInitialFrame(viewport), guideOffset, viewport)
        : zoomFrame(current, { x, y }, DOUBLE_TAP_ZOOM, viewport);
      frame.set(withTiming({ ...target }));
    });

  return { frame, gesture: Gesture.Simultaneous(pan, pinch, doubleTap) };
}
