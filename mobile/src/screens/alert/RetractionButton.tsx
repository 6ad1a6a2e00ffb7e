import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useRuntime } from '../../context/RuntimeContext';
import { canRetract, getInitialMessages } from '../../domain/incidentQueries';
import { mayHaveBeenSent } from '../../domain/outgoingMessage';
import { useManualTextPredicate } from '../../hooks/useManualTextPredicate';
import { formatRecipientNames, joinSentences } from '../../i18n/formatters';
import type { IncidentProps } from './IncidentProps';

export function RetractionButton({ incident }: IncidentProps): ReactElement | null {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const requestConfirmation = useConfirmation();
  const needsManualText = useManualTextPredicate();
  if (!canRetract(incident)) return null;

  const confirmRetraction = (): void => {
    const recipients = getInitialMessages(incident)
      .filter(mayHaveBeenSent)
      .map(({ recipient }) => recipient);
    const manualRecipients = recipients.filter(({ number }) => needsManualText(number));
    const automaticRecipients = recipients.filter(({ number }) => !needsManualText(number));
    const sentences = [
      automaticRecipients.length > 0 &&
        t('alert.retraction.confirmMessage', {
          names: formatRecipientNames(t, automaticRecipients),
        }),
      manualRecipients.length > 0 &&
        t('alert.retraction.manualMessage', { names: formatRecipientNames(t, manualRecipients) }),
    ];
    requestConfirmation({
      icon: 'thumbs-up',
      tone: 'brand',
      title: t('alert.retraction.confirmTitle'),
      message: joinSentences(...sentences),
      confirmLabel: t('alert.retraction.confirm'),
      cancelLabel: t('alert.goBack'),
      onConfirm: () => {
        alerts.retractAlert(incident.id);
        // Only the status screen offers the composer for a text that cannot be sent automatically.
        alerts.showIncident(incident.id);
      },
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
