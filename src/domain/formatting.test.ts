import { removeDuplicates } from './collections';
import { formatCalendarDate, formatRelativeTime, parseCalendarDate, toCalendarDate } from './dates';
import { formatLength, formatLengthRange } from './length';
import { countCharacters, formatCount } from './text';

const NOW = new Date(2026, 5, 15, 12, 0);

describe('lengths', () => {
  it.each([
    [1200, 'yards', '1,200 yd'],
    [230, 'meters', '210 m'],
    [0, 'yards', '0 yd'],
  ])('formats %d yards in %s', (yards, unit, expected) => {
    expect(formatLength(yards, unit)).toBe(expected);
  });

  it.each([
    [180, 230, '180–230 yd'],
    [230, 230, '230 yd'],
    [undefined, 230, '230 yd'],
    [180, null, '180 yd'],
    [null, undefined, null],
  ])('formats the range from %p to %p', (minYards, maxYards, expected) => {
    expect(formatLengthRange(minYards, maxYards, 'yards')).toBe(expected);
  });
});

describe('text', () => {
  it.each([
    ['', 0],
    ['🧶', 1],
    ['毛糸', 2],
    ['👩‍👧', 3],
  ])('counts the code points of %p', (text, expected) => {
    expect(countCharacters(text)).toBe(expected);
  });

  it.each([
    [1, '1 skein'],
    [2000, '2,000 skeins'],
  ])('pluralizes a count of %d', (count, expected) => {
    expect(formatCount(count, 'skein')).toBe(expected);
  });
});

describe('dates', () => {
  it.each([0, 23])('keeps the local day at hour %d', (hour) => {
    expect(toCalendarDate(new Date(2026, 0, 31, hour, 30))).toBe('2026-01-31');
  });

  it('parses a calendar date as local midnight', () => {
    expect(parseCalendarDate('2026-01-31')).toEqual(new Date(2026, 0, 31));
  });

  it.each([
    ['2026-12-18', 'Dec 18'],
    ['2025-12-18', 'Dec 18, 2025'],
    ['2025-12', 'Dec 2025'],
  ])('formats the calendar date %s', (calendarDate, expected) => {
    expect(formatCalendarDate(calendarDate, NOW)).toBe(expected);
  });

  it.each([
    [-5, 'just now'],
    [0.5, 'just now'],
    [59, '59 min ago'],
    [60, '1 h ago'],
    [3 * 24 * 60, '3 d ago'],
    [7 * 24 * 60, 'Jun 8'],
  ])('describes a time %d minutes ago', (minutes, expected) => {
    expect(formatRelativeTime(NOW.getTime() - minutes * 60_000, NOW)).toBe(expected);
  });
});

describe('removeDuplicates', () => {
  it('keeps the first item of each key', () => {
    const actual = removeDuplicates(['hat', 'sock', 'hood'], (word) => word[0]);

    expect(actual).toEqual(['hat', 'sock']);
  });
});
