import { counterFormSchema, reminderFormSchema, rowFormSchema } from './forms';
import { formatScheduleRows } from './labels';

const NOT_A_NUMBER = 'Enter a whole number in digits, such as 12.';

function getFirstError(schema, values) {
  return schema.safeParse(values).error?.issues[0].message;
}

test.each([
  [' 42\r\n', 42],
  ['042', 42],
  ['４２', 42],
  ['\u200f٤٢', 42],
  ['۴۲', 42],
  ['४२', 42],
  ['1,200', 1200],
  ['1\u202f200', 1200],
])('the row %j is read as %i', (row, expected) => {
  expect(rowFormSchema.parse({ row }).row).toBe(expected);
});

test.each([
  ['  ', 'Enter a number.'],
  ['4 2', NOT_A_NUMBER],
  ['1,5', NOT_A_NUMBER],
  ['1.000', NOT_A_NUMBER],
  ['4²', NOT_A_NUMBER],
  ['-3', NOT_A_NUMBER],
  ['100000', 'Enter a number from 0 to 99,999.'],
])('the row %j is refused with %j', (row, expected) => {
  expect(getFirstError(rowFormSchema, { row })).toBe(expected);
});

test('a name is trimmed and joined into one line', () => {
  const actual = counterFormSchema.parse({ name: ' Left\r\n sleeve ', targetRow: '' }).name;
  expect(actual).toBe('Left sleeve');
});

test('an emoji counts as one character of a name', () => {
  expect(counterFormSchema.safeParse({ name: '🧶'.repeat(40), targetRow: '' }).success).toBe(true);
});

test('a reminder with several occurrences requires an interval', () => {
  const values = { text: 'Decrease', firstRow: '10', interval: '', occurrenceCount: '8' };
  expect(getFirstError(reminderFormSchema, values)).toBe('Say how often it repeats.');
});

test.each([
  ['', '', 'Row 10'],
  ['4', '3', 'Rows 10, 14, 18'],
  ['4', '20', 'Rows 10, 14, 18, 22, 26, 30, 34, 38 … 86'],
  ['4', '', 'Rows 10, 14, 18, 22, 26, 30, 34, 38 and so on'],
])('interval %j with occurrenceCount %j previews %j', (interval, occurrenceCount, expected) => {
  const schedule = reminderFormSchema.parse({
    text: 'Decrease',
    firstRow: '10',
    interval,
    occurrenceCount,
  });
  expect(formatScheduleRows(schedule)).toBe(expected);
});
