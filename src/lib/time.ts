export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** "40 s", "8 min", "3 h 5 min", "2 days"; rounds down. */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
  }
  if (durationMs >= 2 * DAY_MS) {
    return `${Math.floor(durationMs / DAY_MS)} days`;
  }
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** "just now", "8 min ago" */
export function formatElapsed(elapsedMs: number): string {
  return elapsedMs < 5 * SECOND_MS
    ? 'just now'
    : `${formatDuration(elapsedMs)} ago`;
}

/** Each takes epoch milliseconds or an ISO 8601 timestamp. */
export interface DateFormatters {
  formatTime(timestamp: number | string): string;
  formatWeekday(timestamp: number | string): string;
  formatDate(timestamp: number | string): string;
}

export function createDateFormatters(
  locale: string,
  uses24HourClock: boolean,
): DateFormatters {
  function createFormatter(
    options: Intl.DateTimeFormatOptions,
  ): (timestamp: number | string) => string {
    const format = new Intl.DateTimeFormat(locale, options);
    return timestamp => format.format(new Date(timestamp));
  }

  return {
    formatTime: createFormatter({
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    }),
    formatWeekday: createFormatter({ weekday: 'short' }),
    formatDate: createFormatter({
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
  };
}
