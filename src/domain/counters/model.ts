import { z } from 'zod';

export const MAX_ROW = 99_999;

const rowSchema = z.int().min(1).max(MAX_ROW);

/** Everything that undo restores. */
const countSchema = z.object({
  row: z.int().min(0).max(MAX_ROW),
  /** Manual corrections in rows, by repeat id. */
  repeatOffsets: z.record(z.string(), z.int()),
  lastChange: z
    .object({ kind: z.enum(['increment', 'decrement', 'set', 'reset']), timestamp: z.int() })
    .nullable(),
});

/** A linked counter. Its position is derived from the parent's row, so the two cannot diverge. */
const repeatSchema = z.object({
  id: z.string(),
  name: z.string(),
  rowCount: rowSchema,
  firstRow: rowSchema,
});

const reminderSchema = z.object({
  id: z.string(),
  text: z.string(),
  firstRow: rowSchema,
  interval: rowSchema,
  /** Null repeats without an end. */
  occurrenceCount: rowSchema.nullable(),
});

const counterSchema = z.object({
  id: z.string(),
  name: z.string(),
  targetRow: rowSchema.nullable(),
  count: countSchema,
  /** Increases with every change of `count`, undo included. It decides a merge. */
  countUpdatedAt: z.int(),
  /** Previous counts, oldest first. */
  history: z.array(countSchema),
  repeats: z.array(repeatSchema),
  reminders: z.array(reminderSchema),
});

const projectCountersSchema = z.object({
  activeCounterId: z.string(),
  counters: z.array(counterSchema),
});

export const counterStateSchema = z.object({
  /** By project id. */
  projects: z.record(z.string(), projectCountersSchema),
});

export type Count = z.infer<typeof countSchema>;
export type RowChange = NonNullable<Count['lastChange']>;
export type Repeat = z.infer<typeof repeatSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type Counter = z.infer<typeof counterSchema>;
export type ProjectCounters = z.infer<typeof projectCountersSchema>;
export type CounterState = z.infer<typeof counterStateSchema>;

/** What a project shows until its first change stores a counter with an id. */
export const DEFAULT_COUNTER: Counter = {
  id: '',
  name: 'Main counter',
  targetRow: null,
  count: { row: 0, repeatOffsets: {}, lastChange: null },
  countUpdatedAt: 0,
  history: [],
  repeats: [],
  reminders: [],
};

export function getActiveCounter(project: ProjectCounters | undefined): Counter {
  const counters = project?.counters ?? [];
  return (
    counters.find(({ id }) => id === project?.activeCounterId) ?? counters[0] ?? DEFAULT_COUNTER
  );
}

/** Replaces the element with the id of `item`, or appends `item`. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}

export function removeById<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}
