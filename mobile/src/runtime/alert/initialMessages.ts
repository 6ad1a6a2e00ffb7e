import { getInitialMessages } from '../../domain/incidentQueries';
import type { InitialMessageKind, MessageDraft } from '../../domain/outgoingMessage';
import type { Recipient } from '../../domain/recipient';
import type { RuntimeContext } from '../RuntimeContext';

/** Queues the alert for each number that does not have one in this incident yet. */
export function enqueueInitialMessages(
  { incidents }: RuntimeContext,
  incidentId: string,
  kind: InitialMessageKind,
  recipients: readonly Recipient[],
): void {
  const incident = incidents.findIncident(incidentId);
  if (incident === undefined) return;
  const queuedNumbers = new Set(
    getInitialMessages(incident).map(({ recipient }) => recipient.number),
  );
  const drafts: MessageDraft[] = [];
  for (const recipient of recipients) {
    if (queuedNumbers.has(recipient.number)) continue;
    // `recipients` holds the emergency text number twice when it is also saved as a contact.
    queuedNumbers.add(recipient.number);
    drafts.push({ kind, recipient });
  }
  incidents.addMessages(incidentId, drafts);
}
