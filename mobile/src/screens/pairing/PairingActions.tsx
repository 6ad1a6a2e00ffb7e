import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppState } from '../../hooks/useAppState';
import { usePairingState } from '../../hooks/usePairingState';
import { SPACING } from '../../theme/metrics';
import type { PairingView } from './usePairingSession';

const MIN_BUTTON_WIDTH = 120;

/** The buttons that lead out of a view in which pairing cannot proceed by itself. */
export function PairingActions({ view }: { view: PairingView }): ReactElement | null {
  const { t } = useTranslation();
  const { pairing, readiness } = useRuntime();
  const isBlocked = useAppState((state) => state.phoneStatus?.permissions.bluetooth === 'blocked');

  switch (view) {
    case 'permission_missing':
      return (
        <Button
          label={t(isBlocked ? 'pairing.openSettings' : 'pairing.allowBluetooth')}
          onPress={() => readiness.requestPermission('bluetooth')}
        />
      );
    case 'bluetooth_off':
      return (
        <Button
          label={t('pairing.turnOnBluetooth')}
          icon="bluetooth"
          onPress={() => readiness.openSettings('bluetooth')}
        />
      );
    case 'not_found':
      return (
        <Button label={t('common.retry')} icon="refresh-cw" onPress={() => pairing.startScan()} />
      );
    case 'connecting':
      return (
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => pairing.startScan()}
        />
      );
    case 'connection_failed':
    case 'save_failed':
      return <FailureActions />;
    default:
      return null;
  }
}

function FailureActions(): ReactElement {
  const { t } = useTranslation();
  const { pairing } = useRuntime();
  const { selectedDevice } = usePairingState();
  const { fontScale } = useWindowDimensions();
  const buttonStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      <Button
        label={t('pairing.searchAgain')}
        variant="secondary"
        style={buttonStyle}
        onPress={() => pairing.startScan()}
      />
      {selectedDevice && (
        <Button
          label={t('common.retry')}
          style={buttonStyle}
          onPress={() => pairing.pairDevice(selectedDevice)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
