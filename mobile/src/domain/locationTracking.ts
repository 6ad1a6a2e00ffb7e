import type { IncidentRecord } from './incident';
import { getInitialMessages, isEndedByDriver, isInCountdown } from './incidentQueries';
import {
  getLocationQuality,
  PRECISE_FIX_MAX_ACCURACY_M,
  selectLocation,
  type LocationFix,
} from './location';
import { canSendAutomatically } from './outgoingMessage';
import { MINUTE_MS, SECOND_MS, type Timestamp } from './time';

export const MOVEMENT_TRACKING_MS = 15 * MINUTE_MS;
export const BETTER_FIX_TRACKING_MS = 30 * MINUTE_MS;

const REQUEST_INTERVALS_MS = {
  beforeDeadline: 2 * SECOND_MS,
  tracking: 10 * SECOND_MS,
  unsentAlert: MINUTE_MS,
};

/** Below this speed a GPS heading is noise. */
const MIN_HEADING_SPEED_MPS = 2;

export function hasHeading(fix: LocationFix): boolean {
  return fix.headingDeg !== null && (fix.speedMps ?? Infinity) >= MIN_HEADING_SPEED_MPS;
}

function hasPreciseLocation({ locationQuality, accuracyM }: IncidentRecord): boolean {
  return locationQuality === 'fresh' && (accuracyM ?? Infinity) <= PRECISE_FIX_MAX_ACCURACY_M;
}

/** When locating ends, unless a countdown or an unsent alert extends it. 0 means at once. */
export function getTrackingEndsAt(incident: IncidentRecord): Timestamp {
  if (incident.type === 'test' || isEndedByDriver(incident)) return 0;
  if (getInitialMessages(incident).length === 0) {
    return incident.isDismissed ? 0 : incident.appReceivedAt + BETTER_FIX_TRACKING_MS;
  }
  const durationMs = hasPreciseLocation(incident) ? MOVEMENT_TRACKING_MS : BETTER_FIX_TRACKING_MS;
  return incident.appReceivedAt + durationMs;
}

/** The time between location requests, or null when the incident needs none. */
export function getLocationIntervalMs(incident: IncidentRecord, now: Timestamp): number | null {
  const { beforeDeadline, tracking, unsentAlert } = REQUEST_INTERVALS_MS;
  if (isInCountdown(incident)) return beforeDeadline;
  if (incident.phase === 'active' && now < getTrackingEndsAt(incident)) {
    return now < incident.deadlineAt ? beforeDeadline : tracking;
  }
  return getInitialMessages(incident).some(canSendAutomatically) ? unsentAlert : null;
}

function getHeadingChanges(incident: IncidentRecord, fix: LocationFix): Partial<IncidentRecord> {
  const isReportable = getLocationQuality(fix, incident.appReceivedAt) !== 'none';
  // After the impact a car may spin or be towed, so only earlier fixes show its direction of travel.
  const isAfterImpact =
    incident.type === 'crash' && fix.timestamp > incident.deviceEventAt + SECOND_MS;
  return hasHeading(fix) && isReportable && !isAfterImpact ? { headingDeg: fix.headingDeg } : {};
}

function getPositionChanges(
  incident: IncidentRecord,
  fix: LocationFix,
  now: Timestamp,
): Partial<IncidentRecord> {
  if (selectLocation([incident.latestFix, fix], incident.appReceivedAt) !== fix) return {};

  const hasBeenReported = incident.messageText !== '' || now >= incident.deadlineAt;
  const isSamePosition = fix.lat === incident.lat && fix.lon === incident.lon;
  if (hasBeenReported && hasPreciseLocation(incident) && !isSamePosition) return { latestFix: fix };

  const locationQuality = getLocationQuality(fix, incident.appReceivedAt);
  return {
    latestFix: fix,
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: fix.accuracyM,
    address: fix.address?.street ?? null,
    locationQuality,
    locatedAt: incident.locatedAt ?? (locationQuality === 'fresh' ? now : null),
  };
}

/** What a new fix changes in an incident; nothing when it is too old to use. */
export function getLocationChanges(
  incident: IncidentRecord,
  fix: LocationFix,
  now: Timestamp,
): Partial<IncidentRecord> {
  return { ...getHeadingChanges(incident, fix), ...getPositionChanges(incident, fix, now) };
}
