import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAppState } from '../../hooks/useAppState';
import { joinDetails } from '../../i18n/formatters';

export function PairedDeviceCard(): ReactElement | null {
  const { t } = useTranslation();
  const device = useAppState((state) => state.device);
  if (device === null) return null;
  const { name, firmware, batteryPct } = device;
  const details = joinDetails(
    firmware !== null && t('pairing.firmware', { version: firmware }),
    batteryPct !== null && t('pairing.battery', { percent: batteryPct }),
  );
  return (
    <RowGroup>
      <Row icon="bluetooth" tone="success" title={name} subtitle={details} />
    </RowGroup>
  );
}
