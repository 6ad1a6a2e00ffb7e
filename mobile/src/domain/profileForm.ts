import { z } from 'zod';

import {
  formatPhoneNumber,
  normalizeNumberInput,
  parsePhoneE164,
  parseShortNumber,
} from './phoneNumber';
import { MAX_CANCEL_WINDOW_SEC, MIN_CANCEL_WINDOW_SEC, type Profile } from './profile';
import { toSmsText } from './smsText';
import { toIssueParams, type ValidationKey } from './validationKey';

/** Maximum lengths, in characters. */
export const PROFILE_FIELD_LIMITS = {
  driverName: 60,
  vehicleDesc: 60,
  plate: 15,
  medicalNote: 80,
} as const;

export type ProfileFormOutput = Omit<Profile, 'emergencyRegion'>;

/** The fields as typed: an absent number is an empty string. */
export type ProfileFormValues = {
  [Field in keyof ProfileFormOutput]: NonNullable<ProfileFormOutput[Field]>;
};

export type ProfileFormSchema = z.ZodObject<{
  [Field in keyof ProfileFormOutput]: z.ZodType<ProfileFormOutput[Field], ProfileFormValues[Field]>;
}>;

/** `region` is the country of numbers that are typed without a country code. */
export function createProfileFormSchema(region: string | null): ProfileFormSchema {
  return z.object({
    driverName: createTextSchema('driverName')
      .min(1, toIssueParams('driverNameRequired'))
      .refine(
        (name) => name === '' || isReadableInSms(name),
        toIssueParams('driverNameUnreadable'),
      ),
    vehicleDesc: createTextSchema('vehicleDesc'),
    plate: createTextSchema('plate'),
    driverPhoneE164: createOptionalNumberSchema(
      (input) => parsePhoneE164(input, region),
      'phoneInvalid',
    ),
    medicalNote: createTextSchema('medicalNote'),
    sharesMedicalNote: z.boolean(),
    emergencyNumber: z
      .string()
      .transform(parseShortNumber)
      .pipe(z.string(toIssueParams('emergencyNumberInvalid'))),
    emergencySmsNumber: createOptionalNumberSchema(
      (input) => parseShortNumber(input) ?? parsePhoneE164(input, region),
      'emergencySmsNumberInvalid',
    ),
    cancelWindowSec: z
      .int(toIssueParams('cancelWindowOutOfRange'))
      .min(MIN_CANCEL_WINDOW_SEC, toIssueParams('cancelWindowOutOfRange'))
      .max(MAX_CANCEL_WINDOW_SEC, toIssueParams('cancelWindowOutOfRange')),
    locale: z.string(),
  });
}

export function toProfileFormValues(profile: Profile): ProfileFormValues {
  const { emergencyRegion: _emergencyRegion, ...fields } = profile;
  return {
    ...fields,
    driverPhoneE164: formatPhoneNumber(profile.driverPhoneE164 ?? ''),
    emergencySmsNumber: formatPhoneNumber(profile.emergencySmsNumber ?? ''),
  };
}

function createTextSchema(field: keyof typeof PROFILE_FIELD_LIMITS): z.ZodString {
  const isWithinLimit = (text: string): boolean => [...text].length <= PROFILE_FIELD_LIMITS[field];
  // The SMS form can be the longer one: `…` becomes `...`.
  return z
    .string()
    .trim()
    .refine(
      (text) => isWithinLimit(text) && isWithinLimit(toSmsText(text)),
      toIssueParams(`${field}TooLong`),
    );
}

function createOptionalNumberSchema(
  parseNumber: (input: string) => string | null,
  invalidKey: ValidationKey,
): z.ZodType<string | null, string> {
  return z
    .string()
    .refine(
      (input) => normalizeNumberInput(input) === '' || parseNumber(input) !== null,
      toIssueParams(invalidKey),
    )
    .transform(parseNumber);
}

function isReadableInSms(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(toSmsText(text));
}
