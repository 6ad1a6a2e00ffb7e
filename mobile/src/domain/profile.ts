import { z } from 'zod';

/** The `Profile.locale` that follows the phone's language. */
export const SYSTEM_LOCALE = 'system';
export const MIN_CANCEL_WINDOW_SEC = 10;
export const MAX_CANCEL_WINDOW_SEC = 20;

/** The stored shape. `profileFormSchema` holds the rules for what a driver types. */
export const storedProfileSchema = z.object({
  /** Empty when the driver changed a setting before filling in the profile. */
  driverName: z.string(),
  vehicleDesc: z.string(),
  plate: z.string(),
  driverPhoneE164: z.string().nullable(),
  medicalNote: z.string(),
  /** Whether `crash_details` gives `medicalNote` to the emergency number. */
  sharesMedicalNote: z.boolean(),
  emergencyNumber: z.string(),
  emergencySmsNumber: z.string().nullable(),
  /** The country in which the emergency numbers were saved. */
  emergencyRegion: z.string().nullable(),
  cancelWindowSec: z.number().int().min(MIN_CANCEL_WINDOW_SEC).max(MAX_CANCEL_WINDOW_SEC),
  /** A BCP 47 tag, or `SYSTEM_LOCALE`. */
  locale: z.string(),
});

export type Profile = z.infer<typeof storedProfileSchema>;

export type ProfileChanges = Partial<Omit<Profile, 'emergencyRegion'>>;
