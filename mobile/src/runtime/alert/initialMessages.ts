import { getInitialMessages } from '../../domain/incidentQueries';
import type { InitialMessageKind } from '../../domain/outgoingMessage';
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
  const alertedNumbers = getInitialMessages(incident).map(({ recipient }) => recipient.number);
  const drafts = recipients
    .filter(({ number }) => !alertedNumbers.includes(number))
    // The emergency text number can also be saved as a contact.
    .filter(
      (recipient) => recipients.find(({ number }) => number === recipient.number) === recipient,
    )
    .map((recipient) => ({ kind, recipient }));
  incidents.addMessages(incidentId, drafts);
}
