import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BackBar } from '../../components/BackBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { PairingActions } from './PairingActions';
import { PairingPanel } from './PairingPanel';
import { usePairingSession } from './usePairingSession';

export function PairingScreen({ navigation }: RootScreenProps<'Pairing'>): ReactElement {
  const { t } = useTranslation();
  const view = usePairingSession({ scansWhenPaired: true });
  return (
    <Screen
      header={<BackBar title={t('pairing.title')} />}
      footer={
        view === 'paired' ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <PairingActions view={view} />
        )
      }
    >
      {view === 'scanning' && <AppText color="textSubtle">{t('pairing.instructions')}</AppText>}
      <PairingPanel view={view} />
    </Screen>
  );
}
