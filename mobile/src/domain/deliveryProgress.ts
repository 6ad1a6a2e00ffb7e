import type { IncidentRecord } from './incident';
import { getInitialMessages } from './incidentQueries';
import {
  isPending,
  isRetraction,
  isSent,
  mayHaveBeenSent,
  type OutgoingMessage,
} from './outgoingMessage';

/** One attempt on each channel. */
const FAILOVER_ATTEMPT_COUNT = 2;

/** What the driver can be told about one text. `unconfirmed` has ended, but may have been sent. */
export type MessageProgress =
  | 'sending'
  | 'retrying'
  | 'needs_manual_send'
  | 'composer_opened'
  | 'sent'
  | 'delivered'
  | 'unconfirmed'
  | 'not_sent';

/** What the driver can be told about a set of texts. `partial` and `retrying` keep retrying. */
export type DeliveryProgress =
  'sending' | 'retrying' | 'partial' | 'needs_manual_send' | 'composer_opened' | 'sent' | 'stopped';

export function getAttemptCount(message: OutgoingMessage): number {
  return message.nativeAttemptCount + message.gatewayAttemptCount;
}

/** Whether an attempt has failed and another will follow. The first failover does not count. */
export function isRetrying(message: OutgoingMessage): boolean {
  if (!isPending(message) || message.lastFailureReason === null) return false;
  if (message.openAttempt !== null) return getAttemptCount(message) > FAILOVER_ATTEMPT_COUNT;
  return message.nextAttemptAt !== null;
}

export function getMessageProgress(message: OutgoingMessage): MessageProgress {
  if (message.status === 'sent' || message.status === 'delivered') return message.status;
  if (message.composerOpenedAt !== null) return 'composer_opened';
  if (message.needsManualSend) return 'needs_manual_send';
  if (isPending(message)) return isRetrying(message) ? 'retrying' : 'sending';
  return mayHaveBeenSent(message) ? 'unconfirmed' : 'not_sent';
}

export function getDeliveryProgress(messages: readonly OutgoingMessage[]): DeliveryProgress {
  if (messages.length === 0) return 'sending';
  if (messages.every(isSent)) return 'sent';
  const progressValues = messages.map(getMessageProgress);
  if (progressValues.includes('needs_manual_send')) return 'needs_manual_send';
  if (progressValues.includes('retrying')) return messages.some(isSent) ? 'partial' : 'retrying';
  if (progressValues.includes('sending')) return 'sending';
  return messages.some(({ needsManualSend }) => needsManualSend) ? 'composer_opened' : 'stopped';
}

/** The texts that an incident's status is about: its retraction if it has one, else its alert. */
export function getCurrentMessages(incident: IncidentRecord): OutgoingMessage[] {
  const retractions = incident.messages.filter(isRetraction);
  return retractions.length > 0 ? retractions : getInitialMessages(incident);
}

/** Whether texts are being retried and the radio's latest answer was that it has no service. */
export function isWaitingForService(incident: IncidentRecord): boolean {
  const latestRadioResult = incident.deliveries.findLast(
    ({ channel, status }) => channel === 'native_sms' && status !== 'queued',
  );
  return (
    latestRadioResult?.failureReason === 'no_service' &&
    getCurrentMessages(incident).some(isRetrying)
  );
}

export function isEveryContactTextFailing(incident: IncidentRecord): boolean {
  const messages = getCurrentMessages(incident).filter(
    ({ recipient }) => recipient.role === 'contact',
  );
  return messages.length > 0 && messages.every(isRetrying);
}
