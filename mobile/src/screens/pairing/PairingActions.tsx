import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppState } from '../../hooks/useAppState';
import { usePairingState } from '../../hooks/usePairingState';
import type { PairingView } from './usePairingSession';

/** The buttons that lead out of a view in which pairing cannot proceed by itself. */
export function PairingActions({ view }: { view: PairingView }): ReactElement | null {
  const { t } = useTranslation();
  const { pairing, readiness } = useRuntime();
  const { selectedDevice } = usePairingState();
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
      return (
        <ButtonPair>
          <Button
            label={t('pairing.searchAgain')}
            variant="secondary"
            onPress={() => pairing.startScan()}
          />
          <Button
            label={t('common.retry')}
            onPress={() => selectedDevice && pairing.pairDevice(selectedDevice)}
          />
        </ButtonPair>
      );
    default:
      return null;
  }
}
