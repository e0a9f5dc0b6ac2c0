import { normalizeCharacters } from '@homnay/core';

import { pattern, rewritePhrase, type Phrase, type Rule } from '../text';
import { DRINK, EMOJI, ENGLISH_WORD, INTERJECTION, SELF_CORRECTION } from '../vocabulary';
import { NUMBER_RULES } from './numberWords';
import { SPELLING_RULES } from './spelling';
import { SPOKEN_AMOUNT_RULES, SPOKEN_TIME_RULES } from './spokenForms';

const MAX_ACCENTED_SHARE = 0.3;

const RULES: readonly Rule<string>[] = [
  [pattern`^(?:${INTERJECTION}[ ,!.]{1,3}){1,2}(?!there$)(?=\S)`, () => ''],
  [pattern`(?<=\w|[$€£₫)])(?:[ .!~]|(?!${DRINK})${EMOJI}){1,20}$`, () => ''],
  ...SPELLING_RULES,
  ...NUMBER_RULES,
  ...SPOKEN_TIME_RULES,
  ...SPOKEN_AMOUNT_RULES,
  [
    pattern`[$€£]?\d[\d.,:]{0,15}(?:\w{1,6}| (?:[ap]m|ml|dollars|bucks|nghìn|ngàn|triệu|giờ))?
      (?:[ ,.-]{1,4}${SELF_CORRECTION}){1,2}[ ,]{1,2}(?:it was |là )?(?=[$€£]?\d)`,
    () => '',
  ],
];

/** Most words of Vietnamese have diacritics, so a few of them come from autocorrection. */
function isUnaccented(text: string): boolean {
  const words = text.match(/(?<![\p{L}\d])\p{L}+/gu) ?? [];
  const accentedWords = words.filter(word => word !== 'café' && /[à-ỹ]/.test(word));
  const hasDiacritics = accentedWords.length > words.length * MAX_ACCENTED_SHARE;
  return !hasDiacritics && text.search(ENGLISH_WORD.getRegExp(false)) < 0;
}

/** Rewrites typed or dictated text into the one spelling that the grammar and core expect. */
export function normalizeMessage(message: string): Phrase {
  const source = message
    .normalize('NFC')
    .replace(/[\s§\u200b]+/g, space => (space.includes('\n') ? '\n' : ' '))
    .trim();
  const text = normalizeCharacters(source);
  return rewritePhrase(
    { text, sources: source.split(''), isUnaccented: isUnaccented(text) },
    RULES
  );
}
