const VALIDATION_KEYS = [
  'driverNameRequired',
  'driverNameUnreadable',
  'driverNameTooLong',
  'vehicleDescTooLong',
  'plateTooLong',
  'medicalNoteTooLong',
  'emergencyNumberInvalid',
  'emergencySmsNumberInvalid',
  'cancelWindowOutOfRange',
  'contactNameRequired',
  'contactNameTooLong',
  'phoneRequired',
  'phoneInvalid',
  'phoneDuplicate',
  'contactLimitReached',
  'insurerExists',
] as const;

/** The message of a form issue: a key of the i18n namespace `validation`. */
export type ValidationKey = (typeof VALIDATION_KEYS)[number];

export function isValidationKey(value: unknown): value is ValidationKey {
  return VALIDATION_KEYS.some((key) => key === value);
}

/** The zod parameters that report `key`. zod itself would accept any string. */
export function toIssueParams(key: ValidationKey): { error: ValidationKey } {
  return { error: key };
}
