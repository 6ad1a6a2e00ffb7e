/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats `HH:mm` in the phone's time zone. `Intl` is avoided because its digits vary by locale. */
export function formatClockTime(timestamp: Timestamp): string {
  const date = new Date(timestamp);
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
