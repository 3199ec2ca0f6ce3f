import fc from 'fast-check';

import {
  containView,
  findHandle,
  fitView,
  moveCrop,
  projectRectangle,
  resizeCrop,
  rotateCrop,
  rotateSize,
  squareCrop,
  zoomCrop,
} from './crop';

const IMAGE = { width: 4000, height: 3000 };
const FULL_CROP = { x: 0, y: 0, ...IMAGE };
const AREA = { x: 28, y: 28, width: 334, height: 560 };
const PROPERTY_OPTIONS = { seed: 4 };
const TOLERANCE = 1e-6;

const points = fc.record({
  x: fc.integer({ min: -9000, max: 9000 }),
  y: fc.integer({ min: -9000, max: 9000 }),
});
const directions = fc.constantFrom(-1, 0, 1);
const handles = fc.record({ x: directions, y: directions }).filter(({ x, y }) => x || y);
const gestureSequences = fc.array(
  fc.record({ kind: fc.constantFrom('move', 'zoom', 'resize'), point: points, handle: handles }),
);

function applyGestures(gestures, isSquare) {
  return gestures.reduce(
    (crop, { kind, point, handle }) => {
      if (kind === 'move') return moveCrop(crop, point, IMAGE);
      if (kind === 'zoom') return zoomCrop(crop, Math.abs(point.x) / 2000, point, IMAGE);
      return resizeCrop(crop, handle, point, IMAGE, isSquare);
    },
    isSquare ? squareCrop(FULL_CROP) : FULL_CROP,
  );
}

function expectInside(inner, outer) {
  expect(inner.x).toBeGreaterThan(outer.x - TOLERANCE);
  expect(inner.y).toBeGreaterThan(outer.y - TOLERANCE);
  expect(inner.x + inner.width).toBeLessThan(outer.x + outer.width + TOLERANCE);
  expect(inner.y + inner.height).toBeLessThan(outer.y + outer.height + TOLERANCE);
}

it('keeps the crop inside the image and at its minimum size after any gestures', () => {
  const property = fc.property(gestureSequences, fc.boolean(), (gestures, isSquare) => {
    const actual = applyGestures(gestures, isSquare);

    expectInside(actual, FULL_CROP);
    expect(Math.min(actual.width, actual.height)).toBeGreaterThan(300 - TOLERANCE);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps a square crop square after any gestures', () => {
  const property = fc.property(gestureSequences, (gestures) => {
    const actual = applyGestures(gestures, true);

    expect(actual.width).toBeCloseTo(actual.height);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps the frame on screen while a handle is dragged', () => {
  const property = fc.property(gestureSequences, handles, points, (gestures, handle, offset) => {
    const start = applyGestures(gestures, false);
    const resized = resizeCrop(start, handle, offset, IMAGE, false);

    expectInside(projectRectangle(resized, containView(fitView(start, AREA), resized, AREA)), AREA);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('leaves the opposite corner in position during a resize', () => {
  const actual = resizeCrop(FULL_CROP, { x: -1, y: -1 }, { x: 500, y: 200 }, IMAGE, false);

  expect(actual).toEqual({ x: 500, y: 200, width: 3500, height: 2800 });
});

it('keeps the pixel under the fingers in position during a zoom', () => {
  const actual = zoomCrop(FULL_CROP, 2, { x: 1000, y: 3000 }, IMAGE);

  expect(actual).toEqual({ x: 500, y: 1500, width: 2000, height: 1500 });
});

it('moves the top left region to the top right with a clockwise turn', () => {
  const actual = rotateCrop({ x: 0, y: 0, width: 400, height: 100 }, IMAGE);

  expect(actual).toEqual({ x: 2900, y: 0, width: 100, height: 400 });
});

it('returns to the same region after four turns', () => {
  const expected = { x: 10, y: 20, width: 400, height: 100 };

  const actual = [0, 1, 2, 3].reduce(
    (crop, turn) => rotateCrop(crop, rotateSize(IMAGE, turn)),
    expected,
  );

  expect(actual).toEqual(expected);
});

it.each([
  ['a corner from outside', { x: 85, y: 90 }, { x: -1, y: -1 }],
  ['an edge', { x: 290, y: 200 }, { x: 1, y: 0 }],
  ['nothing in the middle', { x: 200, y: 200 }, null],
  ['nothing on the extension of an edge', { x: 100, y: 400 }, null],
])('grabs %s', (_title, touch, expected) => {
  expect(findHandle(touch, { x: 100, y: 100, width: 200, height: 200 })).toEqual(expected);
});
