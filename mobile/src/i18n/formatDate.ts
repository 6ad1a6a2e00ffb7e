import type { Timestamp } from '../domain/time';

const DATE_STYLES = {
  month: { month: 'long' },
  monthAndYear: { month: 'long', year: 'numeric' },
  day: { month: 'short', day: 'numeric' },
  dayAndYear: { year: 'numeric', month: 'short', day: 'numeric' },
  weekdayAndYear: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

/** No formatter is cached, because a cached one keeps its time zone while the phone travels. */
export function formatDate(
  timestamp: Timestamp,
  style: keyof typeof DATE_STYLES,
  language: string,
): string {
  return new Date(timestamp).toLocaleDateString(language, DATE_STYLES[style]);
}
