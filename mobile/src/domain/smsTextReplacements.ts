/** Characters that Unicode decomposition does not reduce to GSM-7, keyed by their replacement. */
// prettier-ignore
const CHARACTERS_BY_REPLACEMENT = {
  "'": '`´‘’‚‛′‹›ʹʻʼʽʾʿˈ', '"': '“”„‟″«»ʺ', '-': '‐‑‒–—―−⁃•', '.': '·', '/': '⁄∕÷', '+/-': '±',
  '|': '¦', x: '×',
  A: 'ƏȺ', a: 'əɑ', B: 'Ɓ', b: 'ɓƀ', c: '¢', D: 'ĐÐƉƊ', d: 'đðɖɗ', E: 'ƐƎ', e: 'ɛǝ',
  F: 'Ƒ', f: 'ƒ', G: 'ǤƔ', g: 'ǥɣ', H: 'Ħ', h: 'ħ', I: 'ƗƖ', i: 'ıɨɩ', K: 'Ƙ', k: 'ĸƙ',
  L: 'Ł', l: 'ł', N: 'ŊƝ', n: 'ŋɲ', O: 'ƆƟ', o: 'ɔɵ°', OE: 'Œ', oe: 'œ', SS: 'ẞ', T: 'Ŧ', t: 'ŧ',
  Th: 'Þ', th: 'þ', U: 'ɄƱ', u: 'ʉʊµ', V: 'Ʋ', v: 'ʋ', Y: 'Ƴ', y: 'ƴ', Z: 'ƵƷ', z: 'ƶʒ',
};

export const GSM_REPLACEMENTS: ReadonlyMap<string, string> = new Map(
  Object.entries(CHARACTERS_BY_REPLACEMENT).flatMap(([replacement, characters]) =>
    Array.from(characters, (character) => [character, replacement] as const),
  ),
);
