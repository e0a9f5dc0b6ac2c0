import { normalizeCharacters } from '@homnay/core';

import { pattern, rewritePhrase, type Phrase, type Rule } from '../text';
import { ENGLISH_WORD, SELF_CORRECTION } from '../vocabulary';
import { NUMBER_RULES } from './numberWords';
import { SPELLING_RULES } from './spelling';
import { SPOKEN_AMOUNT_RULES, SPOKEN_TIME_RULES } from './spokenForms';

const RULES: readonly Rule<string>[] = [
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

function isUnaccented(text: string): boolean {
  // `café` and the `đ` of `50.000đ` come from keyboards that add no other diacritics.
  const hasDiacritics = /[à-ỹ]/.test(text.replace(/café|\d ?(?:vn)?đ/g, ''));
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
