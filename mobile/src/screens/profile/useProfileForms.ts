import { useRuntime } from '../../context/RuntimeContext';
import { getCurrentRegion } from '../../domain/emergencyNumbers';
import type { ProfileChanges } from '../../domain/profile';
import {
  createProfileFormSchema,
  toProfileFormValues,
  type ProfileFormValues,
} from '../../domain/profileForm';
import { useAppState } from '../../hooks/useAppState';
import { useSaveForm, type SaveForm } from '../../hooks/useSaveForm';
import { selectProfile } from '../../runtime/selectors';

export type ProfileForm = SaveForm<ProfileFormValues, ProfileChanges>;

type FieldMask = Partial<Record<keyof ProfileFormValues, true>>;

export const IDENTITY_FIELDS: FieldMask = { driverName: true, vehicleDesc: true, plate: true };

/** Validates and saves only the fields in `fieldMask`. */
export function useProfileForm(fieldMask: FieldMask, onSaved: () => void): ProfileForm {
  const { settings } = useRuntime();
  const profile = useAppState(selectProfile);
  const region = useAppState(({ regionInfo }) => getCurrentRegion(regionInfo));

  return useSaveForm<ProfileFormValues, ProfileChanges>({
    operation: 'save profile',
    schema: createProfileFormSchema(region).pick(fieldMask),
    defaultValues: toProfileFormValues(profile),
    saveOutput: (changes) => settings.saveProfile(changes),
    onSaved,
  });
}

/** The form for `ProfileSetupFields`. */
export function useProfileSetupForm(onSaved: () => void): ProfileForm {
  return useProfileForm({ ...IDENTITY_FIELDS, emergencyNumber: true }, onSaved);
}
