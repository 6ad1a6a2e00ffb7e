import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { formatPhoneNumber } from '../../domain/phoneNumber';
import { useAppState } from '../../hooks/useAppState';
import { joinDetails } from '../../i18n/formatters';
import { selectProfile } from '../../runtime/selectors';

export function DriverReadout(): ReactElement | null {
  const { t } = useTranslation();
  const { driverName, driverPhoneE164, vehicleDesc, plate, medicalNote } =
    useAppState(selectProfile);
  const plateLabel = plate && t('call.plate', { plate });
  const [vehicleTitle, vehicleSubtitle = t('call.vehicle')] = [vehicleDesc, plateLabel].filter(
    Boolean,
  );
  if (!driverName && !vehicleTitle && !medicalNote) return null;

  return (
    <>
      <SectionLabel>{t('call.whoYouAre')}</SectionLabel>
      <RowGroup>
        {driverName ? (
          <Row
            icon="user"
            title={driverName}
            subtitle={joinDetails(
              t('call.driver'),
              driverPhoneE164 && formatPhoneNumber(driverPhoneE164),
            )}
          />
        ) : null}
        {vehicleTitle ? <Row icon="truck" title={vehicleTitle} subtitle={vehicleSubtitle} /> : null}
        {medicalNote ? (
          <Row icon="heart" title={medicalNote} subtitle={t('call.medicalNote')} />
        ) : null}
      </RowGroup>
    </>
  );
}
