import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SaveFailureBanner } from '../../components/SaveFailureBanner';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useConfirmation } from '../../context/ConfirmationContext';
import type { SaveForm } from '../../hooks/useSaveForm';
import { SetupStep, type SetupStepProps } from './SetupStep';

interface SetupFormStepProps extends Omit<SetupStepProps, 'footer'> {
  form: Pick<
    SaveForm<FieldValues, unknown>,
    'submit' | 'isSaving' | 'hasSaveFailed' | 'hasUnsavedChanges'
  >;
}

/** A setup step that saves a form, and asks before typed text is left unsaved. */
export function SetupFormStep({
  form,
  onSkip,
  children,
  ...stepProps
}: SetupFormStepProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const isFocused = useIsFocused();

  const confirmSkip = (): void =>
    requestConfirmation({
      title: t('onboarding.skipConfirmation.title'),
      message: t('onboarding.skipConfirmation.message'),
      confirmLabel: t('onboarding.skipConfirmation.confirm'),
      cancelLabel: t('onboarding.skipConfirmation.cancel'),
      icon: 'edit-3',
      tone: 'brand',
      onConfirm: onSkip,
    });

  return (
    <SetupStep
      {...stepProps}
      onSkip={form.hasUnsavedChanges ? confirmSkip : onSkip}
      footer={
        <>
          <SaveFailureBanner isVisible={form.hasSaveFailed} />
          <Button label={t('common.continue')} isBusy={form.isSaving} onPress={form.submit} />
        </>
      }
    >
      {/* A skipped step stays in the stack, and must not ask again when setup ends. */}
      <UnsavedChangesGuard isActive={isFocused && form.hasUnsavedChanges} />
      {children}
    </SetupStep>
  );
}
