import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MessageBubble } from '../../components/MessageBubble';
import { SectionLabel } from '../../components/SectionLabel';
import { useRuntime } from '../../context/RuntimeContext';
import type { ProfileChanges } from '../../domain/profile';
import type { ProfileForm } from './useProfileForms';

export function MessagePreview({ changes }: { changes: ProfileChanges }): ReactElement {
  const { t } = useTranslation();
  const { text, partCount } = useRuntime().settings.previewMessage(changes);
  return (
    <>
      <SectionLabel>{t('profile.preview.title')}</SectionLabel>
      <MessageBubble text={text} caption={t('profile.preview.caption', { count: partCount })} />
    </>
  );
}

/** Watches the fields itself, so that a keystroke does not render the whole form. */
export function LiveMessagePreview({ form }: { form: ProfileForm }): ReactElement {
  const [driverName, vehicleDesc, plate] = useWatch({
    control: form.control,
    name: ['driverName', 'vehicleDesc', 'plate'],
  });
  return <MessagePreview changes={{ driverName, vehicleDesc, plate }} />;
}
