import type { TFunction } from 'i18next';

import { formatDegrees, roundAccuracyM, type Coordinates } from '../domain/location';
import type { Recipient } from '../domain/recipient';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Timestamp } from '../domain/time';

const JUST_NOW_MAX_AGE_MS = 10 * SECOND_MS;
const FIRST_NAME_PATTERN = /^\p{L}[\p{L}\p{M}'’-]{2,}(?=\s)/u;

type OptionalText = string | null | undefined | false;

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function joinLines(...lines: OptionalText[]): string {
  return lines.filter(Boolean).join('\n');
}

export function joinSentences(...sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Formats `911, Maya and Jon`. Hermes has no `Intl.ListFormat`. */
export function formatList(t: TFunction, items: readonly string[]): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  // Spanish writes "e" for "y" before the sound /i/: "Maya e Inés".
  const key = /^h?[ií](?![aeou])/i.test(last) ? 'common.listBeforeI' : 'common.list';
  return t(key, { head: items.slice(0, -1).join(', '), last });
}

/** The first name, or all of a name that starts otherwise: `Dr. Patel`, `My wife`, `❤️ Mom`. */
export function getShortName(name: string): string {
  return FIRST_NAME_PATTERN.exec(name.trim())?.[0] ?? name.trim();
}

/** Lists the emergency number and short names. Contacts who share a short name get full names. */
export function formatRecipientNames(
  t: TFunction,
  recipients: readonly Pick<Recipient, 'name' | 'number'>[],
): string {
  const fullNames = recipients.map(({ name, number }) => name ?? number);
  const names = fullNames.map((fullName) => {
    const shortName = getShortName(fullName);
    const isUnique = fullNames.filter((name) => getShortName(name) === shortName).length === 1;
    return isUnique ? shortName : fullName;
  });
  return formatList(t, names);
}

/** Formats `Just now` or `2 min ago`. Hermes has no `Intl.RelativeTimeFormat`. */
export function formatRelativeTime(t: TFunction, timestamp: Timestamp, now: Timestamp): string {
  const ageMs = now - timestamp;
  const countUnits = (unitMs: number): { count: number } => ({ count: Math.floor(ageMs / unitMs) });
  if (ageMs < JUST_NOW_MAX_AGE_MS) return t('common.time.justNow');
  if (ageMs < MINUTE_MS) return t('common.time.secondsAgo', countUnits(SECOND_MS));
  if (ageMs < HOUR_MS) return t('common.time.minutesAgo', countUnits(MINUTE_MS));
  if (ageMs < DAY_MS) return t('common.time.hoursAgo', countUnits(HOUR_MS));
  return t('common.time.daysAgo', countUnits(DAY_MS));
}

/** Formats `m:ss`. */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / SECOND_MS));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}

/** Formats `Within 8 m`. */
export function formatAccuracy(t: TFunction, accuracyM: number): string {
  return t('common.accuracy', { meters: roundAccuracyM(accuracyM) });
}

/** Formats `37.42210, -122.08410 · within 8 m`. */
export function formatPosition(
  t: TFunction,
  position: Coordinates & { accuracyM: number | null },
): string {
  const { accuracyM } = position;
  return joinDetails(
    formatCoordinates(position),
    accuracyM !== null && formatAccuracy(t, accuracyM).toLowerCase(),
  );
}
