import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppState } from '../../hooks/useAppState';

export function SosPermissionBanner({ name }: { name: 'call' | 'sms' }): ReactElement | null {
  const { t } = useTranslation();
  const { readiness } = useRuntime();
  const permission = useAppState((state) => state.phoneStatus?.permissions[name]);
  const isLocked = useAppState((state) => state.isLocked);
  if (permission === undefined || permission === 'granted' || permission === 'unavailable')
    return null;

  const action = {
    label: t('common.allow'),
    accessibilityLabel: t(`call.sos.permission.${name}.allow`),
    onPress: () => readiness.requestPermission(name),
  };
  return (
    <Banner
      tone="critical"
      title={t(`call.sos.permission.${name}.title`)}
      action={isLocked ? undefined : action}
    />
  );
}
