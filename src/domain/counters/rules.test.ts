import fc from 'fast-check';

import {
  decrementRow,
  incrementRow,
  MAX_UNDO_STEPS,
  resetCount,
  setRow,
  undoChange,
} from './counting';
import { mergeCounterStates } from './merge';
import { counterStateSchema, DEFAULT_COUNTER, getActiveCounter, MAX_ROW } from './model';
import { findUpcomingOccurrence, listDueOccurrences, listRows } from './reminders';
import { getRepeatPosition, removeRepeat, saveRepeat, shiftRepeat } from './repeats';

fc.configureGlobal({ seed: 7, numRuns: 300 });

const NOW = 1_800_000_000_000;
const STRIPES = { id: 'stripes', name: 'Stripes', rowCount: 6, firstRow: 1 };
const DECREASE = {
  id: 'decrease',
  text: 'Decrease',
  firstRow: 10,
  interval: 4,
  occurrenceCount: 8,
};

function createCounter(row, fields = {}) {
  return {
    ...DEFAULT_COUNTER,
    id: 'leg',
    count: { ...DEFAULT_COUNTER.count, row },
    repeats: [STRIPES],
    ...fields,
  };
}

function createState(...counters) {
  return { projects: { 1: { activeCounterId: counters[0].id, counters } } };
}

function applyChanges(counter, changes) {
  return changes.reduce((current, change, index) => change(current, NOW + index), counter);
}

function mergeCounters(current, restored) {
  return getActiveCounter(
    mergeCounterStates(createState(current), createState(restored)).projects[1],
  );
}

const anyRow = fc.integer({ min: 0, max: 300 });
const anyRepeat = fc.record({
  id: fc.constant(STRIPES.id),
  rowCount: fc.integer({ min: 2, max: 40 }),
  firstRow: fc.integer({ min: 1, max: 50 }),
});
const anyReminder = fc.record({
  firstRow: fc.integer({ min: 1, max: 60 }),
  interval: fc.integer({ min: 1, max: 12 }),
  occurrenceCount: fc.option(fc.integer({ min: 1, max: 20 })),
});
const anyChange = fc.oneof(
  fc.constantFrom(incrementRow, decrementRow, resetCount),
  anyRow.map((row) => (counter, now) => setRow(counter, row, now)),
  fc
    .constantFrom(1, -1)
    .map((step) => (counter, now) => shiftRepeat(counter, STRIPES.id, step, now)),
);
const anyChanges = fc.array(anyChange, { maxLength: MAX_UNDO_STEPS, size: 'max' });
const anyCounter = anyChanges.map((changes) => applyChanges(createCounter(0), changes));

describe('counting', () => {
  test('a decrement at row 0 changes nothing', () => {
    const expected = createCounter(0);
    expect(decrementRow(expected, NOW)).toBe(expected);
  });

  test('an increment at MAX_ROW changes nothing', () => {
    const expected = createCounter(MAX_ROW);
    expect(incrementRow(expected, NOW)).toBe(expected);
  });

  test('any sequence of changes leaves a state that the store accepts', () => {
    fc.assert(
      fc.property(anyCounter, (counter) => {
        const expected = createState(counter);
        expect(counterStateSchema.parse(expected)).toEqual(expected);
      }),
    );
  });
});

describe('undo', () => {
  test('restores every earlier count in reverse order', () => {
    fc.assert(
      fc.property(anyRow, anyChanges, (row, changes) => {
        let counter = createCounter(row);
        const expected = [];
        changes.forEach((change, index) => {
          const changed = change(counter, NOW + index);
          if (changed !== counter) expected.unshift(counter.count);
          counter = changed;
        });

        const actual = [];
        while (counter.history.length > 0) {
          counter = undoChange(counter, NOW);
          actual.push(counter.count);
        }
        expect(actual).toEqual(expected);
      }),
    );
  });

  test('keeps the most recent MAX_UNDO_STEPS counts', () => {
    const counted = applyChanges(createCounter(0), Array(100).fill(incrementRow));
    const actual = applyChanges(counted, Array(100).fill(undoChange)).count.row;
    expect(actual).toBe(100 - MAX_UNDO_STEPS);
  });
});

