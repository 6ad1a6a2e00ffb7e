import { useTranslation } from 'react-i18next';

import type { BannerProps } from '../../components/Banner';
import { useRuntime } from '../../context/RuntimeContext';
import { getCurrentMessages, getDeliveryProgress } from '../../domain/deliveryProgress';
import type { IncidentRecord } from '../../domain/incident';
import { hasPendingMessages } from '../../domain/incidentQueries';
import { formatClockTime } from '../../domain/time';
import { useIncidents } from '../../hooks/useIncidents';

function hasUnsentTexts(incident: IncidentRecord): boolean {
  return (
    hasPendingMessages(incident) ||
    getDeliveryProgress(getCurrentMessages(incident)) === 'needs_manual_send'
  );
}

/** The newest incident with unsent texts, else the newest that may still send a follow-up. */
function findOngoingAlert(incidents: IncidentRecord[]): IncidentRecord | undefined {
  return (
    incidents.findLast(hasUnsentTexts) ??
    incidents.findLast(({ phase, messages }) => phase === 'active' && messages.length > 0)
  );
}

/** The way back to an alert whose screen the driver has closed. */
export function useIncidentNotice(): BannerProps | null {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const alert = useIncidents((incidents) => {
    const incident = findOngoingAlert(incidents.filter(({ isDismissed }) => isDismissed));
    if (!incident) return null;
    return {
      id: incident.id,
      startedAt: incident.appReceivedAt,
      isUnsent: hasUnsentTexts(incident),
    };
  });
  if (alert === null) return null;

  const title = t('home.incident.title');
  const label = t('home.incident.view');
  return {
    title,
    message: alert.isUnsent
      ? t('home.incident.unsent')
      : t('home.incident.started', { time: formatClockTime(alert.startedAt) }),
    tone: alert.isUnsent ? 'critical' : 'brand',
    icon: 'radio',
    action: {
      label,
      accessibilityLabel: `${label}: ${title}`,
      onPress: () => alerts.showIncident(alert.id),
    },
  };
}
