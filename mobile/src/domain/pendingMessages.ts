import type { IncidentRecord } from './incident';
import { isInCountdown } from './incidentQueries';
import { isInitialMessage, isPending, isSupplement, type OutgoingMessage } from './outgoingMessage';

export interface QueueEntry {
  incident: IncidentRecord;
  message: OutgoingMessage;
}

/** A repeated countdown suspends its incident's messages. */
export function listPendingMessages(incidents: readonly IncidentRecord[]): QueueEntry[] {
  return incidents
    .filter((incident) => !isInCountdown(incident))
    .flatMap((incident) =>
      incident.messages.filter(isPending).map((message) => ({ incident, message })),
    );
}

function getPriority(message: OutgoingMessage): number {
  if (isInitialMessage(message)) return 0;
  return isSupplement(message) ? 2 : 1;
}

/** Initial messages first and supplements last; within each, the newest incident first. */
export function compareByPriority(first: QueueEntry, second: QueueEntry): number {
  return (
    getPriority(first.message) - getPriority(second.message) ||
    second.incident.appReceivedAt - first.incident.appReceivedAt
  );
}

/** Breaks priority ties by waiting time, so that Android's SMS limit starves no recipient. */
export function compareByPriorityAndDueTime(first: QueueEntry, second: QueueEntry): number {
  return compareByPriority(first, second) || first.message.nativeDueAt - second.message.nativeDueAt;
}
