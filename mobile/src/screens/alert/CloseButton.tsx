import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { useRuntime } from '../../context/RuntimeContext';
import type { IncidentProps } from './IncidentProps';

type CloseButtonProps = IncidentProps & Partial<Omit<ButtonProps, 'onPress'>>;

export function CloseButton({ incident, ...buttonProps }: CloseButtonProps): ReactElement {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  return (
    <Button
      label={t('common.close')}
      variant="text"
      size="large"
      onPress={() => alerts.dismissIncident(incident.id)}
      {...buttonProps}
    />
  );
}
