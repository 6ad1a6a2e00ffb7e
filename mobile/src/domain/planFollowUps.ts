import { hasCrashDetails } from './formatMessage';
import type { IncidentRecord } from './incident';
import { getInitialMessages, isEndedByDriver, isInCountdown } from './incidentQueries';
import {
  getDistanceM,
  getLocationQuality,
  PRECISE_FIX_MAX_ACCURACY_M,
  type LocationFix,
} from './location';
import { BETTER_FIX_TRACKING_MS, MOVEMENT_TRACKING_MS } from './locationTracking';
import {
  isSent,
  type LocationUpdateReason,
  type MessageDraft,
  type MessageKind,
  type OutgoingMessage,
} from './outgoingMessage';
import type { Profile } from './profile';
import { MINUTE_MS, type Timestamp } from './time';

const MIN_MOVEMENT_M = 200;
const MAX_MOVEMENT_UPDATE_COUNT = 3;
const MOVEMENT_UPDATE_INTERVAL_MS = 2 * MINUTE_MS;

/** An unsent alert keeps the phone locating for longer, but only that alert may report the result. */
function isFromTrackingPeriod(fix: LocationFix, { appReceivedAt }: IncidentRecord): boolean {
  return fix.timestamp <= appReceivedAt + BETTER_FIX_TRACKING_MS;
}

function listSupplementKinds(
  incident: IncidentRecord,
  initialMessage: OutgoingMessage,
  profile: Profile,
): MessageKind[] {
  const isCrash = initialMessage.kind === 'crash_alert';
  if (initialMessage.recipient.role === 'emergency') {
    return isCrash && hasCrashDetails(profile, incident.headingDeg) ? ['crash_details'] : [];
  }
  const kinds: MessageKind[] = isCrash ? ['contact_instructions'] : [];
  const { latestFix } = incident;
  const hasLink =
    latestFix !== null &&
    (initialMessage.reportedFix !== null || isFromTrackingPeriod(latestFix, incident));
  return hasLink ? [...kinds, 'location_link'] : kinds;
}

/** An imprecise position is corrected by a precise fix, and once by one that halves the radius. */
function isMoreAccurate(fix: LocationFix, reportedFix: LocationFix, updateCount: number): boolean {
  if (reportedFix.accuracyM <= PRECISE_FIX_MAX_ACCURACY_M) return false;
  if (fix.accuracyM <= PRECISE_FIX_MAX_ACCURACY_M) return true;
  return updateCount === 0 && fix.accuracyM <= reportedFix.accuracyM / 2;
}

function hasMoved(fix: LocationFix, reportedFix: LocationFix): boolean {
  return getDistanceM(fix, reportedFix) - fix.accuracyM - reportedFix.accuracyM > MIN_MOVEMENT_M;
}

function canReportMovement(
  incident: IncidentRecord,
  updates: readonly OutgoingMessage[],
  now: Timestamp,
): boolean {
  const movementUpdates = updates.filter(({ updateReason }) => updateReason === 'movement');
  return (
    now < incident.appReceivedAt + MOVEMENT_TRACKING_MS &&
    movementUpdates.length < MAX_MOVEMENT_UPDATE_COUNT &&
    now - (updates.at(-1)?.sentAt ?? 0) >= MOVEMENT_UPDATE_INTERVAL_MS
  );
}

function findUpdateReason(
  incident: IncidentRecord,
  initialMessage: OutgoingMessage,
  updates: readonly OutgoingMessage[],
  now: Timestamp,
): LocationUpdateReason | null {
  const { latestFix, appReceivedAt } = incident;
  const latestReport = updates.at(-1) ?? initialMessage;
  if (!isSent(latestReport)) return null;
  if (latestFix === null || getLocationQuality(latestFix, appReceivedAt) !== 'fresh') return null;
  // A late alert whose text was already fixed still needs the position that it could not carry.
  const wasKnownAtSending = latestFix.timestamp <= (latestReport.sentAt ?? 0);
  if (!isFromTrackingPeriod(latestFix, incident) && !wasKnownAtSending) return null;

  const { reportedFix } = latestReport;
  if (reportedFix === null || getLocationQuality(reportedFix, appReceivedAt) !== 'fresh') {
    return 'better_fix';
  }
  if (isMoreAccurate(latestFix, reportedFix, updates.length)) return 'better_fix';
  return hasMoved(latestFix, reportedFix) && canReportMovement(incident, updates, now)
    ? 'movement'
    : null;
}

function planRecipientFollowUps(
  incident: IncidentRecord,
  initialMessage: OutgoingMessage,
  profile: Profile,
  now: Timestamp,
): MessageDraft[] {
  const { recipient } = initialMessage;
  const messages = incident.messages.filter(
    (message) => message.recipient.number === recipient.number,
  );
  const updates = messages.filter(({ kind }) => kind === 'location_update');
  const updateReason = findUpdateReason(incident, initialMessage, updates, now);
  const supplements = listSupplementKinds(incident, initialMessage, profile)
    .filter((kind) => !messages.some((message) => message.kind === kind))
    .map((kind) => ({ kind, recipient }));
  return updateReason
    ? [{ kind: 'location_update', recipient, updateReason }, ...supplements]
    : supplements;
}

/** The follow-ups that are due and do not exist yet. A recipient gets none before their alert. */
export function planFollowUps(
  incident: IncidentRecord,
  profile: Profile,
  now: Timestamp,
): MessageDraft[] {
  if (incident.phase === 'archived' || isInCountdown(incident) || isEndedByDriver(incident)) {
    return [];
  }
  return getInitialMessages(incident)
    .filter(isSent)
    .flatMap((initialMessage) => planRecipientFollowUps(incident, initialMessage, profile, now));
}
