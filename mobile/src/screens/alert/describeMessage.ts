import type { TFunction } from 'i18next';

import type { StatusBadgeProps } from '../../components/StatusBadge';
import {
  getAttemptCount,
  getMessageProgress,
  isRetrying,
  type MessageProgress,
} from '../../domain/deliveryProgress';
import { hasUnconfirmedAttempt, isSent, type OutgoingMessage } from '../../domain/outgoingMessage';
import { formatClockTime, SECOND_MS, type Timestamp } from '../../domain/time';
import { joinDetails } from '../../i18n/formatters';

const BADGE_STYLES: Record<MessageProgress, Omit<StatusBadgeProps, 'label'>> = {
  sending: { tone: 'neutral', icon: 'loader' },
  retrying: { tone: 'warning' },
  needs_manual_send: { tone: 'warning' },
  composer_opened: { tone: 'warning' },
  sent: { tone: 'success', icon: 'check' },
  delivered: { tone: 'success', icon: 'check-circle' },
  unconfirmed: { tone: 'warning' },
  not_sent: { tone: 'critical', icon: 'x' },
};

interface MessageDescription {
  badge: StatusBadgeProps;
  detail: string;
}

function getBadge(t: TFunction, message: OutgoingMessage, now: Timestamp): StatusBadgeProps {
  const progress = getMessageProgress(message);
  const seconds = Math.ceil(((message.nextAttemptAt ?? now) - now) / SECOND_MS);
  if (progress === 'retrying' && message.openAttempt === null && seconds > 0) {
    return { ...BADGE_STYLES.retrying, label: t('alert.badge.retryIn', { seconds }) };
  }
  const key =
    progress === 'needs_manual_send' && hasUnconfirmedAttempt(message) ? 'unconfirmed' : progress;
  return { ...BADGE_STYLES[key], label: t(`alert.badge.${key}`) };
}

function describeSentMessage(
  t: TFunction,
  { recipient, sentChannel, sentAt }: OutgoingMessage,
): string {
  // The network also accepts a text for a center that takes none, and answers with a bounce-back.
  if (recipient.role === 'emergency' && sentChannel === 'native_sms')
    return t('alert.detail.checkReply');
  return joinDetails(
    sentChannel && t(`alert.channel.${sentChannel}`),
    sentAt !== null && formatClockTime(sentAt),
  );
}

function describeFailure(t: TFunction, message: OutgoingMessage): string {
  if (hasUnconfirmedAttempt(message)) return t('alert.detail.unconfirmed');
  return t(`alert.failure.${message.lastFailureReason ?? 'no_result'}`);
}

function getDetail(t: TFunction, message: OutgoingMessage): string {
  const progress = getMessageProgress(message);
  switch (progress) {
    case 'sent':
    case 'delivered':
      return describeSentMessage(t, message);
    case 'retrying':
      return joinDetails(
        describeFailure(t, message),
        t('alert.detail.tries', { count: getAttemptCount(message) }),
      );
    case 'needs_manual_send':
      return isRetrying(message)
        ? describeFailure(t, message)
        : t('alert.detail.needs_manual_send');
    case 'not_sent':
      return t(
        message.status === 'rejected'
          ? 'alert.failure.recipient_rejected'
          : 'alert.detail.not_sent',
      );
    default:
      return t(`alert.detail.${progress}`);
  }
}

/** `acceptsTexts` is false for an emergency number that is known to take no texts. */
export function describeMessage(
  t: TFunction,
  message: OutgoingMessage,
  now: Timestamp,
  acceptsTexts: boolean,
): MessageDescription {
  if (isSent(message) && !acceptsTexts) {
    return {
      badge: { ...BADGE_STYLES.unconfirmed, label: t('alert.badge.callInstead') },
      detail: t('alert.detail.takesNoTexts'),
    };
  }
  return { badge: getBadge(t, message, now), detail: getDetail(t, message) };
}
