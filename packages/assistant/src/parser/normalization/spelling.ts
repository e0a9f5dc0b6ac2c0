import { foldText, splitPhrases } from '@homnay/core';

import { createPattern, pattern, type Rule } from '../text';
import {
  EMOJI,
  ENGLISH_KEYWORDS,
  KEYWORD_NEIGHBORS,
  PREFERRED_READINGS,
  SPELLING_VARIANTS,
  UNAMBIGUOUS_WORDS,
  VIETNAMESE_KEYWORDS,
} from '../vocabulary';

/** A shorter word without one letter is too often another word: `spent` and `sent`. */
const MIN_LENGTH_FOR_OMISSION = 6;

const TELEX_TONE_KEYS: Partial<Record<string, string>> = {
  '\u0301': 's',
  '\u0300': 'f',
  '\u0309': 'r',
  '\u0303': 'x',
  '\u0323': 'j',
};
const TONE_MARK = new RegExp(Object.keys(TELEX_TONE_KEYS).join('|'));

function listTypos(word: string): string[] {
  return Array.from(word.slice(1), (letter, index) => {
    const head = word.slice(0, index + 1);
    const tail = word.slice(index + 2);
    const typos = [head + tail.slice(0, 1) + letter + tail.slice(1), head + letter + letter + tail];
    return word.length >= MIN_LENGTH_FOR_OMISSION ? [...typos, head + tail] : typos;
  }).flat();
}

/** The tone key is typed after its vowel or at the end of the word. */
function listTelexSpellings(word: string): string[] {
  const keys = word
    .normalize('NFD')
    .replace('đ', 'dd')
    .replace(/(\w)(\u0323?)\u0302/, '$1$1$2')
    .replace(/\u0306|\u031b/g, 'w');
  const toneKey = TELEX_TONE_KEYS[TONE_MARK.exec(keys)?.[0] ?? ''] ?? '';
  return [keys.replace(TONE_MARK, toneKey), keys.replace(TONE_MARK, '') + toneKey].flatMap(
    spelling => [spelling, spelling.replace('uwow', 'uow')]
  );
}

function pairVariants(
  words: readonly string[],
  listVariants: (word: string) => string[]
): [string, string][] {
  return words.flatMap(word =>
    listVariants(word).map((variant): [string, string] => [variant, word])
  );
}

const CORRECTIONS = new Map([
  ...pairVariants(splitPhrases(ENGLISH_KEYWORDS), listTypos),
  ...pairVariants(splitPhrases(KEYWORD_NEIGHBORS), word => [word]),
  ...pairVariants(splitPhrases(VIETNAMESE_KEYWORDS), listTelexSpellings),
  ...pairVariants(splitPhrases(UNAMBIGUOUS_WORDS), word => [foldText(word)]),
  ...pairVariants(Object.keys(SPELLING_VARIANTS), word =>
    splitPhrases(SPELLING_VARIANTS[word] ?? '')
  ),
]);

const READINGS = new Map(
  pairVariants(splitPhrases(PREFERRED_READINGS), words => [foldText(words)])
);

/** `hoá` and `hóa` are the same word in two orthographies. */
function moveToneMark(word: string): string {
  return word
    .normalize('NFD')
    .replace(/([aey])(\p{M})$/u, '$2$1')
    .normalize('NFC');
}

export const SPELLING_RULES: readonly Rule<string>[] = [
  [createPattern([...READINGS.keys()].join('|')), (_, words) => READINGS.get(words) ?? null],
  [pattern`(?<=\w)'ll`, () => ' will'],
  [pattern`(?<=\w)'re`, () => ' are'],
  [pattern`[a-z]+'[a-z]+`, (_, word) => word.replace("'", '')],
  [
    pattern`[a-z]{0,3}(?:o(?:á|à|ả|ã|ạ|é|è|ẻ|ẹ)|(?<!q)u(?:ý|ỳ|ỷ|ỹ|ỵ))`,
    (_, word) => moveToneMark(word),
  ],
  [pattern`\w+(?![$&])`, (_, word) => CORRECTIONS.get(word) ?? null],
  [pattern`^${EMOJI}(?= )`, (_, emoji) => CORRECTIONS.get(emoji) ?? null],
  [pattern`(?<=at )half(?= (?!past|an? |price|time))`, () => 'half past'],
  [pattern`w/(?= )`, () => 'with'],
  // Elsewhere, `toi` can also be `tối` (evening).
  [pattern`(?<=(?:nhắc|nhở|giúp|cho|của|gọi|thức|chúng|với) )toi`, () => 'tôi'],
];
