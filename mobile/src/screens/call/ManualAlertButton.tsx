import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useRuntime } from '../../context/RuntimeContext';
import type { Recipient } from '../../domain/recipient';
import { useAppState } from '../../hooks/useAppState';
import { formatRecipientNames } from '../../i18n/formatters';
import { selectContactRecipients, selectEmergencyNumbers } from '../../runtime/selectors';
import type { IncidentProps } from '../alert/IncidentProps';

interface ManualAlertButtonProps extends IncidentProps, Pick<ButtonProps, 'variant' | 'icon'> {
  recipientRole: Recipient['role'];
}

/** Texts for a driver who cannot speak. Absent when the role has been texted, or cannot be. */
export function ManualAlertButton({
  incident,
  recipientRole,
  ...buttonProps
}: ManualAlertButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { calls } = useRuntime();
  const requestConfirmation = useConfirmation();
  const { smsNumber: number, textStatus } = useAppState(selectEmergencyNumbers);
  const contacts = useAppState(selectContactRecipients);

  const canText =
    recipientRole === 'emergency' ? textStatus !== 'unavailable' : contacts.length > 0;
  const hasTexted = incident.messages.some(({ recipient }) => recipient.role === recipientRole);
  if (!canText || hasTexted) return null;

  const confirmAlert = (): void =>
    requestConfirmation({
      icon: 'message-square',
      title: t(`call.text.${recipientRole}.confirmTitle`, { number }),
      message: t(`call.text.${recipientRole}.confirmMessage`, {
        names: formatRecipientNames(t, contacts),
        caveat: t(`alert.emergencyText.${textStatus}`, { number }),
      }),
      confirmLabel: t('call.text.confirm'),
      cancelLabel: t('alert.goBack'),
      onConfirm: () => calls.sendManualAlert(incident.id, recipientRole),
    });

  return (
    <Button
      label={t(`call.text.${recipientRole}.action`, { number })}
      variant="secondary"
      size="large"
      onPress={confirmAlert}
      {...buttonProps}
    />
  );
}
