import { pushCount } from './counting';
import { removeById, upsertById, type Count, type Counter, type Repeat } from './model';

export interface RepeatPosition {
  /** From 1 to the repeat's `rowCount`. */
  row: number;
  /** 1 during the first pass through the repeat. */
  repeatNumber: number;
}

/** Returns the parent row on which the repeat has its first position. */
export function getRepeatStartRow(repeat: Repeat, count: Count): number {
  return repeat.firstRow - Math.min(0, count.repeatOffsets[repeat.id] ?? 0);
}

/** Returns null before the repeat starts. */
export function getRepeatPosition(repeat: Repeat, count: Count): RepeatPosition | null {
  if (count.row < getRepeatStartRow(repeat, count)) return null;
  const rowIndex = count.row - repeat.firstRow + (count.repeatOffsets[repeat.id] ?? 0);
  return {
    row: (rowIndex % repeat.rowCount) + 1,
    repeatNumber: Math.floor(rowIndex / repeat.rowCount) + 1,
  };
}

/** Moves one repeat by `step` rows and leaves the parent's row unchanged. */
export function shiftRepeat(
  counter: Counter,
  repeatId: string,
  step: 1 | -1,
  now: number,
): Counter {
  const { repeatOffsets } = counter.count;
  const offset = (repeatOffsets[repeatId] ?? 0) + step;
  const count = { ...counter.count, repeatOffsets: { ...repeatOffsets, [repeatId]: offset } };
  return pushCount(counter, count, now);
}

function clearRepeatOffset(counter: Counter, repeatId: string): Counter {
  function clearOffset(count: Count): Count {
    const repeatOffsets = { ...count.repeatOffsets };
    delete repeatOffsets[repeatId];
    return { ...count, repeatOffsets };
  }
  return {
    ...counter,
    count: clearOffset(counter.count),
    history: counter.history.map(clearOffset),
  };
}

/** A new `rowCount` or `firstRow` discards the repeat's manual correction; a new name keeps it. */
export function saveRepeat(counter: Counter, repeat: Repeat): Counter {
  const previous = counter.repeats.find(({ id }) => id === repeat.id);
  const hasSameRows =
    previous?.rowCount === repeat.rowCount && previous.firstRow === repeat.firstRow;
  const saved = { ...counter, repeats: upsertById(counter.repeats, repeat) };
  return hasSameRows ? saved : clearRepeatOffset(saved, repeat.id);
}

export function removeRepeat(counter: Counter, repeatId: string): Counter {
  return clearRepeatOffset(
    { ...counter, repeats: removeById(counter.repeats, repeatId) },
    repeatId,
  );
}
