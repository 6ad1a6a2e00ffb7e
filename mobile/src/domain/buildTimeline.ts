import type { Delivery, SmsChannel } from './delivery';
import { INCIDENT_LIFETIME_MS, type IncidentRecord } from './incident';
import { getCalls } from './incidentQueries';
import {
  isInitialMessage,
  isPending,
  isRetraction,
  isSent,
  isSupplement,
  type OutgoingMessage,
} from './outgoingMessage';
import type { Recipient } from './recipient';
import { SECOND_MS, type Timestamp } from './time';

/** Texts that were sent this soon after the first of their group share its entry. */
const SENT_GROUP_WINDOW_MS = 10 * SECOND_MS;

export type Milestone =
  'started' | 'located' | 'resumed' | 'cancelled' | 'stopped' | 'retracted' | 'expired';
export type TextPurpose = 'alert' | 'supplement' | 'location_update' | 'retraction';
export type TextResult = 'sent' | 'failed' | 'unconfirmed' | 'composer_opened';
export type CallResult = 'dialer_opened' | 'requested' | 'failed';

export type TimelineSubject =
  | { type: 'milestone'; milestone: Milestone }
  | { type: 'text'; purpose: TextPurpose; result: TextResult; sentChannel?: SmsChannel | null }
  | { type: 'call'; result: CallResult };

export type NamedNumber = Pick<Recipient, 'number' | 'name'>;

interface TimelineEvent {
  subject: TimelineSubject;
  at: Timestamp;
  recipient?: NamedNumber;
  attempt?: Delivery;
}

export interface TimelineEntry {
  id: string;
  subject: TimelineSubject;
  /** The time of the first event in the group. */
  at: Timestamp;
  recipients: NamedNumber[];
  /** The calls, or the failed and unconfirmed texts, in submission order. */
  attempts: Delivery[];
}

function listMilestones(incident: IncidentRecord): TimelineEvent[] {
  const hasExpired = incident.messages.some(({ status }) => status === 'expired');
  const milestones: [Milestone, Timestamp | null][] = [
    ['started', incident.appReceivedAt],
    ['located', incident.locatedAt],
    ['resumed', incident.resumedAt],
    ['cancelled', incident.cancelledAt],
    ['stopped', incident.stoppedAt],
    ['retracted', incident.retractedAt],
    ['expired', hasExpired ? incident.appReceivedAt + INCIDENT_LIFETIME_MS : null],
  ];
  return milestones.flatMap(([milestone, at]) =>
    at === null ? [] : [{ subject: { type: 'milestone', milestone }, at }],
  );
}

function getCallResult(call: Delivery): CallResult {
  if (call.status === 'failed') return 'failed';
  return call.callMode === 'direct' ? 'requested' : 'dialer_opened';
}

function toCallEvent(call: Delivery): TimelineEvent {
  return {
    subject: { type: 'call', result: getCallResult(call) },
    at: call.at,
    recipient: { number: call.recipient, name: call.recipientName },
    attempt: call,
  };
}

function getTextPurpose(message: OutgoingMessage): TextPurpose {
  if (isInitialMessage(message)) return 'alert';
  if (isSupplement(message)) return 'supplement';
  return isRetraction(message) ? 'retraction' : 'location_update';
}

/** Null for an attempt that is in flight, or that the message's own `sent` event covers. */
function getAttemptResult(attempt: Delivery, message: OutgoingMessage): TextResult | null {
  if (attempt.status === 'failed') {
    return attempt.failureReason === 'no_result' ? 'unconfirmed' : 'failed';
  }
  const isInFlight = isPending(message) && message.openAttempt?.deliveryId === attempt.id;
  return isInFlight || isSent(message) ? null : 'unconfirmed';
}

function listTextEvents(message: OutgoingMessage, deliveries: Delivery[]): TimelineEvent[] {
  const { recipient, sentAt, sentChannel, composerOpenedAt } = message;
  const text = { type: 'text', purpose: getTextPurpose(message) } as const;
  // The route and retries of a sent supplement would only repeat those of its alert.
  if (sentAt !== null && isSupplement(message)) {
    return [{ subject: { ...text, result: 'sent' }, at: sentAt, recipient }];
  }

  const events: TimelineEvent[] = [];
  for (const attempt of deliveries.filter(({ messageId }) => messageId === message.id)) {
    const result = getAttemptResult(attempt, message);
    if (result) events.push({ subject: { ...text, result }, at: attempt.at, recipient, attempt });
  }
  if (composerOpenedAt !== null) {
    const subject = { ...text, result: 'composer_opened' } as const;
    events.push({ subject, at: composerOpenedAt, recipient });
  }
  if (sentAt !== null) {
    events.push({ subject: { ...text, result: 'sent', sentChannel }, at: sentAt, recipient });
  }
  return events;
}

function canJoinEntry({ subject, at }: TimelineEvent, entry: TimelineEntry): boolean {
  const isSentText = subject.type === 'text' && subject.result === 'sent';
  return !isSentText || at - entry.at <= SENT_GROUP_WINDOW_MS;
}

function groupEvents(events: TimelineEvent[]): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  const latestEntryBySubject = new Map<string, TimelineEntry>();
  for (const event of events) {
    const { subject, at, recipient, attempt } = event;
    const subjectKey = Object.values(subject).join(':');
    let entry = latestEntryBySubject.get(subjectKey);
    if (!entry || !canJoinEntry(event, entry)) {
      entry = { id: `${subjectKey}:${at}`, subject, at, recipients: [], attempts: [] };
      entries.push(entry);
      latestEntryBySubject.set(subjectKey, entry);
    }
    if (attempt) entry.attempts.push(attempt);
    if (recipient && !entry.recipients.some(({ number }) => number === recipient.number)) {
      entry.recipients.push(recipient);
    }
  }
  return entries;
}

/** Returns entries oldest first. Their count does not grow with the number of retries. */
export function buildTimeline(incident: IncidentRecord): TimelineEntry[] {
  const events = [
    ...listMilestones(incident),
    ...getCalls(incident).map(toCallEvent),
    ...incident.messages.flatMap((message) => listTextEvents(message, incident.deliveries)),
  ];
  return groupEvents(events.sort((first, second) => first.at - second.at));
}
