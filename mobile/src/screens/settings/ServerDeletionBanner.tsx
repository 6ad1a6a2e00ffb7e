import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '../../components/Banner';
import { useAppState } from '../../hooks/useAppState';

export function ServerDeletionBanner({
  tone = 'warning',
}: Pick<BannerProps, 'tone'>): ReactElement | null {
  const { t } = useTranslation();
  const isPending = useAppState((state) => state.isServerDeletionPending);
  if (!isPending) return null;
  return (
    <Banner
      tone={tone}
      icon="cloud-off"
      title={t('settings.serverDeletion.title')}
      message={t('settings.serverDeletion.body')}
    />
  );
}
