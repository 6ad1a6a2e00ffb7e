import { useWatch } from 'react-hook-form';

import {
  getCurrentRegion,
  resolveEmergencyNumbers,
  type EmergencyNumbers,
} from '../../domain/emergencyNumbers';
import { createProfileFormSchema } from '../../domain/profileForm';
import { useAppState } from '../../hooks/useAppState';
import { selectProfile } from '../../runtime/selectors';
import type { ProfileForm } from './useProfileForms';

/** The numbers that would apply after a save. An invalid field counts as unchanged. */
export function useDraftEmergencyNumbers({ control }: ProfileForm): EmergencyNumbers {
  const profile = useAppState(selectProfile);
  const regionInfo = useAppState((state) => state.regionInfo);
  const [callInput, smsInput] = useWatch({
    control,
    name: ['emergencyNumber', 'emergencySmsNumber'],
  });

  const currentRegion = getCurrentRegion(regionInfo);
  const { shape } = createProfileFormSchema(currentRegion);
  const emergencyNumber = shape.emergencyNumber.catch(profile.emergencyNumber).parse(callInput);
  const emergencySmsNumber = shape.emergencySmsNumber
    .catch(profile.emergencySmsNumber)
    .parse(smsInput);
  const isUnchanged =
    emergencyNumber === profile.emergencyNumber &&
    emergencySmsNumber === profile.emergencySmsNumber;
  const emergencyRegion = isUnchanged ? profile.emergencyRegion : currentRegion;
  return resolveEmergencyNumbers(
    { ...profile, emergencyNumber, emergencySmsNumber, emergencyRegion },
    regionInfo,
  );
}
