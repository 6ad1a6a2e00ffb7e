import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackBar } from './BackBar';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { SaveFailureBanner } from './SaveFailureBanner';
import { Screen } from './Screen';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenProps {
  title: string;
  form: {
    submit: () => void;
    isSaving: boolean;
    hasSaveFailed: boolean;
    hasUnsavedChanges: boolean;
  };
  headerAction?: ReactNode;
  /** The failure of an action other than Save. */
  error?: string;
  children: ReactNode;
}

/** A screen with a pinned Save button, which asks before it discards changes. */
export function FormScreen({
  title,
  form,
  headerAction,
  error,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<BackBar title={title} trailing={headerAction} />}
      footer={
        <>
          {error !== undefined && <ErrorBanner title={error} />}
          <SaveFailureBanner isVisible={form.hasSaveFailed} />
          <Button label={t('common.save')} isBusy={form.isSaving} onPress={form.submit} />
        </>
      }
    >
      <UnsavedChangesGuard isActive={form.hasUnsavedChanges} />
      {children}
    </Screen>
  );
}
