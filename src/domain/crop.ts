// Crop geometry. The functions are worklets because gestures call them on the UI thread, so each
// must be defined before its first caller.

import { clamp } from './clamp';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Rectangle = Point & Size;

/** The edges that a drag moves: -1 for left or top, 1 for right or bottom, 0 for neither. */
export type Handle = Point;

/** Maps image pixels to viewport points: `point = pixel * scale + (x, y)`. */
export interface ViewTransform extends Point {
  scale: number;
}

/** The smallest crop edge, as a fraction of the image's short edge. */
const MIN_CROP_FRACTION = 0.1;
/** How far from an edge of the frame a touch grabs it, in points. */
const HANDLE_REACH = 28;

function getMinEdge(image: Size): number {
  'worklet';
  return Math.min(image.width, image.height) * MIN_CROP_FRACTION;
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function moveCrop(crop: Rectangle, offset: Point, image: Size): Rectangle {
  'worklet';
  return {
    ...crop,
    x: clamp(crop.x + offset.x, 0, image.width - crop.width),
    y: clamp(crop.y + offset.y, 0, image.height - crop.height),
  };
}

/** Magnifies by `factor` around the pixel `focus`, keeping the crop's proportions. */
export function zoomCrop(crop: Rectangle, factor: number, focus: Point, image: Size): Rectangle {
  'worklet';
  const ratio = clamp(
    1 / factor,
    getMinEdge(image) / Math.min(crop.width, crop.height),
    Math.min(image.width / crop.width, image.height / crop.height),
  );
  const offset = { x: (focus.x - crop.x) * (1 - ratio), y: (focus.y - crop.y) * (1 - ratio) };
  const resized = { ...crop, width: crop.width * ratio, height: crop.height * ratio };
  return moveCrop(resized, offset, image);
}

function getMaxLength(start: number, length: number, direction: number, limit: number): number {
  'worklet';
  if (direction === 0) return limit;
  return direction > 0 ? limit - start : start + length;
}

/** Drags `handle` by `offset` pixels while the opposite edges stay fixed. */
export function resizeCrop(
  crop: Rectangle,
  handle: Handle,
  offset: Point,
  image: Size,
  isSquare: boolean,
): Rectangle {
  'worklet';
  const growth = { x: offset.x * handle.x, y: offset.y * handle.y };
  const maxWidth = getMaxLength(crop.x, crop.width, handle.x, image.width);
  const maxHeight = getMaxLength(crop.y, crop.height, handle.y, image.height);
  let width = clamp(crop.width + growth.x, getMinEdge(image), maxWidth);
  let height = clamp(crop.height + growth.y, getMinEdge(image), maxHeight);
  if (isSquare) {
    const meanGrowth = (growth.x + growth.y) / (Math.abs(handle.x) + Math.abs(handle.y));
    width = clamp(crop.width + meanGrowth, getMinEdge(image), Math.min(maxWidth, maxHeight));
    height = width;
  }
  const shift = {
    x: ((crop.width - width) * (1 - handle.x)) / 2,
    y: ((crop.height - height) * (1 - handle.y)) / 2,
  };
  return moveCrop({ ...crop, width, height }, shift, image);
}

/** Returns the largest square at the center of `crop`. */
export function squareCrop(crop: Rectangle): Rectangle {
  const edge = Math.min(crop.width, crop.height);
  const center = getCenter(crop);
  return { x: center.x - edge / 2, y: center.y - edge / 2, width: edge, height: edge };
}

/** Returns the same region after `image` has turned 90° clockwise. */
export function rotateCrop(crop: Rectangle, image: Size): Rectangle {
  return {
    x: image.height - crop.y - crop.height,
    y: crop.x,
    width: crop.height,
    height: crop.width,
  };
}

export function rotateSize({ width, height }: Size, quarterTurnCount: number): Size {
  return quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
}

export function projectRectangle(rectangle: Rectangle, view: ViewTransform): Rectangle {
  'worklet';
  return {
    x: rectangle.x * view.scale + view.x,
    y: rectangle.y * view.scale + view.y,
    width: rectangle.width * view.scale,
    height: rectangle.height * view.scale,
  };
}

/** Returns the view that centers `crop` in `area` at the largest size. */
export function fitView(crop: Rectangle, area: Rectangle): ViewTransform {
  'worklet';
  const scale = Math.min(area.width / crop.width, area.height / crop.height);
  const areaCenter = getCenter(area);
  const cropCenter = getCenter(crop);
  return { scale, x: areaCenter.x - cropCenter.x * scale, y: areaCenter.y - cropCenter.y * scale };
}

/** Returns `view`, zoomed out and moved no more than is needed to keep `crop` inside `area`. */
export function containView(view: ViewTransform, crop: Rectangle, area: Rectangle): ViewTransform {
  'worklet';
  const scale = Math.min(view.scale, fitView(crop, area).scale);
  const frame = projectRectangle(crop, view);
  return {
    scale,
    x: clamp(frame.x, area.x, area.x + area.width - crop.width * scale) - crop.x * scale,
    y: clamp(frame.y, area.y, area.y + area.height - crop.height * scale) - crop.y * scale,
  };
}

function findEdge(position: number, start: number, length: number): number {
  'worklet';
  const direction = position < start + length / 2 ? -1 : 1;
  const edgePosition = direction < 0 ? start : start + length;
  return Math.abs(position - edgePosition) <= HANDLE_REACH ? direction : 0;
}

/** Returns the handle of `frame` under `touch`, or null if the touch moves the photo. */
export function findHandle(touch: Point, frame: Rectangle): Handle | null {
  'worklet';
  const center = getCenter(frame);
  const isNearFrame =
    Math.abs(touch.x - center.x) <= frame.width / 2 + HANDLE_REACH &&
    Math.abs(touch.y - center.y) <= frame.height / 2 + HANDLE_REACH;
  const x = findEdge(touch.x, frame.x, frame.width);
  const y = findEdge(touch.y, frame.y, frame.height);
  return isNearFrame && (x !== 0 || y !== 0) ? { x, y } : null;
}