describe('linked repeats', () => {
  test.each([
    [0, null],
    [42, { row: 6, repeatNumber: 7 }],
    [43, { row: 1, repeatNumber: 8 }],
  ])('row %i of a 6-row repeat is %j', (row, expected) => {
    expect(getRepeatPosition(STRIPES, createCounter(row).count)).toEqual(expected);
  });

  test('the position equals that of a counter stepped row by row', () => {
    fc.assert(
      fc.property(anyRepeat, anyRow, (repeat, row) => {
        let expected = null;
        for (let workedRow = repeat.firstRow; workedRow <= row; workedRow += 1) {
          if (!expected) expected = { row: 1, repeatNumber: 1 };
          else if (expected.row < repeat.rowCount) expected.row += 1;
          else expected = { row: 1, repeatNumber: expected.repeatNumber + 1 };
        }
        expect(getRepeatPosition(repeat, createCounter(row).count)).toEqual(expected);
      }),
    );
  });

  test('a decrement reverses an increment', () => {
    fc.assert(
      fc.property(anyRepeat, anyCounter, (repeat, counter) => {
        const { count } = applyChanges(counter, [incrementRow, decrementRow]);
        expect(getRepeatPosition(repeat, count)).toEqual(getRepeatPosition(repeat, counter.count));
      }),
    );
  });

  test('a position lies within the repeat after any changes', () => {
    fc.assert(
      fc.property(anyRepeat, anyCounter, (repeat, { count }) => {
        const position = getRepeatPosition(repeat, count);
        fc.pre(position !== null);
        expect(position.row).toBeGreaterThanOrEqual(1);
        expect(position.row).toBeLessThanOrEqual(repeat.rowCount);
      }),
    );
  });

  test('a shift moves the repeat and not its parent', () => {
    const { count } = shiftRepeat(createCounter(42), STRIPES.id, -1, NOW);
    expect([count.row, getRepeatPosition(STRIPES, count).row]).toEqual([42, 5]);
  });

  test.each([
    ['a reset clears', (counter) => resetCount(counter, NOW), {}],
    ['a deletion clears', (counter) => removeRepeat(counter, STRIPES.id), {}],
    ['a new length clears', (counter) => saveRepeat(counter, { ...STRIPES, rowCount: 8 }), {}],
    [
      'a new name keeps',
      (counter) => saveRepeat(counter, { ...STRIPES, name: 'Lace' }),
      { stripes: 1 },
    ],
  ])('%s the manual correction', (_title, change, expected) => {
    const actual = change(shiftRepeat(createCounter(42), STRIPES.id, 1, NOW)).count.repeatOffsets;
    expect(actual).toEqual(expected);
  });
});

describe('reminders', () => {
  function enumerateRows({ firstRow, interval, occurrenceCount }) {
    const rows = [];
    for (let row = firstRow; row < 400 && rows.length !== occurrenceCount; row += interval)
      rows.push(row);
    return rows;
  }

  test('every 4th row from row 10, 8 times, ends on row 38', () => {
    expect(listRows(DECREASE, 100)).toEqual([10, 14, 18, 22, 26, 30, 34, 38]);
  });

  test('a reminder is due on exactly its rows', () => {
    fc.assert(
      fc.property(anyReminder, (reminder) => {
        const actual = Array.from({ length: 400 }, (_, row) => row).filter(
          (row) => listDueOccurrences(createCounter(row, { reminders: [reminder] })).length > 0,
        );
        expect(actual).toEqual(enumerateRows(reminder));
      }),
    );
  });

  test('the upcoming reminder is on the nearest later row', () => {
    fc.assert(
      fc.property(fc.array(anyReminder), anyRow, (reminders, row) => {
        const expected = Math.min(...reminders.flatMap(enumerateRows).filter((next) => next > row));
        const actual = findUpcomingOccurrence(createCounter(row, { reminders }))?.row ?? Infinity;
        expect(actual).toBe(expected);
      }),
    );
  });
});

describe('backup merge', () => {
  const older = setRow(createCounter(0), 20, NOW);
  const newer = setRow(older, 42, NOW + 1000);

  test('a backup never changes a count that was updated after it', () => {
    fc.assert(
      fc.property(anyCounter, anyChanges, (restored, laterChanges) => {
        const current = applyChanges(restored, laterChanges);
        expect(mergeCounters(current, restored).count).toEqual(current.count);
      }),
    );
  });

  test('a count survives its backup when the clock has moved back', () => {
    const current = incrementRow(newer, NOW - 5000);
    expect(mergeCounters(current, newer).count.row).toBe(43);
  });

  test('a newer count in the backup replaces the current one', () => {
    expect(mergeCounters(older, newer).count.row).toBe(42);
  });

  test('undo restores a count that the backup replaced', () => {
    expect(undoChange(mergeCounters(older, newer), NOW).count.row).toBe(20);
  });

  test('reminders that only the backup has are added', () => {
    expect(mergeCounters(newer, { ...older, reminders: [DECREASE] }).reminders).toEqual([DECREASE]);
  });

  test('a counter started on a new phone does not replace the one in the backup', () => {
    const current = incrementRow(createCounter(0, { id: 'new' }), NOW + 9000);
    const { counters } = mergeCounterStates(createState(current), createState(newer)).projects[1];
    expect(counters.map(({ count }) => count.row)).toEqual([1, 42]);
  });

  test('merging twice equals merging once', () => {
    fc.assert(
      fc.property(anyCounter, anyCounter, (current, restored) => {
        const expected = mergeCounters(current, restored);
        expect(mergeCounters(expected, restored)).toEqual(expected);
      }),
    );
  });
});
