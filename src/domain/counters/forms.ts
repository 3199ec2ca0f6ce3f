import { z } from 'zod';

import { parseWholeNumber } from '../parseWholeNumber';
import { collapseWhitespace, countCharacters } from '../text';
import { MAX_ROW } from './model';
import type { Schedule } from './reminders';

export const MAX_NAME_LENGTH = 40;
export const MAX_REMINDER_LENGTH = 120;

function createTextSchema(maxLength: number, emptyMessage: string): z.ZodType<string, string> {
  return z
    .string()
    .transform(collapseWhitespace)
    .refine((text) => text !== '', emptyMessage)
    .refine((text) => countCharacters(text) <= maxLength, `Use at most ${maxLength} characters.`);
}

/** Blank text becomes null. */
function createOptionalNumberSchema(minimum: number): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseWholeNumber(text);
    if (value !== null && value >= minimum && value <= MAX_ROW) return value;
    context.addIssue(
      value === null
        ? 'Enter a whole number in digits, such as 12.'
        : `Enter a number from ${minimum} to ${MAX_ROW.toLocaleString('en-US')}.`,
    );
    return z.NEVER;
  });
}

function createNumberSchema(minimum: number): z.ZodType<number, string> {
  return createOptionalNumberSchema(minimum).pipe(z.number('Enter a number.'));
}

export const rowFormSchema = z.object({ row: createNumberSchema(0) });

export const counterFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH, 'Give the counter a name.'),
  targetRow: createOptionalNumberSchema(1),
});

export const repeatFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH, 'Give the repeat a name.'),
  rowCount: createNumberSchema(2),
  firstRow: createNumberSchema(1),
});

const scheduleFieldsSchema = z.object({
  firstRow: createNumberSchema(1),
  interval: createOptionalNumberSchema(1),
  occurrenceCount: createOptionalNumberSchema(1),
});

type ScheduleFields = z.output<typeof scheduleFieldsSchema>;

function hasRequiredInterval({ interval, occurrenceCount }: ScheduleFields): boolean {
  return interval !== null || (occurrenceCount ?? 1) === 1;
}

/** A blank interval means a single row. */
function toSchedule({ firstRow, interval, occurrenceCount }: ScheduleFields): Schedule {
  return interval === null
    ? { firstRow, interval: 1, occurrenceCount: 1 }
    : { firstRow, interval, occurrenceCount };
}

export const reminderFormSchema = scheduleFieldsSchema
  .extend({ text: createTextSchema(MAX_REMINDER_LENGTH, 'Say what to do on these rows.') })
  .refine(hasRequiredInterval, { path: ['interval'], error: 'Say how often it repeats.' })
  .transform(({ text, ...fields }) => ({ text, ...toSchedule(fields) }));

/** Returns the schedule of a partly filled reminder form, or null while its numbers are invalid. */
export function parseSchedule(formValues: unknown): Schedule | null {
  const { data: fields } = scheduleFieldsSchema.safeParse(formValues);
  return fields && hasRequiredInterval(fields) ? toSchedule(fields) : null;
}
