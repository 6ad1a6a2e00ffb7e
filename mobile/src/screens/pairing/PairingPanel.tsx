import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePairingState } from '../../hooks/usePairingState';
import { SPACING } from '../../theme/metrics';
import { DeviceHero } from './DeviceHero';
import { PairedDeviceCard } from './PairedDeviceCard';
import { PairingMessage } from './PairingMessage';
import { ScanResults } from './ScanResults';
import { SearchTips } from './SearchTips';
import type { PairingView } from './usePairingSession';

const HERO_PROPS: Record<Exclude<PairingView, 'scanning'>, ComponentProps<typeof DeviceHero>> = {
  permission_missing: { tone: 'warning', icon: 'lock' },
  bluetooth_off: { tone: 'warning', icon: 'bluetooth' },
  bluetooth_unsupported: { tone: 'critical', icon: 'slash' },
  not_found: { tone: 'neutral', icon: 'search' },
  connecting: { icon: 'link', isPulsing: true },
  connection_failed: { tone: 'critical', icon: 'x' },
  save_failed: { tone: 'critical', icon: 'x' },
  paired: { tone: 'success', icon: 'check' },
};

/** The body of both pairing screens, as children of a `Screen`. */
export function PairingPanel({ view }: { view: PairingView }): ReactElement {
  const { t } = useTranslation();
  const { selectedDevice } = usePairingState();
  if (view === 'scanning') return <ScanResults />;
  return (
    <View style={styles.outcome}>
      <DeviceHero {...HERO_PROPS[view]} />
      <PairingMessage
        title={t(`pairing.views.${view}.title`, { name: selectedDevice?.name ?? '' })}
        body={t(`pairing.views.${view}.body`)}
      />
      {view === 'paired' && <PairedDeviceCard />}
      {view === 'not_found' && <SearchTips />}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
});
