import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAppState } from '../../hooks/useAppState';
import { usePairingState } from '../../hooks/usePairingState';
import { DeviceHero } from './DeviceHero';
import { DiscoveredDeviceList } from './DiscoveredDeviceList';
import { PairingMessage } from './PairingMessage';

export function ScanResults(): ReactElement {
  const { t } = useTranslation();
  const { devices } = usePairingState();
  const pairedName = useAppState((state) => state.device?.name);
  const isFocused = useIsFocused();
  return (
    <>
      <DeviceHero isPulsing={isFocused} />
      {devices.length > 0 ? (
        <DiscoveredDeviceList devices={devices} />
      ) : (
        <PairingMessage title={t('pairing.searching')} body={t('pairing.searchHint')} />
      )}
      {pairedName !== undefined && (
        <Banner
          title={t('pairing.replacement.title', { name: pairedName })}
          message={t('pairing.replacement.body')}
        />
      )}
    </>
  );
}
