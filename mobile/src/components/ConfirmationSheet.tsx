import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { IconName } from './Icon';
import { StatusHeader } from './StatusHeader';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  /** `critical` for deleting data or alerting the emergency number. */
  tone?: 'brand' | 'critical';
  onConfirm: () => void;
  /** A second way to proceed. */
  alternative?: { label: string; onPress: () => void };
}

interface ConfirmationSheetProps {
  confirmation: Confirmation;
  onClose: () => void;
}

export function ConfirmationSheet({ confirmation, onClose }: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel,
    icon = 'alert-triangle',
    tone = 'critical',
    onConfirm,
    alternative,
  } = confirmation;

  const closeAndRun = (action: () => void): void => {
    onClose();
    action();
  };

  return (
    <BottomSheet
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={tone === 'critical' ? 'emergency' : 'primary'}
            size="large"
            onPress={() => closeAndRun(onConfirm)}
          />
          {alternative && (
            <Button
              label={alternative.label}
              variant="secondary"
              size="large"
              onPress={() => closeAndRun(alternative.onPress)}
            />
          )}
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant={alternative ? 'text' : 'secondary'}
            size="large"
            onPress={onClose}
          />
        </>
      }
    >
      <StatusHeader icon={icon} tone={tone} title={title} message={message} />
    </BottomSheet>
  );
}
