import type { Language } from '@homnay/contracts';
import { normalizeCharacters } from '@homnay/core';

import { pattern, rewritePhrase, type Phrase, type Rule } from '../text';
import { DRINK, EMOJI, ENGLISH_WORD, INTERJECTION, SELF_CORRECTION } from '../vocabulary';
import { NUMBER_RULES } from './numberWords';
import { SPELLING_RULES } from './spelling';
import { SPOKEN_AMOUNT_RULES, SPOKEN_TIME_RULES } from './spokenForms';
import { translatePhrase } from './translation';

const MAX_ACCENTED_SHARE = 0.3;

const VALUE = pattern`[$€£]?\d[\d.,:]{0,15}(?:\w{1,6}| (?:[ap]m|ml|dollars|bucks|nghìn|ngàn|triệu|giờ))?`;

const RULES: readonly Rule<string>[] = [
  [pattern`^(?:${INTERJECTION}[ ,!.]{1,3}){1,2}(?!there$)(?=\S)`, () => ''],
  [pattern`(?<=\w|[$€£₫)])(?:[ .!~]|(?!${DRINK})${EMOJI}){1,20}$`, () => ''],
  ...SPELLING_RULES,
  ...NUMBER_RULES,
  ...SPOKEN_TIME_RULES,
  ...SPOKEN_AMOUNT_RULES,
  // A value that the user takes back: `30k, sorry, 35k` and `35k, not 30k`.
  [
    pattern`${VALUE}(?:[ ,.-]{1,4}${SELF_CORRECTION}){1,2}[ ,]{1,2}(?:it was |là )?(?=[$€£]?\d)`,
    () => '',
  ],
  [pattern`(?<=\d\w{0,6}(?: \w{2,7})?),? (?:and |chứ )?(?:not|không phải) ${VALUE}`, () => ''],
];

/** Most words of Vietnamese have diacritics, so a few of them come from autocorrection. */
function isUnaccented(text: string): boolean {
  const words = text.match(/(?<![\p{L}\d])\p{L}+/gu) ?? [];
  const accentedWords = words.filter(word => word !== 'café' && /[à-ỹ]/.test(word));
  const hasDiacritics = accentedWords.length > words.length * MAX_ACCENTED_SHARE;
  return !hasDiacritics && text.search(ENGLISH_WORD.getRegExp(false)) < 0;
}

function createPhrase(message: string): Phrase {
  const source = message
    .normalize('NFC')
    .replace(/[\s§\u200b]+/g, space => (space.includes('\n') ? '\n' : ' '))
    .trim();
  const text = normalizeCharacters(source);
  return { text, sources: source.split(''), isUnaccented: isUnaccented(text) };
}

/** Rewrites typed or dictated text into the one spelling that the grammar and core expect. */
export function normalizeMessage(message: string, language: Language = 'en'): Phrase {
  const phrase = createPhrase(message);
  return rewritePhrase(translatePhrase(phrase, language)?.phrase ?? phrase, RULES);
}

/** Counts the words of `message` that the glossary of `language` lacks, if it has one. */
export function countUntranslatedWords(message: string, language: Language): number {
  return translatePhrase(createPhrase(message), language)?.unknownWordCount ?? 0;
}
