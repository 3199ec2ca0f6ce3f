import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  decrementRow,
  incrementRow,
  resetCount,
  setRow,
  undoChange,
} from '@/domain/counters/counting';
import { formatAnnouncement } from '@/domain/counters/labels';
import type { Counter } from '@/domain/counters/model';
import { listDueOccurrences } from '@/domain/counters/reminders';
import { shiftRepeat } from '@/domain/counters/repeats';
import { useServices } from '@/services';
import type { HapticEffect } from '@/services/haptics';
import { useCounterPreferencesStore } from '@/storage/counterPreferencesStore';
import { updateActiveCounter } from '@/storage/counterStore';

type Change = (counter: Counter, now: number) => Counter;

export interface CounterActions {
  increment: () => void;
  decrement: () => void;
  /** For the adjustable control, whose new value the screen reader speaks by itself. */
  adjust: (actionName: 'increment' | 'decrement') => void;
  setRow: (row: number) => void;
  reset: () => void;
  undo: () => void;
  shiftRepeat: (repeatId: string, step: 1 | -1) => void;
}

/** A null `counter` is a refused change, such as a decrement at row 0. */
function selectHapticEffect(counter: Counter | null, defaultEffect: HapticEffect): HapticEffect {
  if (!counter) return 'error';
  if (listDueOccurrences(counter).length > 0) return 'warning';
  return counter.count.row === counter.targetRow ? 'success' : defaultEffect;
}

/** Changes to the project's active counter, each with haptic and spoken feedback. */
export function useCounterActions(projectId: number): CounterActions {
  const { haptics } = useServices();

  return useMemo(() => {
    function applyChange(change: Change, effect: HapticEffect): Counter | null {
      const counter = updateActiveCounter(projectId, (current) => change(current, Date.now()));
      const { hasHaptics } = useCounterPreferencesStore.getState();
      if (hasHaptics) haptics.play(selectHapticEffect(counter, effect));
      return counter;
    }

    function applyAndAnnounce(change: Change, effect: HapticEffect = 'light'): void {
      const counter = applyChange(change, effect);
      if (counter) AccessibilityInfo.announceForAccessibility(formatAnnouncement(counter));
    }

    return {
      increment: () => applyAndAnnounce(incrementRow, 'medium'),
      decrement: () => applyAndAnnounce(decrementRow),
      adjust: (actionName) => {
        applyChange(actionName === 'increment' ? incrementRow : decrementRow, 'light');
      },
      setRow: (row) => applyAndAnnounce((counter, now) => setRow(counter, row, now)),
      reset: () => applyAndAnnounce(resetCount),
      undo: () => applyAndAnnounce(undoChange),
      shiftRepeat: (repeatId, step) =>
        applyAndAnnounce((counter, now) => shiftRepeat(counter, repeatId, step, now)),
    };
  }, [haptics, projectId]);
}
