import * as fc from 'fast-check';
import { SegmentedMessage } from 'sms-segments-calculator';

import { countSmsParts, isGsmText, toSmsText } from './smsText';

const SEED = 20270304;

function getCharacters(firstCode, lastCode) {
  return Array.from({ length: lastCode - firstCode + 1 }, (_, index) =>
    String.fromCharCode(firstCode + index),
  );
}

describe('toSmsText', () => {
  test.each([
    ['O’Neil', "O'Neil"],
    ['O´Neil O`Neil', "O'Neil O'Neil"],
    ['García', 'Garcia'],
    ['Łukasz', 'Lukasz'],
    ['Nguyễn Thị Đào', 'Nguyen Thi Dào'],
    ['Işık Çağlar', 'Isik Çaglar'],
    ['Þórður', 'Thordur'],
    ['Citroën Cœur', 'Citroen Coeur'],
    ['Jose\u0301', 'José'],
    ['Ọ̀ṣun', 'Osun'],
    ['“Blue” – 4×4…', '"Blue" - 4x4...'],
    ['７ＡＢＣ 𝓓𝓪𝓷𝓪', '7ABC Dana'],
    ['±8', '+/-8'],
  ])('converts %s to %s', (text, expectedText) => {
    expect(toSmsText(text)).toBe(expectedText);
  });

  test.each([
    'José Müller',
    'Søren Ibañez',
    'דנה לוי',
    'مُحَمَّد',
    'Андрей',
    'Ώρα Νίκος',
    '山田ジョー',
    '김민준',
    'प्रिया',
  ])('keeps %s', (text) => {
    expect(toSmsText(text)).toBe(text);
  });

  test.each([
    ['an emoji', 'Dana 🚗 Reyes'],
    ['emoji sequences', '👩🏽‍⚕️ Dana Reyes 🇺🇸❤️'],
    ['direction marks', '\u202EDana\u200F Reyes\u202C'],
    ['zero-width characters', '\uFEFFDa\u00ADna Re\u200Byes'],
    ['control characters', 'Dana\u0000 Reyes\u001B'],
    ['an unpaired surrogate', 'Dana Reyes\uD83D'],
    ['line breaks and repeated spaces', ' Dana\r\n\t\u00A0Reyes '],
  ])('removes %s', (_description, text) => {
    expect(toSmsText(text)).toBe('Dana Reyes');
  });

  test('converts every letter of Latin-1, Latin Extended-A and Vietnamese', () => {
    const letters = [...getCharacters(0xc0, 0x17f), ...getCharacters(0x1ea0, 0x1ef9)];

    const unconvertedLetters = letters.filter(
      (letter) => toSmsText(letter) === '' || !isGsmText(toSmsText(letter)),
    );

    expect(unconvertedLetters).toEqual([]);
  });
});

test('isGsmText agrees with sms-segments-calculator on each printable character', () => {
  const characters = getCharacters(0x20, 0x20ff);
  const expectedCharacters = characters.filter(
    (character) => new SegmentedMessage(character).encodingName === 'GSM-7',
  );

  expect(characters.filter(isGsmText)).toEqual(expectedCharacters);
});

describe('countSmsParts', () => {
  test.each([
    [160, 'a', 1],
    [161, 'a', 2],
    [306, 'a', 2],
    [307, 'a', 3],
    [80, '€', 1],
    [81, '€', 2],
    [70, 'ד', 1],
    [71, 'ד', 2],
    [135, 'ד', 3],
  ])('counts %d times %s as %d', (length, character, expectedCount) => {
    expect(countSmsParts(character.repeat(length))).toBe(expectedCount);
  });

  test('agrees with sms-segments-calculator', () => {
    const texts = fc
      .tuple(fc.string(), fc.integer({ min: 0, max: 480 }))
      .map(([prefix, length]) => prefix.padEnd(length, 'é'));

    fc.assert(
      fc.property(texts, (text) => {
        expect(countSmsParts(text)).toBe(new SegmentedMessage(text).segmentsCount);
      }),
      { seed: SEED },
    );
  });
});
