import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { DeviceIllustration } from '../../components/DeviceIllustration';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { StatusBadge, type StatusBadgeProps } from '../../components/StatusBadge';
import type { DeviceState } from '../../domain/device';
import { useAppState } from '../../hooks/useAppState';
import type { RootNavigation } from '../../navigation/types';
import { selectReadiness } from '../../runtime/selectors';
import type { AppState } from '../../runtime/state';
import { SPACING } from '../../theme/metrics';
import { DeviceReadings } from './DeviceReadings';

const STATE_BADGES: Record<DeviceState, Omit<StatusBadgeProps, 'label'>> = {
  connected: { icon: 'bluetooth', tone: 'success' },
  connecting: { icon: 'refresh-cw', tone: 'warning' },
  disconnected: { icon: 'slash', tone: 'critical' },
};

function selectLinkState(state: AppState): DeviceState {
  const { device, isHeartbeatMissing } = state;
  if (device === null || selectReadiness(state).status === 'bluetooth_unavailable')
    return 'disconnected';
  // A link that carries no heartbeats is being re-established, and would carry no crash either.
  return device.state === 'connected' && isHeartbeatMissing ? 'connecting' : device.state;
}

export function DeviceCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const device = useAppState((state) => state.device);
  const linkState = useAppState(selectLinkState);
  const vehicleDesc = useAppState((state) => state.profile?.vehicleDesc);

  if (device === null) {
    return (
      <RowGroup style={styles.card}>
        <Row
          leading={<DeviceIllustration isActive={false} />}
          title={t('home.device.none')}
          subtitle={t('home.device.noneHint')}
          trailing={
            <Button
              label={t('home.device.pair')}
              size="small"
              onPress={() => navigation.navigate('Pairing')}
            />
          }
        />
      </RowGroup>
    );
  }

  return (
    <RowGroup style={styles.card}>
      <Row
        leading={<DeviceIllustration isActive={linkState === 'connected'} />}
        title={device.name}
        subtitle={vehicleDesc}
        trailing={
          <StatusBadge label={t(`home.device.states.${linkState}`)} {...STATE_BADGES[linkState]} />
        }
      />
      <DeviceReadings device={device} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
