import type { FakePhone } from './fakes/FakePhone';
import type { SmsAttempt } from './fakes/phoneEvent';

export const CRASH_ALERT = /^Automatic crash alert/;

/** The submissions whose text matches `pattern` and whose other fields equal `fields`. */
export function findAttempts(
  phone: FakePhone,
  pattern: RegExp,
  fields: Partial<SmsAttempt> = {},
): SmsAttempt[] {
  const keys = Object.keys(fields) as (keyof SmsAttempt)[];
  return phone.smsAttempts.filter(
    (attempt) => pattern.test(attempt.text) && keys.every((key) => attempt[key] === fields[key]),
  );
}

export function getTimes(records: readonly { atMs: number }[]): number[] {
  return records.map(({ atMs }) => atMs);
}

export function getNumbers(records: readonly { to: string }[]): string[] {
  return records.map(({ to }) => to);
}

export function getNotificationTitles(phone: FakePhone): string[] {
  return phone.notifier.history.map(({ title }) => title);
}
