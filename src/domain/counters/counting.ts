import { MAX_ROW, type Count, type Counter, type RowChange } from './model';

export const MAX_UNDO_STEPS = 50;

/** Returns `now`, or a later time if the device clock has moved back since the last update. */
function getNextUpdateTime(counter: Counter, now: number): number {
  return Math.max(now, counter.countUpdatedAt + 1);
}

/** Replaces the count and records the previous one for undo. */
export function pushCount(counter: Counter, count: Count, now: number): Counter {
  return {
    ...counter,
    count,
    countUpdatedAt: getNextUpdateTime(counter, now),
    history: [...counter.history, counter.count].slice(-MAX_UNDO_STEPS),
  };
}

/** Returns `counter` itself if `row` is the current row or outside 0 to MAX_ROW. */
function changeRow(counter: Counter, row: number, kind: RowChange['kind'], now: number): Counter {
  if (row === counter.count.row || row < 0 || row > MAX_ROW) return counter;
  return pushCount(counter, { ...counter.count, row, lastChange: { kind, timestamp: now } }, now);
}

export function incrementRow(counter: Counter, now: number): Counter {
  return changeRow(counter, counter.count.row + 1, 'increment', now);
}

export function decrementRow(counter: Counter, now: number): Counter {
  return changeRow(counter, counter.count.row - 1, 'decrement', now);
}

export function setRow(counter: Counter, row: number, now: number): Counter {
  return changeRow(counter, row, 'set', now);
}

/** Returns to row 0 and clears the manual corrections of the repeats. */
export function resetCount(counter: Counter, now: number): Counter {
  const lastChange: RowChange = { kind: 'reset', timestamp: now };
  return pushCount(counter, { row: 0, repeatOffsets: {}, lastChange }, now);
}

/** Returns `counter` itself if its history is empty. */
export function undoChange(counter: Counter, now: number): Counter {
  const previousCount = counter.history.at(-1);
  if (!previousCount) return counter;
  return {
    ...counter,
    count: previousCount,
    countUpdatedAt: getNextUpdateTime(counter, now),
    history: counter.history.slice(0, -1),
  };
}

/** Returns 0–100; 0 without a target. */
export function getProgressPercent({ count, targetRow }: Counter): number {
  return targetRow === null ? 0 : Math.min(100, (100 * count.row) / targetRow);
}
