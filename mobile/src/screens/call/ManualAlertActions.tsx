import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useRuntime } from '../../context/RuntimeContext';
import type { Recipient } from '../../domain/recipient';
import { useAppState } from '../../hooks/useAppState';
import { formatRecipientNames } from '../../i18n/formatters';
import { selectContactRecipients, selectEmergencyNumbers } from '../../runtime/selectors';
import type { IncidentProps } from '../alert/IncidentProps';

/** Offers a text to whoever has not been texted in this incident, for a driver who cannot speak. */
export function ManualAlertActions({ incident }: IncidentProps): ReactElement {
  const { t } = useTranslation();
  const { calls } = useRuntime();
  const requestConfirmation = useConfirmation();
  const { smsNumber: number, textStatus } = useAppState(selectEmergencyNumbers);
  const contacts = useAppState(selectContactRecipients);

  const textedRoles = incident.messages.map(({ recipient }) => recipient.role);
  const canTextEmergency = textStatus !== 'unavailable' && !textedRoles.includes('emergency');
  const canTextContacts = contacts.length > 0 && !textedRoles.includes('contact');

  const confirmAlert = (role: Recipient['role'], message: string): void =>
    requestConfirmation({
      icon: 'message-square',
      title: t(`call.text.${role}.confirmTitle`, { number }),
      message,
      confirmLabel: t('call.text.confirm'),
      cancelLabel: t('alert.goBack'),
      onConfirm: () => calls.sendManualAlert(incident.id, role),
    });
  const confirmEmergencyAlert = (): void => {
    const caveat = t(`alert.emergencyText.${textStatus}`, { number });
    confirmAlert('emergency', t('call.text.emergency.confirmMessage', { caveat }));
  };
  const confirmContactAlert = (): void => {
    const names = formatRecipientNames(t, contacts);
    confirmAlert('contact', t('call.text.contact.confirmMessage', { names }));
  };

  return (
    <>
      {canTextEmergency && (
        <Button
          label={t('call.text.emergency.action', { number })}
          icon="message-square"
          variant="secondary"
          size="large"
          onPress={confirmEmergencyAlert}
        />
      )}
      {canTextContacts && (
        <Button
          label={t('call.text.contact.action')}
          variant={canTextEmergency ? 'text' : 'secondary'}
          size="large"
          onPress={confirmContactAlert}
        />
      )}
    </>
  );
}
