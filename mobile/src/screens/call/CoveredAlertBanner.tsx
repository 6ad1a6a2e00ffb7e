import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useRuntime } from '../../context/RuntimeContext';
import { selectPresentedIncident } from '../../domain/incidentQueries';
import { useAppState } from '../../hooks/useAppState';
import { useIncidents } from '../../hooks/useIncidents';
import { selectEmergencyNumbers } from '../../runtime/selectors';
import { describeDelivery } from '../alert/describeDelivery';
import type { IncidentProps } from '../alert/IncidentProps';

/** The status of an alert whose screen is behind the emergency call's. */
export function CoveredAlertBanner({ incident }: IncidentProps): ReactElement | null {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const emergencyNumbers = useAppState(selectEmergencyNumbers);
  const coveredIncident = useIncidents((incidents) =>
    selectPresentedIncident(incidents.filter(({ id }) => id !== incident.id)),
  );
  if (coveredIncident === null || coveredIncident.messages.length === 0) return null;

  const { icon, tone, title } = describeDelivery(t, coveredIncident, emergencyNumbers);
  return (
    <Banner
      icon={icon}
      tone={tone}
      title={title}
      action={{ label: t('call.viewAlert'), onPress: () => alerts.dismissIncident(incident.id) }}
    />
  );
}
