import { DAY_MS, type DateFormatters } from '../../../lib/time';

const WEEK_DAY_COUNT = 7;

/** Epoch milliseconds of the local midnight at or before `timestamp`. */
export function getDayStart(timestamp: number): number {
  return new Date(timestamp).setHours(0, 0, 0, 0);
}

/** Calendar days; rounding absorbs a daylight saving change. */
function countDaysBetween(earlier: number, later: number): number {
  return Math.round((getDayStart(later) - getDayStart(earlier)) / DAY_MS);
}

/** "Today", "Yesterday", "Fri", "3 Jan 2027" */
export function formatDay(
  timestamp: number,
  now: number,
  formatters: DateFormatters,
): string {
  const dayCount = countDaysBetween(timestamp, now);
  if (dayCount <= 1) {
    return dayCount === 1 ? 'Yesterday' : 'Today';
  }
  return dayCount < WEEK_DAY_COUNT
    ? formatters.formatWeekday(timestamp)
    : formatters.formatDate(timestamp);
}

/** The time for today, and otherwise the day. */
export function formatListTime(
  timestamp: number,
  now: number,
  formatters: DateFormatters,
): string {
  return countDaysBetween(timestamp, now) <= 0
    ? formatters.formatTime(timestamp)
    : formatDay(timestamp, now, formatters);
}

/** "at 18:05" or "tomorrow at 9:10", for a `timestamp` within 24 hours. */
export function formatUpcomingTime(
  timestamp: number,
  now: number,
  formatters: DateFormatters,
): string {
  const time = `at ${formatters.formatTime(timestamp)}`;
  return countDaysBetween(now, timestamp) > 0 ? `tomorrow ${time}` : time;
}
