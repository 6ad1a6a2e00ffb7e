import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackBar } from '../../components/BackBar';
import { CallEmergencyButton } from '../../components/CallEmergencyButton';
import { ErrorBanner } from '../../components/ErrorBanner';
import { SectionLabel } from '../../components/SectionLabel';
import { useRuntime } from '../../context/RuntimeContext';
import { getCalls } from '../../domain/incidentQueries';
import { useAppState } from '../../hooks/useAppState';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { selectEmergencyNumbers } from '../../runtime/selectors';
import { AlertScreenLayout } from '../alert/AlertScreenLayout';
import { AnyNetworkBanner } from '../alert/AnyNetworkBanner';
import { EmergencyTextBanner } from '../alert/EmergencyTextBanner';
import type { IncidentProps } from '../alert/IncidentProps';
import { CoveredAlertBanner } from './CoveredAlertBanner';
import { DriverReadout } from './DriverReadout';
import { LocationReadout } from './LocationReadout';
import { ManualAlertButton } from './ManualAlertButton';

export function EmergencyCallScreen({ incident }: IncidentProps): ReactElement {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const { callNumber: number, textStatus } = useAppState(selectEmergencyNumbers);
  const isOnline = useAppState((state) => state.isOnline);
  const isNarrow = useIsNarrowLayout();
  const latestCall = getCalls(incident).at(-1);
  const hasCallFailed = latestCall?.status === 'failed';
  const hasDialerOpened = latestCall !== undefined && !hasCallFailed;
  const failure = latestCall?.failureReason === 'app_in_background' ? 'notStarted' : 'unavailable';

  return (
    <AlertScreenLayout
      header={
        <BackBar
          title={t('call.title')}
          subtitle={hasDialerOpened ? t('call.dialerOpened') : undefined}
          onBack={() => alerts.dismissIncident(incident.id)}
        />
      }
      primaryAction={
        <>
          <CallEmergencyButton
            label={t(hasDialerOpened ? 'call.callAgain' : 'alert.callNumber', { number })}
          />
          <ManualAlertButton
            incident={incident}
            recipientRole="emergency"
            icon={isNarrow ? undefined : 'message-square'}
          />
        </>
      }
      secondaryActions={
        <ManualAlertButton incident={incident} recipientRole="contact" variant="text" />
      }
    >
      {hasCallFailed && (
        <ErrorBanner
          icon="phone-off"
          title={t(`call.${failure}.title`)}
          message={t(`call.${failure}.message`, { number })}
        />
      )}
      <CoveredAlertBanner incident={incident} />
      <SectionLabel>{t('call.whereYouAre')}</SectionLabel>
      <LocationReadout incident={incident} />
      {!isOnline && !hasCallFailed && <AnyNetworkBanner />}
      <DriverReadout />
      {textStatus === 'unavailable' && <EmergencyTextBanner />}
    </AlertScreenLayout>
  );
}
