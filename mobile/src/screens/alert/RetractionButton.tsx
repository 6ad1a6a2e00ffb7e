import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useRuntime } from '../../context/RuntimeContext';
import { canRetract, getInitialMessages } from '../../domain/incidentQueries';
import { mayHaveBeenSent } from '../../domain/outgoingMessage';
import { formatRecipientNames } from '../../i18n/formatters';
import type { IncidentProps } from './IncidentProps';

export function RetractionButton({ incident }: IncidentProps): ReactElement | null {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const requestConfirmation = useConfirmation();
  if (!canRetract(incident)) return null;

  const confirmRetraction = (): void => {
    const recipients = getInitialMessages(incident)
      .filter(mayHaveBeenSent)
      .map(({ recipient }) => recipient);
    requestConfirmation({
      icon: 'thumbs-up',
      tone: 'brand',
      title: t('alert.retraction.confirmTitle'),
      message: t('alert.retraction.confirmMessage', { names: formatRecipientNames(t, recipients) }),
      confirmLabel: t('alert.retraction.confirm'),
      cancelLabel: t('alert.goBack'),
      onConfirm: () => alerts.retractAlert(incident.id),
    });
  };

  return (
    <Button
      label={t('alert.retraction.action')}
      variant="secondary"
      size="large"
      onPress={confirmRetraction}
    />
  );
}
