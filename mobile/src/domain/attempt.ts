import type { AttemptResult, Delivery, SmsChannel } from './delivery';
import type { LocationFix } from './location';
import { isPending, isSent, type OutgoingMessage } from './outgoingMessage';
import { getRetryIntervalMs } from './planNextAttempt';
import { SECOND_MS, type Timestamp } from './time';

/** The delay before a native send with no result is repeated. It doubles each time. */
const NO_RESULT_REPEAT_DELAY_MS = 30 * SECOND_MS;

export interface Attempt {
  deliveryId: string;
  channel: SmsChannel;
  submittedAt: Timestamp;
  text: string;
}

type MessageChanges = Partial<OutgoingMessage>;

/** The text is part of the server's idempotency key, so it is fixed once it may have been sent. */
export function getFixedText(message: OutgoingMessage): string | null {
  return message.unconfirmedAttemptCount > 0 ? message.text : null;
}

/** Assumes that no result will come, so the stored message is right if the process dies now. */
export function getSubmissionChanges(
  message: OutgoingMessage,
  { deliveryId, channel, submittedAt, text }: Attempt,
  latestFix: LocationFix | null,
): MessageChanges {
  const changes: MessageChanges = {
    text,
    reportedFix: getFixedText(message) === null ? latestFix : message.reportedFix,
    openAttempt: { deliveryId, submittedAt },
    unconfirmedAttemptCount: message.unconfirmedAttemptCount + 1,
  };
  if (channel === 'gateway_sms') {
    return {
      ...changes,
      gatewayAttemptCount: message.gatewayAttemptCount + 1,
      gatewayDueAt: submittedAt + getRetryIntervalMs(message, submittedAt),
    };
  }
  return {
    ...changes,
    nativeAttemptCount: message.nativeAttemptCount + 1,
    unansweredNativeCount: message.unansweredNativeCount + 1,
    nativeDueAt: submittedAt + NO_RESULT_REPEAT_DELAY_MS * 2 ** message.unansweredNativeCount,
  };
}

/** A confirmation also counts for a stopped or expired message: that text did go out. */
export function getResultChanges(
  message: OutgoingMessage,
  attempt: Attempt,
  result: AttemptResult,
  now: Timestamp,
): MessageChanges {
  if (isSent(message)) return result.status === 'delivered' ? { status: 'delivered' } : {};

  const isOpenAttempt = message.openAttempt?.deliveryId === attempt.deliveryId;
  const openAttempt = isOpenAttempt ? null : message.openAttempt;
  if (result.status === 'queued') return { openAttempt, lastFailureReason: null };
  if (result.status === 'failed') {
    return {
      openAttempt,
      lastFailureReason: result.reason,
      unconfirmedAttemptCount:
        message.unconfirmedAttemptCount - (result.reason === 'no_result' ? 0 : 1),
      isGatewayRejected: message.isGatewayRejected || result.reason === 'recipient_rejected',
    };
  }
  return {
    status: result.status,
    sentAt: now,
    sentChannel: attempt.channel,
    openAttempt: null,
    nextAttemptAt: null,
    lastFailureReason: null,
    needsManualSend: false,
  };
}

/** Schedules the retry on the next SIM: at once if that SIM is untried. */
export function getNativeRetryChanges(
  message: OutgoingMessage,
  { submittedAt }: Attempt,
  simIds: readonly number[],
  failedSimId: number | null,
): MessageChanges {
  const failedSimIndex = simIds.findIndex((simId) => simId === failedSimId);
  const hasUntriedSim = message.nativeAttemptCount < simIds.length;
  return {
    simId: simIds[failedSimIndex + 1] ?? simIds[0] ?? null,
    unansweredNativeCount: 0,
    nativeDueAt: submittedAt + (hasUntriedSim ? 0 : getRetryIntervalMs(message, submittedAt)),
  };
}

/** A native send with no result keeps its delay, because repeating it may duplicate the text. */
export function getImmediateRetryChanges(message: OutgoingMessage, now: Timestamp): MessageChanges {
  return {
    gatewayDueAt: Math.min(message.gatewayDueAt, now),
    nativeDueAt:
      message.unansweredNativeCount > 0 ? message.nativeDueAt : Math.min(message.nativeDueAt, now),
  };
}

export function getDeliveryChanges(delivery: Delivery, result: AttemptResult): Partial<Delivery> {
  if (delivery.status === 'delivered') return {};
  return result.status === 'failed'
    ? { status: 'failed', failureReason: result.reason, error: result.error }
    : { status: result.status, failureReason: null, error: null };
}

/** Whether the server's latest answer for this message was `queued`. */
export function isQueuedOnServer(
  message: OutgoingMessage,
  deliveries: readonly Delivery[],
): boolean {
  if (!isPending(message) || message.gatewayAttemptCount === 0) return false;
  const latestResponse = deliveries.findLast(
    ({ id, messageId, channel }) =>
      messageId === message.id &&
      channel === 'gateway_sms' &&
      id !== message.openAttempt?.deliveryId,
  );
  return latestResponse?.status === 'queued';
}
