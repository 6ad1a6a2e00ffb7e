import type { ReactElement } from 'react';

import { FormTextField } from '../../components/FormTextField';
import type { ProfileForm } from './useProfileForms';

interface EmergencyNumberFieldProps {
  form: ProfileForm;
  label: string;
  hint?: string;
}

export function EmergencyNumberField({
  form,
  ...textProps
}: EmergencyNumberFieldProps): ReactElement {
  return (
    <FormTextField
      {...textProps}
      control={form.control}
      name="emergencyNumber"
      inputMode="numeric"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
