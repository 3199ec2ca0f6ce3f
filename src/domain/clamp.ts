/** A worklet, so that gestures can call it on the UI thread. */
export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}
