import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { Device } from '../../domain/device';
import { formatDate } from '../../i18n/formatDate';

export function DeviceDetails({ device }: { device: Device }): ReactElement {
  const { t, i18n } = useTranslation();
  const firmware = device.firmware ?? t('home.device.unknown');
  const pairingDate = formatDate(device.pairedAt, 'dayAndYear', i18n.language);
  return (
    <RowGroup>
      <Row
        icon="cpu"
        title={t('settings.device.firmware')}
        minTextWidth="auto"
        trailing={<AppText color="textSubtle">{firmware}</AppText>}
      />
      <Row
        icon="calendar"
        title={t('settings.device.pairedAt')}
        minTextWidth="auto"
        trailing={<AppText color="textSubtle">{pairingDate}</AppText>}
      />
    </RowGroup>
  );
}
