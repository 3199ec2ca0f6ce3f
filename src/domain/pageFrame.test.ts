import { clampFrame, getInitialFrame, revealOffset, toViewportY, zoomFrame } from './pageFrame';

const VIEWPORT = { width: 400, height: 600 };
const FRAME = { x: -200, y: -100, side: 800 };

test('the initial frame is centered at the top', () => {
  const actual = getInitialFrame({ width: 340, height: 600 });

  expect(actual).toEqual({ x: expect.closeTo(-50), y: 0, side: expect.closeTo(440) });
});

test.each([
  [
    { x: 50, y: 50, side: 800 },
    { x: 0, y: 0, side: 800 },
  ],
  [
    { x: -900, y: -900, side: 800 },
    { x: -400, y: -200, side: 800 },
  ],
  [
    { x: -50, y: -50, side: 300 },
    { x: 50, y: 0, side: 300 },
  ],
])('clampFrame moves %j to %j', (frame, expected) => {
  expect(clampFrame(frame, VIEWPORT)).toEqual(expected);
});

test('a zoom keeps the row under the fingers stationary', () => {
  const focus = { x: 200, y: toViewportY(FRAME, 0.5) };

  const actual = zoomFrame(FRAME, focus, 2, VIEWPORT);

  expect(toViewportY(actual, 0.5)).toBe(focus.y);
});

test.each([
  [0.01, 400],
  [100, 2000],
])('a zoom by %d stops at a side of %d', (factor, expected) => {
  expect(zoomFrame(FRAME, { x: 0, y: 0 }, factor, VIEWPORT).side).toBe(expected);
});

test.each([
  ['leaves a visible row in place', 0.5, 300],
  ['scrolls up to a row above the viewport', 0.1, 40],
  ['scrolls down to a row below the viewport', 0.9, 560],
])('revealOffset %s', (_title, offset, expected) => {
  expect(toViewportY(revealOffset(FRAME, offset, VIEWPORT), offset)).toBe(expected);
});
