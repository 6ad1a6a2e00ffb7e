import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallEmergencyButton } from '../../components/CallEmergencyButton';
import { StatusHeader } from '../../components/StatusHeader';
import { getCurrentMessages, isRetrying, isWaitingForService } from '../../domain/deliveryProgress';
import { useAppState } from '../../hooks/useAppState';
import { selectEmergencyNumbers } from '../../runtime/selectors';
import { DriverReadout } from '../call/DriverReadout';
import { LocationReadout } from '../call/LocationReadout';
import { ManualAlertButton } from '../call/ManualAlertButton';
import { AlertScreenLayout } from './AlertScreenLayout';
import { AnyNetworkBanner } from './AnyNetworkBanner';
import { describeDelivery } from './describeDelivery';
import { EmergencyTextBanner } from './EmergencyTextBanner';
import { ExitActions } from './ExitActions';
import type { IncidentProps } from './IncidentProps';
import { LocationCard } from './LocationCard';
import { RecipientStatusList } from './RecipientStatusList';
import { RetractionButton } from './RetractionButton';
import { RetryNowButton } from './RetryNowButton';

/** A manual alert's status replaces the emergency call screen, and so keeps that screen's content. */
function CallerDetails({ incident }: IncidentProps): ReactElement {
  if (incident.type !== 'manual') return <LocationCard incident={incident} />;
  return (
    <>
      <ManualAlertButton incident={incident} recipientRole="emergency" />
      <ManualAlertButton incident={incident} recipientRole="contact" />
      <LocationReadout incident={incident} />
      <DriverReadout />
    </>
  );
}

export function DeliveryStatusScreen({ incident }: IncidentProps): ReactElement {
  const { t } = useTranslation();
  const emergencyNumbers = useAppState(selectEmergencyNumbers);
  const messages = getCurrentMessages(incident);
  const hasRetries = messages.some(isRetrying);
  const needsHelp = incident.retractedAt === null;
  const hasEmergencyRecipient = messages.some(({ recipient }) => recipient.role === 'emergency');

  return (
    <AlertScreenLayout
      primaryAction={<CallEmergencyButton />}
      secondaryActions={
        <>
          {hasRetries ? <RetryNowButton /> : <RetractionButton incident={incident} />}
          <ExitActions incident={incident} closeLabel={t('common.close')} />
        </>
      }
    >
      <StatusHeader {...describeDelivery(t, incident, emergencyNumbers)} />
      {needsHelp && hasEmergencyRecipient && <EmergencyTextBanner />}
      <RecipientStatusList incident={incident} />
      {needsHelp && isWaitingForService(incident) && <AnyNetworkBanner />}
      {needsHelp && <CallerDetails incident={incident} />}
      {hasRetries && <RetractionButton incident={incident} />}
    </AlertScreenLayout>
  );
}
