import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { StatusBadge } from '../../components/StatusBadge';
import { useRuntime } from '../../context/RuntimeContext';
import type { DiscoveredDevice } from '../../domain/device';
import { findClosestDevice, getSignalStrength } from '../../domain/signalStrength';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';

export function DiscoveredDeviceList({ devices }: { devices: DiscoveredDevice[] }): ReactElement {
  const { t } = useTranslation();
  const { pairing } = useRuntime();
  const closestDevice = findClosestDevice(devices);
  const heading = t('pairing.searchingCount', { count: devices.length });
  useScreenAnnouncement(heading);
  return (
    <>
      <SectionLabel>{heading}</SectionLabel>
      <RowGroup>
        {devices.map((device) => {
          const strength = getSignalStrength(device.rssi);
          return (
            <Row
              key={device.bleId}
              icon="bluetooth"
              tone={strength === 'weak' ? 'neutral' : 'brand'}
              title={device.name}
              subtitle={t('pairing.signalDetail', {
                strength: t(`pairing.signal.${strength}`),
                rssi: device.rssi,
              })}
              trailing={
                device === closestDevice && (
                  <StatusBadge label={t('pairing.closest')} tone="success" />
                )
              }
              onPress={() => pairing.pairDevice(device)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
