import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';

import {
  formatPhoneNumber,
  getPhoneCountry,
  isShortNumber,
  parsePhoneE164,
  parseShortNumber,
} from './phoneNumber';

describe('parsePhoneE164', () => {
  test.each([
    ['parentheses', '(202) 555-0143'],
    ['periods', '202.555.0143'],
    ['a trunk prefix', '1-202-555-0143'],
    ['surrounding whitespace', '\t+1 202 555 0143\r\n'],
    ['a country code in parentheses', '(+1) 202 555 0143'],
    ['no-break spaces and hyphens', '+1\u00A0(202)\u202F555\u20110143'],
    ['direction marks', '\u202D+12025550143\u202C'],
    ['a variation selector', '+1\uFE0D-202-555-0143'],
    ['a zero-width space', '202\u200B5550143'],
    ['full-width digits', '＋１（２０２）５５５－０１４３'],
    ['Arabic digits', '٢٠٢٥٥٥٠١٤٣'],
    ['Persian digits', '۲۰۲۵۵۵۰۱۴۳'],
    ['Devanagari digits', '२०२५५५०१४३'],
    ['Bengali digits', '২০২৫৫৫০১৪৩'],
    ['Thai digits', '๒๐๒๕๕๕๐๑๔๓'],
    ['a tel: prefix', 'tel:+1-202-555-0143'],
    ['a label', 'Mobile: (202) 555-0143'],
    ['an extension', '202-555-0143 ext. 12'],
  ])('accepts a number with %s', (_description, input) => {
    expect(parsePhoneE164(input, 'US')).toBe('+12025550143');
  });

  test.each([
    ['07400 123456', 'GB'],
    ['+44 (0)7400 123456', 'US'],
    ['011 44 7400 123456', 'US'],
    ['0044 7400 123456', 'DE'],
    ['0044 7400 123456', 'US'],
    ['(0044) 7400 123456', 'US'],
    ['\u202D+447400123456\u202C', null],
    ['+447400123456', '419'],
  ])('reads %j in region %s as a British number', (input, region) => {
    expect(parsePhoneE164(input, region)).toBe('+447400123456');
  });

  test("does not append a trailing note's digits to a number of variable length", () => {
    expect(parsePhoneE164('0800 1234567 (24h)', 'DE')).toBe('+498001234567');
  });

  test.each(['1-800-AAA-HELP', '(800) aaa-help'])('reads the keypad letters of %s', (input) => {
    expect(parsePhoneE164(input, 'US')).toBe('+18002224357');
  });

  test("drops Mexico's former mobile prefix", () => {
    expect(parsePhoneE164('+52 1 55 1234 5678', 'US')).toBe('+525512345678');
  });

  test.each([
    ['no digits', 'Mom'],
    ['no area code', '555-0143'],
    ['a missing digit', '202 555 014'],
    ['an extra digit', '202 555 01433'],
    ['a letter in place of a zero', '202-555-O143'],
    ['an unassigned country code', '+999 202 555 0143'],
    ['two numbers and a slash', '202-555-0143 / 202-555-0199'],
    ['two numbers and a comma', '2025550143, 2025550199'],
    ['two numbers on two lines', '+12025550143\n+12025550199'],
  ])('rejects input with %s', (_description, input) => {
    expect(parsePhoneE164(input, 'US')).toBeNull();
  });

  test('rejects a national spelling when the region is unknown', () => {
    expect(parsePhoneE164('(202) 555-0143', null)).toBeNull();
  });

  test.each(['12345', '212345'])('rejects %s in every region', (input) => {
    expect(getCountries().filter((region) => parsePhoneE164(input, region) !== null)).toEqual([]);
  });

  test('parses the display format of every region back to the same number', () => {
    const numbers = getCountries().map((region) => getExampleNumber(region, mobileExamples).number);

    const parsedNumbers = numbers.map((number) => parsePhoneE164(formatPhoneNumber(number), 'US'));

    expect(parsedNumbers).toEqual(numbers);
  });
});

describe('parseShortNumber', () => {
  test.each([
    ['000', '000'],
    ['15', '15'],
    ['116117', '116117'],
    [' 9-1-1 ', '911'],
    ['１１９', '119'],
    ['٩٩٧', '997'],
    ['৯৯৯', '999'],
  ])('reads %j as %s', (input, expectedNumber) => {
    expect(parseShortNumber(input)).toBe(expectedNumber);
  });

  test.each(['', '9', '1234567', '9a1', '+911', '9.11', '*112#'])('rejects %j', (input) => {
    expect(parseShortNumber(input)).toBeNull();
  });
});

test('isShortNumber distinguishes a short number from E.164', () => {
  expect(['911', '+12025550143'].map(isShortNumber)).toEqual([true, false]);
});

test.each([
  ['+12025550143', 'US'],
  ['+14165550143', 'CA'],
  ['+18762101234', 'JM'],
  ['+80012345678', null],
  ['911', null],
])('getPhoneCountry maps %s to %s', (number, expectedCountry) => {
  expect(getPhoneCountry(number)).toBe(expectedCountry);
});

test.each([
  ['+12025550143', '+1 202 555 0143'],
  ['000', '000'],
])('formatPhoneNumber displays %s as %s', (number, expectedText) => {
  expect(formatPhoneNumber(number)).toBe(expectedText);
});
