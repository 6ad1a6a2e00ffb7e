import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../context/RuntimeContext';
import { Button, type ButtonProps } from './Button';

export function CallEmergencyButton(props: Partial<Omit<ButtonProps, 'onPress'>>): ReactElement {
  const { t } = useTranslation();
  const { calls } = useRuntime();
  return (
    <Button
      label={t('common.callEmergency')}
      icon="phone-call"
      variant="emergency"
      size="large"
      onPress={() => calls.callEmergency()}
      {...props}
    />
  );
}
