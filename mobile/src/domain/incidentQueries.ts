import type { Delivery } from './delivery';
import type { Incident, IncidentRecord, IncidentSummary } from './incident';
import {
  hasUnconfirmedAttempt,
  isInitialMessage,
  isPending,
  isSent,
  mayHaveBeenSent,
  type OutgoingMessage,
} from './outgoingMessage';

export function isInCountdown(incident: Incident): boolean {
  return incident.state === 'countdown';
}

/** Whether the driver has said that no more of the alert should go out. */
export function isEndedByDriver({ cancelledAt, stoppedAt, retractedAt }: Incident): boolean {
  return cancelledAt !== null || stoppedAt !== null || retractedAt !== null;
}

export function getInitialMessages(incident: IncidentRecord): OutgoingMessage[] {
  return incident.messages.filter(isInitialMessage);
}

export function hasPendingMessages(incident: IncidentRecord): boolean {
  return incident.messages.some(isPending);
}

export function getCalls(incident: IncidentRecord): Delivery[] {
  return incident.deliveries.filter((delivery) => delivery.channel === 'call');
}

export function hasStartedCall(incident: IncidentRecord): boolean {
  return getCalls(incident).some((call) => call.status !== 'failed');
}

/** Whether anybody was, or may have been, alerted and has not been told that the driver is OK. */
export function canRetract(incident: IncidentRecord): boolean {
  return (
    incident.phase !== 'archived' &&
    incident.retractedAt === null &&
    getInitialMessages(incident).some(mayHaveBeenSent)
  );
}

export function summarizeIncident(record: IncidentRecord): IncidentSummary {
  const initialMessages = getInitialMessages(record);
  return {
    ...record,
    initialMessageCount: initialMessages.length,
    sentInitialMessageCount: initialMessages.filter(isSent).length,
    hasUnconfirmedMessage: initialMessages.some(
      (message) =>
        !isSent(message) && (hasUnconfirmedAttempt(message) || message.composerOpenedAt !== null),
    ),
    hasStartedCall: hasStartedCall(record),
  };
}

function isSosDuringCountdown(sos: IncidentRecord, crash: IncidentRecord): boolean {
  const dispatchedAt = crash.messages[0]?.createdAt ?? 0;
  return (
    sos.type === 'sos' &&
    crash.type === 'crash' &&
    sos.appReceivedAt >= crash.appReceivedAt &&
    sos.appReceivedAt < dispatchedAt
  );
}

/**
 * The incident whose screen is in front: a countdown, else the newest that is not dismissed. An
 * SOS that was pressed during a countdown also stays behind that crash's delivery status.
 */
export function selectPresentedIncident(
  incidents: readonly IncidentRecord[],
): IncidentRecord | null {
  const candidates = incidents.filter(({ isDismissed }) => !isDismissed);
  return (
    incidents.find(isInCountdown) ??
    candidates.findLast(
      (incident) => !candidates.some((other) => isSosDuringCountdown(incident, other)),
    ) ??
    null
  );
}
