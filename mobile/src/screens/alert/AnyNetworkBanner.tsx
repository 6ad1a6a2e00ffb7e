import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

export function AnyNetworkBanner(): ReactElement {
  const { t } = useTranslation();
  return <Banner title={t('alert.anyNetwork.title')} message={t('alert.anyNetwork.message')} />;
}
