import { useEffect, useEffectEvent, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import {
  fitView,
  getCenter,
  moveCrop,
  projectRectangle,
  rotateCrop,
  rotateSize,
  squareCrop,
  zoomCrop,
  type Point,
  type Rectangle,
  type Size,
  type ViewTransform,
} from '@/domain/crop';
import { useServices } from '@/services';

import type { CropResult } from './useAddPhoto';

const ROTATIONS = [0, 90, 180, 270] as const;
const ZOOM_STEP = 1.25;
/** The distance of one press of an arrow button, as a fraction of the crop. */
const MOVE_STEP = 0.1;
export const SETTLE_TIMING = { duration: 240 };

/** What is drawn, in viewport points. `x`, `y`, `width` and `height` are the frame's. */
export type CropDisplay = Record<
  keyof Rectangle | 'imageCenterX' | 'imageCenterY' | 'imageScale' | 'degrees',
  number
>;

export interface CropModel {
  /** In pixels of the rotated image. */
  crop: SharedValue<Rectangle>;
  display: SharedValue<CropDisplay>;
  /** The size after rotation. */
  image: Size;
  /** The part of the viewport that the frame may fill. */
  area: Rectangle;
  degrees: number;
  isSquare: boolean;
}

export interface CropEditor {
  model: CropModel;
  setIsSquare: (isSquare: boolean) => void;
  rotate: () => void;
  zoom: (direction: 1 | -1) => void;
  move: (direction: Point) => void;
  reset: () => void;
  getResult: () => CropResult;
}

export function toDisplay(
  crop: Rectangle,
  view: ViewTransform,
  image: Size,
  degrees: number,
): CropDisplay {
  'worklet';
  const imageCenter = getCenter(projectRectangle({ x: 0, y: 0, ...image }, view));
  return {
    ...projectRectangle(crop, view),
    imageCenterX: imageCenter.x,
    imageCenterY: imageCenter.y,
    imageScale: view.scale,
    degrees,
  };
}

/** The crop, and the actions of the buttons. `useCropGesture` changes the same model by touch. */
export function useCropEditor(source: Size, area: Rectangle): CropEditor {
  const { haptics } = useServices();
  const [turnCount, setTurnCount] = useState(0);
  const [isSquare, setIsSquare] = useState(false);
  const image = rotateSize(source, turnCount);
  const fullCrop = { x: 0, y: 0, ...rotateSize(source, 0) };
  const crop = useSharedValue(fullCrop);

  function getFittedDisplay(nextCrop: Rectangle, nextTurnCount: number): CropDisplay {
    const rotatedImage = rotateSize(source, nextTurnCount);
    return toDisplay(nextCrop, fitView(nextCrop, area), rotatedImage, nextTurnCount * 90);
  }

  const display = useSharedValue(getFittedDisplay(fullCrop, 0));

  const refitDisplay = useEffectEvent(() => display.set(getFittedDisplay(crop.get(), turnCount)));
  useEffect(() => refitDisplay(), [area.width, area.height]);

  function applyCrop(nextCrop: Rectangle, nextTurnCount = turnCount): void {
    haptics.play('selection');
    setTurnCount(nextTurnCount);
    crop.set(nextCrop);
    display.set(withTiming(getFittedDisplay(nextCrop, nextTurnCount), SETTLE_TIMING));
  }

  return {
    model: { crop, display, image, area, degrees: turnCount * 90, isSquare },
    setIsSquare: (value) => {
      setIsSquare(value);
      applyCrop(value ? squareCrop(crop.get()) : crop.get());
    },
    rotate: () => applyCrop(rotateCrop(crop.get(), image), turnCount + 1),
    zoom: (direction) =>
      applyCrop(zoomCrop(crop.get(), ZOOM_STEP ** direction, getCenter(crop.get()), image)),
    move: ({ x, y }) => {
      const { width, height } = crop.get();
      const offset = { x: x * width * MOVE_STEP, y: y * height * MOVE_STEP };
      applyCrop(moveCrop(crop.get(), offset, image));
    },
    reset: () => {
      setIsSquare(false);
      // The nearest upright turn count keeps the photo from spinning back through every turn.
      applyCrop(fullCrop, Math.round(turnCount / ROTATIONS.length) * ROTATIONS.length);
    },
    getResult: () => ({
      rotationDegrees: ROTATIONS[turnCount % ROTATIONS.length] ?? 0,
      crop: crop.get(),
    }),
  };
}
