import type { TFunction } from 'i18next';

import type { StatusHeaderProps } from '../../components/StatusHeader';
import {
  getCurrentMessages,
  getDeliveryProgress,
  isRetrying,
  isWaitingForService,
  type DeliveryProgress,
} from '../../domain/deliveryProgress';
import type { EmergencyNumbers } from '../../domain/emergencyNumbers';
import type { IncidentRecord } from '../../domain/incident';
import {
  hasUnconfirmedAttempt,
  isRetraction,
  isSent,
  type OutgoingMessage,
} from '../../domain/outgoingMessage';
import { formatClockTime } from '../../domain/time';
import { formatRecipientNames, joinSentences } from '../../i18n/formatters';

const HEADER_STYLES: Record<DeliveryProgress, Pick<StatusHeaderProps, 'icon' | 'tone'>> = {
  sending: { icon: 'send', tone: 'brand' },
  retrying: { icon: 'refresh-cw', tone: 'warning' },
  partial: { icon: 'refresh-cw', tone: 'warning' },
  needs_manual_send: { icon: 'message-square', tone: 'warning' },
  composer_opened: { icon: 'message-square', tone: 'warning' },
  sent: { icon: 'check', tone: 'success' },
  stopped: { icon: 'slash', tone: 'neutral' },
};

function isEmergencyText({ recipient }: OutgoingMessage): boolean {
  return recipient.role === 'emergency';
}

function formatNames(t: TFunction, messages: OutgoingMessage[]): string {
  return formatRecipientNames(
    t,
    messages.map(({ recipient }) => recipient),
  );
}

function explainProgress(t: TFunction, incident: IncidentRecord, number: string): string {
  const messages = getCurrentMessages(incident);
  const subject = messages.some(isRetraction) ? 'retraction' : 'alert';
  const progress = getDeliveryProgress(messages);
  switch (progress) {
    case 'sending':
      return t(`alert.explanation.${subject}Sending`, { number });
    case 'sent': {
      const time = formatClockTime(Math.max(...messages.map(({ sentAt }) => sentAt ?? 0)));
      return joinSentences(
        t(`alert.explanation.${subject}Sent`, { time, number }),
        subject === 'retraction' &&
          messages.some(isEmergencyText) &&
          t('alert.explanation.emergencyCallback', { number }),
      );
    }
    case 'retrying':
    case 'partial':
      if (isWaitingForService(incident)) return t('alert.explanation.noSignal');
      return t('alert.explanation.retrying', {
        names: formatNames(t, messages.filter(isRetrying)),
      });
    case 'needs_manual_send':
    case 'composer_opened': {
      const names = formatNames(
        t,
        messages.filter(({ needsManualSend }) => needsManualSend),
      );
      const sentNames = formatNames(t, messages.filter(isSent));
      return joinSentences(
        sentNames && t('alert.explanation.sentTo', { names: sentNames }),
        t(`alert.explanation.${progress}`, { names }),
      );
    }
    case 'stopped':
      return t('alert.explanation.stopped', { number });
  }
}

/** Summarizes the alert's texts, or the retraction's once there is one. */
export function describeDelivery(
  t: TFunction,
  incident: IncidentRecord,
  { callNumber, textStatus }: EmergencyNumbers,
): StatusHeaderProps {
  const messages = getCurrentMessages(incident);
  const progress = getDeliveryProgress(messages);
  const message = explainProgress(t, incident, callNumber);
  // The network accepts a text to an emergency number that takes none.
  const isEmergencyTextIgnored = textStatus === 'unavailable' && messages.some(isEmergencyText);
  if (progress === 'sent' && isEmergencyTextIgnored && incident.retractedAt === null) {
    return messages.every(isEmergencyText)
      ? { icon: 'phone-call', tone: 'critical', title: t('alert.title.reachedNobody') }
      : { icon: 'users', tone: 'warning', title: t('alert.title.sentToContacts'), message };
  }

  const titles = messages.some(isRetraction) ? 'alert.retractionTitle' : 'alert.title';
  const isUnconfirmed = progress === 'retrying' && messages.some(hasUnconfirmedAttempt);
  const counts = { sentCount: messages.filter(isSent).length, totalCount: messages.length };
  return {
    ...HEADER_STYLES[progress],
    title: t(`${titles}.${isUnconfirmed ? 'unconfirmed' : progress}`, counts),
    message,
  };
}
