import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DeviceIllustration } from '../../components/DeviceIllustration';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { StatusBadge } from '../../components/StatusBadge';
import type { Device } from '../../domain/device';
import { formatDate } from '../../i18n/formatDate';
import { SPACING } from '../../theme/metrics';

export function DeviceDetails({ device }: { device: Device }): ReactElement {
  const { t, i18n } = useTranslation();
  const { name, state, batteryPct, firmware, pairedAt } = device;
  const isConnected = state === 'connected';
  const properties = [
    { key: 'battery', icon: 'battery', value: batteryPct === null ? null : `${batteryPct}%` },
    { key: 'firmware', icon: 'cpu', value: firmware },
    { key: 'pairedAt', icon: 'calendar', value: formatDate(pairedAt, 'dayAndYear', i18n.language) },
  ] as const;

  return (
    <>
      <Card style={styles.summary}>
        <DeviceIllustration size={96} isActive={isConnected} />
        <AppText variant="heading" isCentered>
          {name}
        </AppText>
        <StatusBadge
          icon="bluetooth"
          tone={isConnected ? 'success' : 'warning'}
          label={t(isConnected ? 'settings.device.connected' : 'settings.device.notConnected')}
        />
      </Card>
      <RowGroup>
        {properties.map(({ key, icon, value }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`settings.device.${key}`)}
            trailing={<AppText color="textSubtle">{value ?? t('settings.device.unknown')}</AppText>}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
});
