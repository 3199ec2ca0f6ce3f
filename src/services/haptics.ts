export type HapticEffect = 'selection' | 'light' | 'medium' | 'success' | 'warning' | 'error';

export interface Haptics {
  /** Returns at once and never throws. */
  play(effect: HapticEffect): void;
}
