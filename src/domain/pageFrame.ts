// Geometry of the square frame that holds one PDF page while the row guide is shown. The functions
// are worklets because gestures call them on the UI thread, so each precedes its first caller.

import { clamp } from './clamp';
import type { Point, Size } from './crop';

/** The top left corner and the side length of the frame, in viewport points. */
export interface PageFrame extends Point {
  side: number;
}

/** At this ratio of frame side to viewport width, a portrait Letter page fills the width. */
const INITIAL_ZOOM = 11 / 8.5;
const MAX_ZOOM = 5;
/** The distance that `revealOffset` keeps to the top and bottom of the viewport. */
const REVEAL_MARGIN = 40;

export function getInitialSide(viewport: Size): number {
  'worklet';
  return viewport.width * INITIAL_ZOOM;
}

/** A frame that is smaller than `viewport` is centered at its top; a larger one covers it. */
export function clampFrame({ x, y, side }: PageFrame, viewport: Size): PageFrame {
  'worklet';
  const freeWidth = viewport.width - side;
  return {
    x: freeWidth > 0 ? freeWidth / 2 : clamp(x, freeWidth, 0),
    y: clamp(y, Math.min(viewport.height - side, 0), 0),
    side,
  };
}

export function getInitialFrame(viewport: Size): PageFrame {
  'worklet';
  const side = getInitialSide(viewport);
  return { x: (viewport.width - side) / 2, y: 0, side };
}

/** Multiplies the side by `factor` and keeps the point under `focus` stationary. */
export function zoomFrame(
  frame: PageFrame,
  focus: Point,
  factor: number,
  viewport: Size,
): PageFrame {
  'worklet';
  const minSide = Math.min(viewport.width, viewport.height);
  const side = clamp(frame.side * factor, minSide, viewport.width * MAX_ZOOM);
  const ratio = side / frame.side;
  const x = focus.x - (focus.x - frame.x) * ratio;
  const y = focus.y - (focus.y - frame.y) * ratio;
  return clampFrame({ x, y, side }, viewport);
}

/** Converts `offset`, a fraction of the frame's side, to a distance from the viewport's top. */
export function toViewportY(frame: PageFrame, offset: number): number {
  'worklet';
  return frame.y + offset * frame.side;
}

/** Scrolls the least distance that brings `offset` into view. */
export function revealOffset(frame: PageFrame, offset: number, viewport: Size): PageFrame {
  'worklet';
  const currentY = toViewportY(frame, offset);
  const targetY = clamp(currentY, REVEAL_MARGIN, viewport.height - REVEAL_MARGIN);
  return clampFrame({ ...frame, y: frame.y + targetY - currentY }, viewport);
}
