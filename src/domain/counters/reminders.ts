import { MAX_ROW, removeById, upsertById, type Counter, type Reminder } from './model';

export type Schedule = Pick<Reminder, 'firstRow' | 'interval' | 'occurrenceCount'>;

export interface Occurrence {
  reminder: Reminder;
  row: number;
  /** 1 on the reminder's `firstRow`. */
  occurrenceNumber: number;
}

/** Returns the number of rows of `schedule` up to MAX_ROW. */
function countOccurrences({ firstRow, interval, occurrenceCount }: Schedule): number {
  return Math.min(occurrenceCount ?? Infinity, Math.floor((MAX_ROW - firstRow) / interval) + 1);
}

export function getLastRow(schedule: Schedule): number {
  return schedule.firstRow + (countOccurrences(schedule) - 1) * schedule.interval;
}

/** Returns the first `limit` rows of `schedule`. */
export function listRows(schedule: Schedule, limit: number): number[] {
  const length = Math.min(limit, countOccurrences(schedule));
  return Array.from({ length }, (_, index) => schedule.firstRow + index * schedule.interval);
}

/** Returns the first occurrence on or after `fromRow`, or null if none remains. */
export function findOccurrence(reminder: Reminder, fromRow: number): Occurrence | null {
  const index = Math.max(0, Math.ceil((fromRow - reminder.firstRow) / reminder.interval));
  if (index >= countOccurrences(reminder)) return null;
  return {
    reminder,
    row: reminder.firstRow + index * reminder.interval,
    occurrenceNumber: index + 1,
  };
}

function listNextOccurrences(reminders: Reminder[], fromRow: number): Occurrence[] {
  return reminders.flatMap((reminder) => findOccurrence(reminder, fromRow) ?? []);
}

export function listDueOccurrences({ reminders, count }: Counter): Occurrence[] {
  return listNextOccurrences(reminders, count.row).filter(({ row }) => row === count.row);
}

/** Returns the nearest occurrence after the current row. */
export function findUpcomingOccurrence({ reminders, count }: Counter): Occurrence | null {
  const occurrences = listNextOccurrences(reminders, count.row + 1);
  return occurrences.sort((first, second) => first.row - second.row)[0] ?? null;
}

export function saveReminder(counter: Counter, reminder: Reminder): Counter {
  return { ...counter, reminders: upsertById(counter.reminders, reminder) };
}

export function removeReminder(counter: Counter, reminderId: string): Counter {
  return { ...counter, reminders: removeById(counter.reminders, reminderId) };
}
