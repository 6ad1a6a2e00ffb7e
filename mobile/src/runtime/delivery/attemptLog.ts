import {
  getDeliveryChanges,
  getResultChanges,
  getSubmissionChanges,
  type Attempt,
} from '../../domain/attempt';
import { createDelivery, type AttemptResult, type SmsChannel } from '../../domain/delivery';
import { isInitialMessage, type OutgoingMessage } from '../../domain/outgoingMessage';
import type { QueueEntry } from '../../domain/pendingMessages';
import type { RuntimeContext } from '../RuntimeContext';
import { getAttemptText } from './messageText';

export function recordSubmission(
  context: RuntimeContext,
  entry: QueueEntry,
  channel: SmsChannel,
): Attempt {
  const { adapters, clock, incidents } = context;
  const { incident, message } = entry;
  const attempt: Attempt = {
    deliveryId: adapters.random.createId(),
    channel,
    submittedAt: clock.getTime(),
    text: getAttemptText(context, entry),
  };
  incidents.addDelivery({
    ...createDelivery(
      attempt.deliveryId,
      incident.id,
      message.recipient,
      channel,
      attempt.submittedAt,
    ),
    messageId: message.id,
  });
  incidents.updateMessage(message, getSubmissionChanges(message, attempt, incident.latestFix));
  if (isInitialMessage(message)) {
    incidents.updateIncident(incident.id, { messageText: attempt.text });
  }
  return attempt;
}

/** One attempt can have several results: `no_result`, then `sent`, then `delivered`. */
export function recordResult(
  { clock, incidents }: RuntimeContext,
  message: OutgoingMessage,
  attempt: Attempt,
  result: AttemptResult,
): void {
  incidents.updateDelivery(message.incidentId, attempt.deliveryId, (delivery) =>
    getDeliveryChanges(delivery, result),
  );
  incidents.updateMessage(message, (current) =>
    getResultChanges(current, attempt, result, clock.getTime()),
  );
}
