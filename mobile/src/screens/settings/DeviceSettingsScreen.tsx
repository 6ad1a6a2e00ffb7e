import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackBar } from '../../components/BackBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppState } from '../../hooks/useAppState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../navigation/types';
import { DeviceCard } from '../home/DeviceCard';
import { DeviceDetails } from './DeviceDetails';

export function DeviceSettingsScreen({
  navigation,
}: RootScreenProps<'DeviceSettings'>): ReactElement {
  const { t } = useTranslation();
  const { pairing } = useRuntime();
  const requestConfirmation = useConfirmation();
  const device = useAppState((state) => state.device);
  const removal = useAsyncAction('forget device', () => pairing.forgetDevice());
  const openPairing = (): void => navigation.navigate('Pairing');

  const confirmRemoval = (): void =>
    requestConfirmation({
      icon: 'shield-off',
      title: t('settings.device.forget.title'),
      message: t('settings.device.forget.message'),
      confirmLabel: t('settings.device.forget.confirm'),
      onConfirm: removal.run,
    });

  return (
    <Screen
      header={<BackBar title={t('settings.sections.device')} />}
      footer={removal.hasFailed && <ErrorBanner />}
    >
      {device === null ? (
        <EmptyState
          icon="bluetooth"
          tone="neutral"
          title={t('home.device.none')}
          message={t('home.device.noneHint')}
        >
          <Button label={t('settings.device.pair')} onPress={openPairing} />
        </EmptyState>
      ) : (
        <>
          <DeviceCard />
          <DeviceDetails device={device} />
          <RowGroup>
            <Row
              icon="refresh-cw"
              title={t('settings.device.pairAgain')}
              subtitle={t('settings.device.pairAgainBody')}
              onPress={openPairing}
            />
            <Row
              icon="x-circle"
              tone="critical"
              title={t('settings.device.forget.action')}
              titleColor="critical"
              hasChevron={false}
              onPress={confirmRemoval}
            />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
