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
import { formatRecipientNames } from '../../i18n/formatters';

const HEADER_STYLES: Record<DeliveryProgress, Pick<StatusHeaderProps, 'icon' | 'tone'>> = {
  sending: { icon: 'send', tone: 'brand' },
  retrying: { icon: 'refresh-cw', tone: 'warning' },
  partial: { icon: 'refresh-cw', tone: 'warning' },
  needs_manual_send: { icon: 'message-square', tone: 'warning' },
  composer_opened: { icon: 'message-square', tone: 'warning' },
  sent: { icon: 'check', tone: 'success' },
  stopped: { icon: 'slash', tone: 'neutral' },
};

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
      return t(`alert.explanation.${subject}Sent`, { time, number });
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
      const explanation = t(`alert.explanation.${progress}`, { names });
      const sentNames = formatNames(t, messages.filter(isSent));
      return sentNames
        ? `${t('alert.explanation.sentTo', { names: sentNames })} ${explanation}`
        : explanation;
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
  // The network accepts a text to an emergency number that takes none.
  const hasReachedNobody =
    textStatus === 'unavailable' &&
    messages.every(({ recipient }) => recipient.role === 'emergency');
  if (progress === 'sent' && hasReachedNobody && incident.retractedAt === null) {
    return { icon: 'phone-call', tone: 'critical', title: t('alert.title.reachedNobody') };
  }

  const titles = messages.some(isRetraction) ? 'alert.retractionTitle' : 'alert.title';
  const isUnconfirmed = progress === 'retrying' && messages.some(hasUnconfirmedAttempt);
  const counts = { sentCount: messages.filter(isSent).length, totalCount: messages.length };
  return {
    ...HEADER_STYLES[progress],
    title: t(`${titles}.${isUnconfirmed ? 'unconfirmed' : progress}`, counts),
    message: explainProgress(t, incident, callNumber),
  };
}
