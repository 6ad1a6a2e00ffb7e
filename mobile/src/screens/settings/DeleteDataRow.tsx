import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useRuntime } from '../../context/RuntimeContext';
import { hasPendingMessages } from '../../domain/incidentQueries';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RootNavigation } from '../../navigation/types';

export function DeleteDataRow(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation<RootNavigation>();
  const requestConfirmation = useConfirmation();
  // A failed erasure replaces the navigator with the storage failure screen.
  const deletion = useAsyncAction('delete all data', async () => {
    await runtime.deleteAllData();
    navigation.reset({ routes: [{ name: 'Welcome' }] });
  });

  const confirmDeletion = (): void => {
    const isSending = runtime.incidentStore.getState().incidents.some(hasPendingMessages);
    const message = t('settings.deletion.message');
    requestConfirmation({
      icon: 'trash-2',
      title: t('settings.deletion.title'),
      message: isSending ? `${t('settings.deletion.sending')} ${message}` : message,
      confirmLabel: t('settings.deletion.confirm'),
      onConfirm: deletion.run,
    });
  };

  return (
    <Row
      icon="trash-2"
      tone="critical"
      title={t('settings.deletion.action')}
      titleColor="critical"
      subtitle={deletion.isPending ? t('settings.deletion.inProgress') : null}
      hasChevron={false}
      onPress={confirmDeletion}
    />
  );
}
