import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAppState } from '../../hooks/useAppState';

export function ServerDeletionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isPending = useAppState((state) => state.isServerDeletionPending);
  if (!isPending) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off"
      title={t('settings.serverDeletion.title')}
      message={t('settings.serverDeletion.body')}
    />
  );
}
