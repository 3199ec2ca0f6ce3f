import { formatRelativeTime } from '../dates';
import { formatCount } from '../text';
import type { Count, Counter, Repeat, RowChange } from './model';
import {
  getLastRow,
  listDueOccurrences,
  listRows,
  type Occurrence,
  type Schedule,
} from './reminders';
import { getRepeatPosition, getRepeatStartRow } from './repeats';

const PREVIEW_ROW_COUNT = 8;

const changeLabels: Record<RowChange['kind'], string> = {
  increment: 'Row added',
  decrement: 'Row removed',
  set: 'Row set',
  reset: 'Reset',
};

/** Returns "42 of 60 rows", or "42 rows" without a target. */
export function formatProgress({ count, targetRow }: Counter): string {
  if (targetRow === null) return formatCount(count.row, 'row');
  return `${count.row.toLocaleString('en-US')} of ${formatCount(targetRow, 'row')}`;
}

/** Returns "6 of 6", or "Starts on row 10". */
export function formatRepeatPosition(repeat: Repeat, count: Count): string {
  const position = getRepeatPosition(repeat, count);
  return position
    ? `${position.row} of ${repeat.rowCount}`
    : `Starts on row ${getRepeatStartRow(repeat, count)}`;
}

/** Returns "Row added 2 min ago · 9:41 PM". */
export function formatLastChange({ kind, timestamp }: RowChange, now: Date): string {
  const time = new Date(timestamp).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${changeLabels[kind]} ${formatRelativeTime(timestamp, now)} · ${time}`;
}

/** Returns "Every 4 rows from row 10, 8 times". */
export function formatSchedule({ firstRow, interval, occurrenceCount }: Schedule): string {
  if (occurrenceCount === 1) return `On row ${firstRow}`;
  const frequency = interval === 1 ? 'Every row' : `Every ${interval} rows`;
  const limit = occurrenceCount === null ? '' : `, ${occurrenceCount} times`;
  return `${frequency} from row ${firstRow}${limit}`;
}

/** Returns "Rows 10, 14, 18". A long schedule is abbreviated and ends with its last row. */
export function formatScheduleRows(schedule: Schedule): string {
  const rows = listRows(schedule, PREVIEW_ROW_COUNT);
  const lastRow = getLastRow(schedule);
  const text = `${rows.length === 1 ? 'Row' : 'Rows'} ${rows.join(', ')}`;
  if (rows.includes(lastRow)) return text;
  return schedule.occurrenceCount === null ? `${text} and so on` : `${text} … ${lastRow}`;
}

/** Returns "3 of 8", or null for a reminder that occurs once or has no end. */
export function formatOccurrenceNumber({ reminder, occurrenceNumber }: Occurrence): string | null {
  const { occurrenceCount } = reminder;
  return occurrenceCount === null || occurrenceCount === 1
    ? null
    : `${occurrenceNumber} of ${occurrenceCount}`;
}

/** Returns "In 3 rows: Decrease", or "Next row: Decrease". */
export function formatUpcomingOccurrence(
  { reminder, row }: Occurrence,
  currentRow: number,
): string {
  const distance = row - currentRow;
  return `${distance === 1 ? 'Next row' : `In ${formatCount(distance, 'row')}`}: ${reminder.text}`;
}

/** Returns "Row 42 of 60", or "Row 42" without a target. */
export function formatCurrentRow({ count, targetRow }: Counter): string {
  return targetRow === null ? `Row ${count.row}` : `Row ${count.row} of ${targetRow}`;
}

/** Returns what a screen reader speaks: the row, then its reminders, the target and the repeats. */
export function formatAnnouncement(counter: Counter): string {
  const { count, targetRow, repeats } = counter;
  return [
    formatCurrentRow(counter),
    ...listDueOccurrences(counter).map(({ reminder }) => reminder.text),
    ...(count.row === targetRow ? ['Target reached'] : []),
    ...repeats.map((repeat) => `${repeat.name}: ${formatRepeatPosition(repeat, count)}`),
  ].join('. ');
}

/** Names everything that the deletion of `counter` removes. */
export function formatCounterDeletion({ name, count, repeats, reminders }: Counter): string {
  const dependents = [
    ...(repeats.length > 0 ? [formatCount(repeats.length, 'repeat')] : []),
    ...(reminders.length > 0 ? [formatCount(reminders.length, 'reminder')] : []),
  ];
  const consequence =
    dependents.length > 0 ? `Its ${dependents.join(' and ')} will be deleted too. ` : '';
  return `“${name}” is on row ${count.row}. ${consequence}This can’t be undone.`;
}
