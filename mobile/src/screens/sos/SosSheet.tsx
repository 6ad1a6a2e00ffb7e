import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { CallEmergencyButton } from '../../components/CallEmergencyButton';
import { StatusHeader } from '../../components/StatusHeader';
import { useRuntime } from '../../context/RuntimeContext';
import { findInsurer } from '../../domain/contact';
import { getCurrentMessages, isRetrying, isWaitingForService } from '../../domain/deliveryProgress';
import { getCalls } from '../../domain/incidentQueries';
import { useAppState } from '../../hooks/useAppState';
import { AnyNetworkBanner } from '../alert/AnyNetworkBanner';
import { ExitActions } from '../alert/ExitActions';
import type { IncidentProps } from '../alert/IncidentProps';
import { OpenRouteButton } from '../alert/OpenRouteButton';
import { RecipientStatusList } from '../alert/RecipientStatusList';
import { RetractionButton } from '../alert/RetractionButton';
import { RetryNowButton } from '../alert/RetryNowButton';
import { InsurerRow } from './InsurerRow';
import { RedialButton } from './RedialButton';
import { SosHeader } from './SosHeader';
import { SosPermissionBanner } from './SosPermissionBanner';

function NoContactsNotice({ incident }: IncidentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StatusHeader
        icon="user-x"
        tone="critical"
        title={t('call.sos.noContacts.title')}
        message={t('call.sos.noContacts.message')}
      />
      <OpenRouteButton
        incident={incident}
        routeName="ContactForm"
        label={t('call.sos.noContacts.add')}
        icon="user-plus"
        variant="secondary"
      />
    </>
  );
}

function SosOutcome({ incident }: IncidentProps): ReactElement {
  const insurer = useAppState((state) => findInsurer(state.contacts));
  const latestCall = getCalls(incident).at(-1);
  const needsHelp = incident.retractedAt === null;
  const hasCallFailed = latestCall?.status === 'failed';
  const redialButton = needsHelp && latestCall && <RedialButton call={latestCall} />;

  return (
    <>
      <SosHeader incident={incident} />
      {hasCallFailed && redialButton}
      <RecipientStatusList
        incident={incident}
        extraRow={insurer && <InsurerRow incident={incident} insurer={insurer} />}
      />
      <SosPermissionBanner name="call" />
      <SosPermissionBanner name="sms" />
      {needsHelp && isWaitingForService(incident) && <AnyNetworkBanner />}
      {getCurrentMessages(incident).some(isRetrying) && <RetryNowButton />}
      {!hasCallFailed && latestCall?.callMode === 'dialer' && redialButton}
      <RetractionButton incident={incident} />
    </>
  );
}

export function SosSheet({ incident }: IncidentProps): ReactElement {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const hadNoContacts =
    incident.state === 'failed' &&
    incident.messages.length === 0 &&
    getCalls(incident).length === 0;

  return (
    <BottomSheet
      onClose={() => alerts.dismissIncident(incident.id)}
      closesOnBackdropPress={false}
      footer={
        <>
          <CallEmergencyButton />
          <ExitActions incident={incident} closeLabel={t('common.done')} />
        </>
      }
    >
      {hadNoContacts ? (
        <NoContactsNotice incident={incident} />
      ) : (
        <SosOutcome incident={incident} />
      )}
    </BottomSheet>
  );
}
