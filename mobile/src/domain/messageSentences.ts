import { formatDegrees, getLocationQuality, roundAccuracyM, type LocationFix } from './location';
import { fillTemplate, type MessageTemplates } from './messageTemplates';
import { toSmsText } from './smsText';
import { formatClockTime, MINUTE_MS, SECOND_MS, type Timestamp } from './time';

const LATE_MESSAGE_AGE_MS = 10 * MINUTE_MS;
const OUTER_SEPARATORS = /^[ ,;:.]+|[ ,;:]+$/g;

/** Joins user-entered fields as SMS text, without the separators that a template would repeat. */
export function formatFields(...fields: (string | null | undefined)[]): string {
  return fields
    .map((field) => toSmsText(field ?? '').replace(OUTER_SEPARATORS, ''))
    .filter((field) => field !== '')
    .join(' ');
}

/** Returns an empty string when both `name` and `vehicle` are empty. */
export function formatDriverSentence(
  name: string,
  vehicle: string,
  templates: MessageTemplates,
): string {
  if (name === '') return vehicle === '' ? '' : fillTemplate(templates.vehicle, { vehicle });
  const template = vehicle === '' ? templates.driver : templates.driverAndVehicle;
  return fillTemplate(template, { name, vehicle });
}

export function formatLocationSentence(
  fix: LocationFix | null,
  appReceivedAt: Timestamp,
  templates: MessageTemplates,
): string {
  const quality = getLocationQuality(fix, appReceivedAt);
  if (fix === null || quality === 'none') return templates.noLocation;

  const coordinates = `${formatDegrees(fix.lat)},${formatDegrees(fix.lon)}`;
  if (quality === 'approx') {
    // The car has moved since this fix, so its accuracy and address would mislead.
    const ageSec = Math.round((appReceivedAt - fix.timestamp) / SECOND_MS);
    return fillTemplate(templates.approximateLocation, { coordinates, ageSec });
  }
  return fillTemplate(templates.location, {
    coordinates,
    accuracyM: roundAccuracyM(fix.accuracyM),
    address: formatFields(fix.address?.street),
  });
}

export function formatTimeSentence(
  timestamp: Timestamp,
  now: Timestamp,
  templates: MessageTemplates,
): string {
  const ageMs = now - timestamp;
  return fillTemplate(ageMs > LATE_MESSAGE_AGE_MS ? templates.lateTime : templates.time, {
    time: formatClockTime(timestamp),
    ageMin: Math.floor(ageMs / MINUTE_MS),
  });
}
