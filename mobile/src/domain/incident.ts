import type { Delivery } from './delivery';
import type { LocationFix, LocationQuality } from './location';
import type { OutgoingMessage } from './outgoingMessage';
import type { CheckId } from './readinessCheck';
import type { RoutedRecipient } from './recipient';
import { DAY_MS, SECOND_MS, type Timestamp } from './time';

export const DISPATCH_DEADLINE_MS = 30 * SECOND_MS;
export const INCIDENT_LIFETIME_MS = DAY_MS;

export type IncidentType = 'crash' | 'sos' | 'manual' | 'test';

/** A finished test and an emergency call with no text stay `received`: nothing was sent. */
export type IncidentState =
  'received' | 'countdown' | 'cancelled' | 'sending' | 'sent' | 'partial' | 'failed';

/**
 * `active`: the runtime is counting down, sending or locating.
 * `idle`: no work is left, but the driver can still retract the alert.
 * `archived`: older than `INCIDENT_LIFETIME_MS`, and kept in the database only.
 */
export type IncidentPhase = 'active' | 'idle' | 'archived';

export interface TestResult {
  recipients: RoutedRecipient[];
  failedCheckIds: CheckId[];
}

export interface Incident {
  id: string;
  type: IncidentType;
  state: IncidentState;
  phase: IncidentPhase;
  severity: number | null;
  deviceEventAt: Timestamp;
  appReceivedAt: Timestamp;

  /** Where the alert happened. Once a text has reported a precise position, it no longer moves. */
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  address: string | null;
  locationQuality: LocationQuality;
  /** When the first fresh fix arrived. */
  locatedAt: Timestamp | null;
  /** Where the phone is now. Texts and alert screens use this fix. */
  latestFix: LocationFix | null;
  /** Last direction of travel, in degrees clockwise from north. */
  headingDeg: number | null;

  /** Equals `appReceivedAt`, unless the countdown was repeated after a long gap. */
  countdownStartedAt: Timestamp | null;
  /** End of the cancel window. */
  countdownEndsAt: Timestamp | null;
  /** When an incident with unsent initial messages stops being `sending`. */
  deadlineAt: Timestamp;
  /** When a countdown was restored after process death. */
  resumedAt: Timestamp | null;
  cancelledAt: Timestamp | null;
  stoppedAt: Timestamp | null;
  retractedAt: Timestamp | null;
  /** Whether the driver has closed the incident's alert screen. */
  isDismissed: boolean;

  /** The initial message as last submitted, or as a test would send it. Empty before that. */
  messageText: string;
  testResult: TestResult | null;
}

export interface IncidentRecord extends Incident {
  /** In creation order, so the emergency number precedes the contacts. */
  messages: OutgoingMessage[];
  /** In submission order. */
  deliveries: Delivery[];
}

/** One row of the history list. */
export interface IncidentSummary extends Incident {
  initialMessageCount: number;
  sentInitialMessageCount: number;
  /** Whether an initial message may have been sent without being confirmed. */
  hasUnconfirmedMessage: boolean;
  /** Whether a call was requested or a dialer opened. */
  hasStartedCall: boolean;
}

export function createIncident(id: string, type: IncidentType, now: Timestamp): IncidentRecord {
  return {
    id,
    type,
    state: 'received',
    phase: 'active',
    severity: null,
    deviceEventAt: now,
    appReceivedAt: now,
    lat: null,
    lon: null,
    accuracyM: null,
    address: null,
    locationQuality: 'none',
    locatedAt: null,
    latestFix: null,
    headingDeg: null,
    countdownStartedAt: null,
    countdownEndsAt: null,
    deadlineAt: now + DISPATCH_DEADLINE_MS,
    resumedAt: null,
    cancelledAt: null,
    stoppedAt: null,
    retractedAt: null,
    isDismissed: false,
    messageText: '',
    testResult: null,
    messages: [],
    deliveries: [],
  };
}
