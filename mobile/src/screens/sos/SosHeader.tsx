import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusHeader, type StatusHeaderProps } from '../../components/StatusHeader';
import type { Delivery } from '../../domain/delivery';
import { getCalls } from '../../domain/incidentQueries';
import type { Profile } from '../../domain/profile';
import { formatClockTime, MINUTE_MS, SECOND_MS } from '../../domain/time';
import { useAppState } from '../../hooks/useAppState';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatCoordinates, joinDetails, joinLines } from '../../i18n/formatters';
import { selectEmergencyNumbers, selectProfile } from '../../runtime/selectors';
import { describeDelivery } from '../alert/describeDelivery';
import type { IncidentProps } from '../alert/IncidentProps';
import { useIncidentLocation, type IncidentLocation } from '../alert/useIncidentLocation';
import { useCalleeName } from './useCalleeName';

/** The phone does not report when a call ends, so "Calling" is shown only for this long. */
const CALL_TITLE_TIMEOUT_MS = MINUTE_MS;

function describeRecentCall(t: TFunction, call: Delivery, name: string): StatusHeaderProps {
  if (call.failureReason === 'app_in_background') {
    return { icon: 'phone', tone: 'warning', title: t('call.notStarted.title') };
  }
  if (call.status === 'failed') {
    return { icon: 'phone-off', tone: 'critical', title: t('call.unavailable.title') };
  }
  return {
    icon: 'phone-outgoing',
    title: t(call.callMode === 'direct' ? 'call.sos.calling' : 'call.sos.dialerOpened', { name }),
  };
}

function describeLocation(t: TFunction, { status, fix }: IncidentLocation): string {
  if (fix === null) return t(`alert.location.${status}.title`);
  return t(`call.sos.location.${status}`, {
    location: fix.address?.street ?? formatCoordinates(fix),
  });
}

function describeVehicle(t: TFunction, { vehicleDesc, plate }: Profile): string {
  return joinDetails(vehicleDesc, plate && t('call.plate', { plate }));
}

/** The state of the call, and the place and vehicle for the driver to read out. */
export function SosHeader({ incident }: IncidentProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime(SECOND_MS, incident.appReceivedAt);
  const location = useIncidentLocation(incident, now);
  const profile = useAppState(selectProfile);
  const emergencyNumbers = useAppState(selectEmergencyNumbers);
  const call = getCalls(incident).at(-1);
  const calleeName = useCalleeName(call);
  if (incident.retractedAt !== null)
    return <StatusHeader {...describeDelivery(t, incident, emergencyNumbers)} />;

  const message = joinLines(describeLocation(t, location), describeVehicle(t, profile));
  if (call && (call.status === 'failed' || now - call.at < CALL_TITLE_TIMEOUT_MS)) {
    return <StatusHeader {...describeRecentCall(t, call, calleeName)} message={message} />;
  }
  const title = t('call.sos.pressedAt', { time: formatClockTime(incident.appReceivedAt) });
  return <StatusHeader icon="life-buoy" title={title} message={message} />;
}
