import type { IncidentPhase, IncidentRecord, IncidentState } from './incident';
import { getInitialMessages, hasStartedCall, isInCountdown } from './incidentQueries';
import { getTrackingEndsAt } from './locationTracking';
import {
  canSendAutomatically,
  isPending,
  isSent,
  type MessageStatus,
  type OutgoingMessage,
} from './outgoingMessage';
import type { Timestamp } from './time';

/** After the countdown, the state follows from the initial messages and, for an SOS, the call. */
export function deriveIncidentState(incident: IncidentRecord, now: Timestamp): IncidentState {
  if (incident.state === 'countdown' || incident.state === 'cancelled') return incident.state;

  const messages = getInitialMessages(incident);
  const outcomes = messages.map(isSent);
  if (incident.type === 'sos') outcomes.push(hasStartedCall(incident));

  if (outcomes.length === 0) return 'received';
  if (outcomes.every(Boolean)) return 'sent';
  if (now < incident.deadlineAt && messages.some(isPending)) return 'sending';
  return outcomes.some(Boolean) ? 'partial' : 'failed';
}

export function deriveIncidentPhase(incident: IncidentRecord, now: Timestamp): IncidentPhase {
  if (isInCountdown(incident) || incident.messages.some(canSendAutomatically)) return 'active';
  if (incident.phase !== 'active') return incident.phase;
  return now < getTrackingEndsAt(incident) ? 'active' : 'idle';
}

/** Ends every pending message, and withdraws every offer to send one through the composer. */
export function endMessages(
  messages: readonly OutgoingMessage[],
  status: Extract<MessageStatus, 'stopped' | 'expired'>,
): OutgoingMessage[] {
  return messages.map((message) => ({
    ...message,
    status: isPending(message) ? status : message.status,
    nextAttemptAt: null,
    needsManualSend: false,
  }));
}

export function getExpiryChanges(incident: IncidentRecord): Partial<IncidentRecord> {
  return {
    phase: 'archived',
    isDismissed: true,
    messages: endMessages(incident.messages, 'expired'),
  };
}
