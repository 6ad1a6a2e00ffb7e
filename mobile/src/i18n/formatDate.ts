import { memoize } from '../domain/memoize';
import type { Timestamp } from '../domain/time';

/** A formatter is slow to create. It uses UTC, so that it stays valid when the time zone changes. */
function cacheFormatters(
  options: Intl.DateTimeFormatOptions,
): (language: string) => Intl.DateTimeFormat {
  return memoize((language) => new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' }));
}

const FORMATTER_GETTERS = {
  month: cacheFormatters({ month: 'long' }),
  monthAndYear: cacheFormatters({ month: 'long', year: 'numeric' }),
  day: cacheFormatters({ month: 'short', day: 'numeric' }),
  dayAndYear: cacheFormatters({ year: 'numeric', month: 'short', day: 'numeric' }),
  weekdayAndYear: cacheFormatters({
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  }),
};

/** Formats the calendar day of `timestamp` in the phone's time zone. */
export function formatDate(
  timestamp: Timestamp,
  style: keyof typeof FORMATTER_GETTERS,
  language: string,
): string {
  const date = new Date(timestamp);
  const formatter = FORMATTER_GETTERS[style](language);
  return formatter.format(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}
