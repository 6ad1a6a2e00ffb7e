import type { i18n, TFunction } from 'i18next';

import { buildTimeline, type TimelineEntry } from '../../domain/buildTimeline';
import type { IncidentRecord } from '../../domain/incident';
import { summarizeIncident } from '../../domain/incidentQueries';
import type { Profile } from '../../domain/profile';
import { formatClockTime, type Timestamp } from '../../domain/time';
import { formatDate } from '../../i18n/formatDate';
import { formatPosition, joinDetails, joinLines } from '../../i18n/formatters';
import { describeHeading, getIncidentPosition } from './describeLocation';
import { describeOutcome } from './describeOutcome';
import { describeTimelineEntry, describeTimelineLimits } from './describeTimelineEntry';

/** The medical note and all phone numbers stay out of the report. */
type ReportProfile = Pick<Profile, 'driverName' | 'vehicleDesc' | 'plate'>;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function formatTimeWithSeconds(timestamp: Timestamp): string {
  return `${formatClockTime(timestamp)}:${padNumber(new Date(timestamp).getSeconds())}`;
}

/** Formats `UTC-08:00`. `timezoneOffsetMin` is positive west of Greenwich, as `Date` reports it. */
export function formatUtcOffset(timezoneOffsetMin: number): string {
  const minutes = Math.abs(timezoneOffsetMin);
  return `UTC${timezoneOffsetMin > 0 ? '-' : '+'}${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
}

function formatSummary({ t, language }: i18n, incident: IncidentRecord): string {
  const { deviceEventAt } = incident;
  const zone = formatUtcOffset(new Date(deviceEventAt).getTimezoneOffset());
  return joinLines(
    t('incidents.report.type', { type: t(`incidents.types.${incident.type}`) }),
    t('incidents.report.date', { date: formatDate(deviceEventAt, 'weekdayAndYear', language) }),
    t('incidents.report.time', { time: formatTimeWithSeconds(deviceEventAt), zone }),
    t('incidents.report.outcome', {
      outcome: describeOutcome(t, summarizeIncident(incident)).label,
    }),
  );
}

function formatDriver(t: TFunction, { driverName, vehicleDesc, plate }: ReportProfile): string {
  return joinLines(
    driverName && t('incidents.report.driver', { driverName }),
    vehicleDesc && t('incidents.report.vehicle', { vehicleDesc }),
    plate && t('incidents.report.plate', { plate }),
  );
}

function formatLocation(t: TFunction, incident: IncidentRecord): string {
  const { address, locationQuality } = incident;
  const position = getIncidentPosition(incident);
  if (position === null) return t('incidents.location.none');
  return joinLines(
    address && t('incidents.report.address', { address }),
    t('incidents.report.coordinates', { position: formatPosition(t, position) }),
    describeHeading(t, incident),
    locationQuality === 'approx' && t('incidents.location.approximateBody'),
  );
}

function formatEntry(t: TFunction, entry: TimelineEntry, incident: IncidentRecord): string {
  const { title, caption } = describeTimelineEntry(t, entry, incident.type);
  return `${formatTimeWithSeconds(entry.at)} ${joinDetails(title, caption)}`;
}

/** Formats a plain-text report for an insurer. */
export function formatIncidentReport(
  translator: i18n,
  incident: IncidentRecord,
  profile: ReportProfile,
): string {
  const { t } = translator;
  const entries = buildTimeline(incident);
  const sections = [
    t('incidents.report.title'),
    formatSummary(translator, incident),
    formatDriver(t, profile),
    formatLocation(t, incident),
    incident.messageText && joinLines(t('incidents.message.title'), incident.messageText),
    joinLines(
      t('incidents.timeline.title'),
      ...entries.map((entry) => formatEntry(t, entry, incident)),
    ),
    describeTimelineLimits(t, entries),
  ];
  return sections.filter(Boolean).join('\n\n');
}
