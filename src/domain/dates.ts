import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Returns the day of `date` in the device's time zone as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight of a `YYYY-MM-DD` date. `new Date(text)` would return UTC midnight. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

function formatDay(date: Date, now: Date): string {
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString('en-US', { month: 'short', day: 'numeric', year });
}

/** Returns "Dec 18" in the current year, else "Dec 18, 2025"; "Dec 2025" for `YYYY-MM`. */
export function formatCalendarDate(calendarDate: string, now = new Date()): string {
  const date = parseCalendarDate(calendarDate);
  const isMonthOnly = calendarDate.length === 'YYYY-MM'.length;
  return isMonthOnly
    ? date.toLocaleDateString('en-US', { month: 'short', year: 'numeric' })
    : formatDay(date, now);
}

/** Returns "just now", "5 min ago", "2 h ago", "3 d ago", or the date after one week. */
export function formatRelativeTime(timestamp: string | number, now: Date): string {
  const date = new Date(timestamp);
  const minutes = differenceInMinutes(now, date);
  if (minutes < 1) return 'just now';
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min ago`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)} h ago`;
  if (minutes < MINUTES_PER_WEEK) return `${Math.floor(minutes / MINUTES_PER_DAY)} d ago`;
  return formatDay(date, now);
}
