import type { CurrencyCode } from '@homnay/contracts';

import { isCurrencyCode } from '../money/currencies';
import { normalizeCharacters } from './fold';
import { buildAlternation, indexPhrases } from './phrases';
import { getMatchSpan, removeOverlaps, type TextSpan } from './spans';
import { CURRENCY_SIGNS, CURRENCY_WORDS, WORD_LIKE_CODES } from './vocabulary/currencies';

export interface CurrencyMarker extends TextSpan {
  kind: 'sign' | 'code' | 'word';
  /** The currencies that the marker can denote, most likely first. */
  currencies: readonly CurrencyCode[];
}

const SIGNS = indexPhrases(Object.entries(CURRENCY_SIGNS));
const WORDS = indexPhrases(Object.entries(CURRENCY_WORDS));

// Symbols and scripts without case may touch a letter; a cased marker is a word of its own.
const WORD_BOUNDARY = String.raw`(?:(?<!\p{Ll})|(?!\p{Ll}))`;
const NAME_PATTERN = new RegExp(
  `${WORD_BOUNDARY}(?:${buildAlternation([...SIGNS.keys(), ...WORDS.keys()])})${WORD_BOUNDARY}`,
  'gu'
);
const CODE_PATTERN = /(?<!\p{Ll})[a-z]{3}(?!\p{Ll})/gu;

/** Finds currency signs, ISO codes and currency words, whether or not a number is beside them. */
export function findCurrencyMarkers(text: string): CurrencyMarker[] {
  const input = normalizeCharacters(text);
  const names = [...input.matchAll(NAME_PATTERN)].map((match): CurrencyMarker => ({
    ...getMatchSpan(match),
    kind: SIGNS.has(match[0]) ? 'sign' : 'word',
    currencies: SIGNS.get(match[0]) ?? WORDS.get(match[0]) ?? [],
  }));
  const codes = [...input.matchAll(CODE_PATTERN)].flatMap((match): CurrencyMarker[] => {
    const code = match[0].toUpperCase();
    const isWord = WORD_LIKE_CODES.has(code) && !text.startsWith(code, match.index);
    return isCurrencyCode(code) && !isWord
      ? [{ ...getMatchSpan(match), kind: 'code', currencies: [code] }]
      : [];
  });
  return removeOverlaps([...names, ...codes]);
}
