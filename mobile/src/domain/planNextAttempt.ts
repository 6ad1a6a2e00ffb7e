import type { SmsChannel } from './delivery';
import type { OutgoingMessage } from './outgoingMessage';
import { MINUTE_MS, SECOND_MS, type Timestamp } from './time';

/** How long an attempt with no result keeps the other channel waiting. */
export const FAILOVER_DELAY_MS = 5 * SECOND_MS;

const FAST_RETRY_INTERVAL_MS = 10 * SECOND_MS;
const FAST_RETRY_DURATION_MS = 15 * MINUTE_MS;

/** The earliest time at which each channel can take the message; null when it cannot at all. */
export interface ChannelAvailability {
  nativeAt: Timestamp | null;
  gatewayAt: Timestamp | null;
}

export interface AttemptPlan {
  channel: SmsChannel;
  at: Timestamp;
}

export function getRetryIntervalMs(message: OutgoingMessage, now: Timestamp): number {
  return now - message.createdAt < FAST_RETRY_DURATION_MS ? FAST_RETRY_INTERVAL_MS : MINUTE_MS;
}

/**
 * Each channel has its own retry schedule. The one that has been due longer goes next, native SMS
 * on a tie, and only after the open attempt has failed or `FAILOVER_DELAY_MS` has passed.
 */
export function planNextAttempt(
  message: OutgoingMessage,
  { nativeAt, gatewayAt }: ChannelAvailability,
): AttemptPlan | null {
  const nativeDueAt = Math.max(message.nativeDueAt, nativeAt ?? Infinity);
  const gatewayDueAt = message.isGatewayRejected
    ? Infinity
    : Math.max(message.gatewayDueAt, gatewayAt ?? Infinity);
  const dueAt = Math.min(nativeDueAt, gatewayDueAt);
  if (dueAt === Infinity) return null;

  const failoverAt = message.openAttempt ? message.openAttempt.submittedAt + FAILOVER_DELAY_MS : 0;
  return {
    channel: nativeDueAt <= gatewayDueAt ? 'native_sms' : 'gateway_sms',
    at: Math.max(dueAt, failoverAt),
  };
}
