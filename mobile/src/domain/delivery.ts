import type { Recipient } from './recipient';
import type { Timestamp } from './time';

export type SmsChannel = 'native_sms' | 'gateway_sms';
export type DeliveryChannel = SmsChannel | 'call';

/**
 * `queued`: handed to the radio, the server or the dialer, with no outcome yet. A call stays
 * `queued`, because neither platform reports whether it connected.
 * `sent`: the radio confirmed every part, or the gateway's mail server accepted the message.
 * `delivered`: the network returned a delivery report.
 */
export type DeliveryStatus = 'queued' | 'sent' | 'delivered' | 'failed';

export type CallMode = 'direct' | 'dialer';

export type FailureReason =
  /** The radio is off or has no service. */
  | 'no_service'
  | 'radio_error'
  /** No answer came in time, so the text may have been sent. */
  | 'no_result'
  /** The phone has no data connection. */
  | 'offline'
  | 'server_error'
  /** The server will never text this recipient. */
  | 'recipient_rejected'
  /** The dialer cannot open from the background. */
  | 'app_in_background'
  /** The phone cannot place calls. */
  | 'call_unavailable';

/** One attempt at a text or a call. */
export interface Delivery {
  id: string;
  incidentId: string;
  /** Null for a call. */
  messageId: string | null;
  recipient: string;
  /** Null for the emergency number. */
  recipientName: string | null;
  channel: DeliveryChannel;
  callMode: CallMode | null;
  status: DeliveryStatus;
  failureReason: FailureReason | null;
  /** The raw error of the radio, server or dialer. */
  error: string | null;
  at: Timestamp;
}

export type AttemptResult =
  | { status: 'sent' | 'delivered' | 'queued' }
  | { status: 'failed'; reason: FailureReason; error: string };

export function createDelivery(
  id: string,
  incidentId: string,
  recipient: Recipient,
  channel: DeliveryChannel,
  at: Timestamp,
): Delivery {
  return {
    id,
    incidentId,
    messageId: null,
    recipient: recipient.number,
    recipientName: recipient.name,
    channel,
    callMode: null,
    status: 'queued',
    failureReason: null,
    error: null,
    at,
  };
}
