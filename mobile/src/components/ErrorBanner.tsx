import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Banner, type BannerProps } from './Banner';

/** Shows and announces a failed action. */
export function ErrorBanner({ title, ...bannerProps }: Partial<BannerProps>): ReactElement {
  const { t } = useTranslation();
  const errorTitle = title ?? t('common.actionFailed');
  useAnnouncement(errorTitle);
  return <Banner tone="critical" title={errorTitle} {...bannerProps} />;
}
