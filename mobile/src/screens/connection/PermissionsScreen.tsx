import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BackBar } from '../../components/BackBar';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../context/RuntimeContext';
import { IphoneGuidance } from './IphoneGuidance';
import { PermissionsPanel } from './PermissionsPanel';

export function PermissionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useRuntime();
  return (
    <Screen header={<BackBar title={t('connection.permissions.title')} />}>
      <AppText color="textSubtle">{t('connection.permissions.description')}</AppText>
      <PermissionsPanel />
      {platform === 'ios' && <IphoneGuidance />}
    </Screen>
  );
}
