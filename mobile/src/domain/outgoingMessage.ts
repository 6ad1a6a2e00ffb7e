import type { FailureReason, SmsChannel } from './delivery';
import type { LocationFix } from './location';
import type { Recipient } from './recipient';
import type { Timestamp } from './time';

export const INITIAL_MESSAGE_KINDS = ['crash_alert', 'sos_alert', 'manual_alert'] as const;

/** Follow-ups that add detail, and so get the smallest share of Android's SMS limit. */
const SUPPLEMENT_KINDS = ['crash_details', 'contact_instructions', 'location_link'] as const;

export type InitialMessageKind = (typeof INITIAL_MESSAGE_KINDS)[number];

export type MessageKind =
  InitialMessageKind | (typeof SUPPLEMENT_KINDS)[number] | 'location_update' | 'alert_retraction';

/** `rejected`: the server refused the recipient and the platform has no native SMS. */
export type MessageStatus = 'pending' | 'sent' | 'delivered' | 'rejected' | 'stopped' | 'expired';

export type LocationUpdateReason = 'better_fix' | 'movement';

/** One kind of text for one recipient of one incident. */
export interface OutgoingMessage {
  id: string;
  incidentId: string;
  kind: MessageKind;
  updateReason: LocationUpdateReason | null;
  recipient: Recipient;
  status: MessageStatus;
  createdAt: Timestamp;
  sentAt: Timestamp | null;
  sentChannel: SmsChannel | null;

  /** The text of the latest attempt, and the fix that it reported. */
  text: string | null;
  reportedFix: LocationFix | null;

  /** Null when the message is not pending or has no automatic route. */
  nextAttemptAt: Timestamp | null;
  nativeDueAt: Timestamp;
  gatewayDueAt: Timestamp;
  /** The latest attempt, while its result is outstanding. It delays the other channel. */
  openAttempt: { deliveryId: string; submittedAt: Timestamp } | null;
  nativeAttemptCount: number;
  gatewayAttemptCount: number;
  /** Native attempts since the radio last answered. */
  unansweredNativeCount: number;
  /** Attempts that have not definitely failed: in flight, queued, or with no result. */
  unconfirmedAttemptCount: number;
  /** The SIM for the next native attempt; null selects the preferred one. */
  simId: number | null;
  isGatewayRejected: boolean;
  /** Null before the first result, and while the server reports the text as queued. */
  lastFailureReason: FailureReason | null;

  /** True while only the driver can send this text, through the composer. */
  needsManualSend: boolean;
  manualPromptAt: Timestamp | null;
  composerOpenedAt: Timestamp | null;
}

export type MessageDraft = Pick<OutgoingMessage, 'kind' | 'recipient'> &
  Partial<Pick<OutgoingMessage, 'updateReason'>>;

/** Networks reorder texts that are submitted together, so a supplement trails its alert. */
const SUPPLEMENT_DELAY_MS = 2000;

export function createMessage(
  id: string,
  incidentId: string,
  draft: MessageDraft,
  now: Timestamp,
): OutgoingMessage {
  const dueAt = isSupplement(draft) ? now + SUPPLEMENT_DELAY_MS : now;
  return {
    id,
    incidentId,
    kind: draft.kind,
    updateReason: draft.updateReason ?? null,
    recipient: draft.recipient,
    status: 'pending',
    createdAt: now,
    sentAt: null,
    sentChannel: null,
    text: null,
    reportedFix: null,
    nextAttemptAt: dueAt,
    nativeDueAt: dueAt,
    gatewayDueAt: dueAt,
    openAttempt: null,
    nativeAttemptCount: 0,
    gatewayAttemptCount: 0,
    unansweredNativeCount: 0,
    unconfirmedAttemptCount: 0,
    simId: null,
    isGatewayRejected: false,
    lastFailureReason: null,
    needsManualSend: false,
    manualPromptAt: null,
    composerOpenedAt: null,
  };
}

export function isInitialMessage({ kind }: { kind: MessageKind }): boolean {
  return INITIAL_MESSAGE_KINDS.some((initialKind) => initialKind === kind);
}

export function isSupplement({ kind }: { kind: MessageKind }): boolean {
  return SUPPLEMENT_KINDS.some((supplementKind) => supplementKind === kind);
}

export function isRetraction({ kind }: { kind: MessageKind }): boolean {
  return kind === 'alert_retraction';
}

export function isPending(message: OutgoingMessage): boolean {
  return message.status === 'pending';
}

/** False for a pending message that the server rejected and that waits for the SMS permission. */
export function canSendAutomatically(message: OutgoingMessage): boolean {
  return isPending(message) && !(message.isGatewayRejected && message.nextAttemptAt === null);
}

export function isSent(message: OutgoingMessage): boolean {
  return message.status === 'sent' || message.status === 'delivered';
}

/** Whether an attempt other than the one in flight may have sent the text. */
export function hasUnconfirmedAttempt(message: OutgoingMessage): boolean {
  return message.unconfirmedAttemptCount > (message.openAttempt === null ? 0 : 1);
}

export function mayHaveBeenSent(message: OutgoingMessage): boolean {
  return (
    isSent(message) || message.unconfirmedAttemptCount > 0 || message.composerOpenedAt !== null
  );
}
