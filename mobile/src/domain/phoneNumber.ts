// The server validates against the full metadata, so the form must not accept more than that.
import { isSupportedCountry, parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { memoize } from './memoize';

/** libphonenumber accepts input as short as `12345` in a few regions. */
const MIN_PHONE_DIGIT_COUNT = 7;
const SHORT_NUMBER = /^\d{2,6}$/;
/** Contacts apps wrap a copied number in direction marks and variation selectors. */
const IGNORED_CHARACTERS = /[\s\p{Pd}\p{Default_Ignorable_Code_Point}]/gu;

/** Removes spaces, dashes and invisible characters, and converts digits to ASCII. */
export function normalizeNumberInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(IGNORED_CHARACTERS, '')
    .replace(/\p{Nd}/gu, (digit) => parseDigits(digit) || digit);
}

/** Returns the E.164 form of `input`, or null. `region` applies to national spellings only. */
export function parsePhoneE164(input: string, region: string | null): string | null {
  const number = normalizeNumberInput(input);
  if (parseDigits(number).length < MIN_PHONE_DIGIT_COUNT) return null;
  // People write `00` for `+` also in regions that have another international prefix.
  return parseValidNumber(number, region) ?? parseValidNumber(number.replace(/^00/, '+'), null);
}

/** Returns the 2 to 6 digits of a number such as `911` or `000`, or null. */
export function parseShortNumber(input: string): string | null {
  const number = normalizeNumberInput(input);
  return isShortNumber(number) ? number : null;
}

export function isShortNumber(number: string): boolean {
  return SHORT_NUMBER.test(number);
}

/** Returns the ISO 3166 alpha-2 country of an E.164 number, or null. */
export const getPhoneCountry = memoize(
  (e164): string | null => parsePhoneNumberFromString(e164)?.country ?? null,
);

/** Formats an E.164 number for display, such as `+1 202 555 0143`. Other input is unchanged. */
export function formatPhoneNumber(number: string): string {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}

function parseValidNumber(number: string, region: string | null): string | null {
  const defaultCountry = region !== null && isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(number, defaultCountry);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}
