import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from './ErrorBanner';

export function SaveFailureBanner({ isVisible }: { isVisible: boolean }): ReactElement | null {
  const { t } = useTranslation();
  return isVisible ? <ErrorBanner title={t('common.saveFailed')} /> : null;
}
