import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import {
  containView,
  findHandle,
  fitView,
  moveCrop,
  resizeCrop,
  zoomCrop,
  type Handle,
  type Point,
  type Rectangle,
} from '@/domain/crop';

import { SETTLE_TIMING, toDisplay, type CropModel } from './useCropEditor';

const DOUBLE_TAP_ZOOM = 2;

interface CropGesture {
  gesture: ComposedGesture;
  isTouching: SharedValue<boolean>;
}

/**
 * Dragging an edge or corner resizes the frame, which is centered and enlarged on release. Dragging
 * elsewhere moves the photo under the frame; a pinch or a double tap zooms it.
 */
export function useCropGesture(model: CropModel): CropGesture {
  const { crop, display, image, area, degrees, isSquare } = model;
  const resize = useSharedValue<{ handle: Handle; startCrop: Rectangle } | null>(null);
  const isTouching = useSharedValue(false);

  const showFitted = (nextCrop: Rectangle, isAnimated: boolean): void => {
    'worklet';
    const nextDisplay = toDisplay(nextCrop, fitView(nextCrop, area), image, degrees);
    crop.set(nextCrop);
    display.set(isAnimated ? withTiming(nextDisplay, SETTLE_TIMING) : nextDisplay);
  };

  const zoomAt = (touch: Point, factor: number): Rectangle => {
    'worklet';
    const view = fitView(crop.get(), area);
    const focus = { x: (touch.x - view.x) / view.scale, y: (touch.y - view.y) / view.scale };
    return zoomCrop(crop.get(), factor, focus, image);
  };

  const pan = Gesture.Pan()
    .minDistance(3)
    .averageTouches(true)
    .onBegin((event) => {
      const handle = findHandle(event, display.get());
      resize.set(handle && { handle, startCrop: crop.get() });
      isTouching.set(true);
    })
    .onChange((event) => {
      const activeResize = resize.get();
      if (!activeResize) {
        const { scale } = fitView(crop.get(), area);
        const offset = { x: -event.changeX / scale, y: -event.changeY / scale };
        showFitted(moveCrop(crop.get(), offset, image), false);
        return;
      }
      const { handle, startCrop } = activeResize;
      const view = fitView(startCrop, area);
      const offset = { x: event.translationX / view.scale, y: event.translationY / view.scale };
      const nextCrop = resizeCrop(startCrop, handle, offset, image, isSquare);
      crop.set(nextCrop);
      display.set(toDisplay(nextCrop, containView(view, nextCrop, area), image, degrees));
    })
    .onFinalize(() => {
      if (resize.get()) showFitted(crop.get(), true);
      isTouching.set(false);
    });

  const pinch = Gesture.Pinch()
    .onStart(() => resize.set(null))
    .onChange(({ focalX, focalY, scaleChange }) => {
      showFitted(zoomAt({ x: focalX, y: focalY }, scaleChange), false);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onEnd((event) => {
      const isZoomed = zoomAt(event, 0).width > crop.get().width + 1;
      showFitted(zoomAt(event, isZoomed ? 0 : DOUBLE_TAP_ZOOM), true);
    });

  return { gesture: Gesture.Simultaneous(pan, pinch, doubleTap), isTouching };
}
