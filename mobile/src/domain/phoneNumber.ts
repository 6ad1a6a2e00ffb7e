// The server validates against the full metadata, so the form must not accept more than that.
import { isSupportedCountry, parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { memoize } from './memoize';

/** libphonenumber accepts input as short as `12345` in a few regions. */
const MIN_PHONE_DIGIT_COUNT = 7;
const SHORT_NUMBER = /^\d{2,6}$/;
/** Contacts apps wrap a copied number in direction marks and variation selectors. */
const IGNORED_CHARACTERS = /[\s\p{Pd}\p{Default_Ignorable_Code_Point}]/gu;
const DECIMAL_DIGIT = /\p{Nd}/u;
/** The digits of a note such as `(24h)` would extend a number in a region with variable lengths. */
const TRAILING_NOTE = /(\d)\([^)]*\)$/;
/** A North American toll-free number, which an insurer may spell with letters. */
const TOLL_FREE_NUMBER = /^\+?1?\(?8(\d)\1\)?[\dA-Z]{7}$/i;
const KEYPAD_LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

/** Removes spaces, dashes and invisible characters, and converts digits to ASCII. */
export function normalizeNumberInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(IGNORED_CHARACTERS, '')
    .replace(/\p{Nd}/gu, toAsciiDigit);
}

/** Returns the E.164 form of `input`, or null. `region` applies to national spellings only. */
export function parsePhoneE164(input: string, region: string | null): string | null {
  const number = convertKeypadLetters(normalizeNumberInput(input).replace(TRAILING_NOTE, '$1'));
  if (parseDigits(number).length < MIN_PHONE_DIGIT_COUNT) return null;
  return parseValidNumber(number, region) ?? parseValidNumber(normalizePrefix(number), null);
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

/** Unicode encodes each script's digits as ten consecutive code points, from zero to nine. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

function convertKeypadLetters(number: string): string {
  if (!TOLL_FREE_NUMBER.test(number)) return number;
  const toDigit = (letter: string): string =>
    String(KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter)));
  return number.toUpperCase().replace(/[A-Z]/g, toDigit);
}

function normalizePrefix(number: string): string {
  // People write `00` for `+` also in regions that have another international prefix.
  const internationalNumber = number.replace(/^\(?00/, '+');
  // Address books still hold Mexican mobile numbers with their former prefix, 1.
  return internationalNumber.replace(/^\+521/, '+52');
}

function parseValidNumber(number: string, region: string | null): string | null {
  const defaultCountry = region !== null && isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(number, defaultCountry);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}
