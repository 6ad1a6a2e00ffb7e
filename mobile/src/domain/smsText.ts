import { SegmentedMessage } from 'sms-segments-calculator';

import { memoize } from './memoize';
import { GSM_REPLACEMENTS } from './smsTextReplacements';

// The printable characters of GSM 03.38, as regular expression classes.
const GSM_BASIC = ' -Z_a-z¡£¤¥§¿ÄÅÆÇÉÑÖØÜßàäåæèéìñòöøùüΓΔΘΛΞΠΣΦΨΩ';
const GSM_EXTENSION = '[\\\\\\]^{|}~€';
const GSM_SINGLE_PART_LENGTH = 160;
const GSM_MULTIPART_LENGTH = 153;

const GSM_BASIC_TEXT = new RegExp(`^[${GSM_BASIC}]*$`);
const GSM_TEXT = new RegExp(`^[${GSM_BASIC}${GSM_EXTENSION}]*$`);

const LINE_BREAKS_AND_SPACES = /[\t-\r\u0085\p{Z}]/gu;
const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\u20E3]/gu;
const INVISIBLE_CHARACTERS =
  /[\p{Cc}\p{Cf}\p{Co}\p{Cs}\p{Default_Ignorable_Code_Point}\uFFFC-\uFFFF]/gu;
/** A Latin letter, or a character that belongs to no script, with its combining marks. */
const CONVERTIBLE_CHARACTERS = /([\p{Script=Latin}\p{Script=Common}])\p{Script=Inherited}*/gu;

export function isGsmText(text: string): boolean {
  return GSM_TEXT.test(text);
}

/**
 * Converts `text` to one line of GSM-7 where it can, because one other character cuts a part from
 * 160 characters to 70. Scripts other than Latin are kept.
 */
export function toSmsText(text: string): string {
  const convertedText = isGsmText(text) ? text : convertCharacters(text);
  return convertedText.replace(/ {2,}/g, ' ').trim();
}

export function countSmsParts(text: string): number {
  // Each basic character is one septet, so the usual text needs no segmentation.
  if (!GSM_BASIC_TEXT.test(text)) return countSegments(text);
  return text.length <= GSM_SINGLE_PART_LENGTH ? 1 : Math.ceil(text.length / GSM_MULTIPART_LENGTH);
}

const countSegments = memoize((text) => new SegmentedMessage(text).segmentsCount);

function convertCharacters(text: string): string {
  return text
    .replace(LINE_BREAKS_AND_SPACES, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(EMOJI, '')
    .normalize('NFC')
    .replace(CONVERTIBLE_CHARACTERS, (match, character: string) => findGsmForm(character) ?? match);
}

function findGsmForm(character: string): string | null {
  if (isGsmText(character)) return character;
  const replacement = GSM_REPLACEMENTS.get(character);
  if (replacement !== undefined) return replacement;
  const baseCharacters = character.normalize('NFKD').replace(/[\u0300-\u036F]/g, '');
  const gsmForm = Array.from(baseCharacters, (base) => GSM_REPLACEMENTS.get(base) ?? base).join('');
  return isGsmText(gsmForm) ? gsmForm : null;
}
