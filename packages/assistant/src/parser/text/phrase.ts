import { getMatchSpan, type TextSpan } from '@homnay/core';

import type { Lexicon, Pattern } from './pattern';

/** Normalized text with a mapping to the typed text, so that titles keep the user's words. */
export interface Phrase {
  text: string;
  /** For each code unit of `text`, the typed text that it stands for. */
  sources: readonly string[];
  /** True when the text may be Vietnamese typed without diacritics. */
  isUnaccented: boolean;
}

/** A value and the phrase without the words that stated it. */
export interface Extraction<Value> {
  value: Value | null;
  rest: Phrase;
}

export type Groups = Partial<Record<string, string>>;

/** Reads a value from a match's named groups, or rejects the match with null. */
export type Rule<Value> = readonly [Pattern, (groups: Groups, text: string) => Value | null];

/** Stands in `Phrase.text` for words that were extracted. Patterns refer to it literally. */
const GAP = '§';

interface Replacement extends TextSpan {
  text: string;
  source: string;
}

export function hasMatch(phrase: Phrase, pattern: Pattern): boolean {
  return phrase.text.search(pattern.getRegExp(phrase.isUnaccented)) >= 0;
}

// `matchAll` would copy the expression on every call, which costs more than the search.
export function findMatches(phrase: Phrase, pattern: Pattern): RegExpExecArray[] {
  const regExp = pattern.getRegExp(phrase.isUnaccented);
  const matches: RegExpExecArray[] = [];
  for (let match = regExp.exec(phrase.text); match; match = regExp.exec(phrase.text)) {
    if (match[0] === '') regExp.lastIndex++;
    else matches.push(match);
  }
  return matches;
}

/** Returns the first value of `lexicon` that `phrase` mentions. */
export function findValue<Value>(phrase: Phrase, lexicon: Lexicon<Value>): Value | null {
  return lexicon.find(([, pattern]) => hasMatch(phrase, pattern))?.[0] ?? null;
}

export function getSourceText(phrase: Phrase): string {
  return phrase.sources.join('');
}

export function slicePhrase(phrase: Phrase, start: number, end?: number): Phrase {
  return {
    text: phrase.text.slice(start, end),
    sources: phrase.sources.slice(start, end),
    isUnaccented: phrase.isUnaccented,
  };
}

export function joinPhrases(first: Phrase, second: Phrase): Phrase {
  return {
    text: `${first.text} ${second.text}`,
    sources: [...first.sources, ' ', ...second.sources],
    isUnaccented: first.isUnaccented,
  };
}

/** Returns the parts of `phrase` around the ordered `separators`. */
export function splitPhrase(phrase: Phrase, separators: readonly TextSpan[]): Phrase[] {
  return [0, ...separators.map(({ end }) => end)].map((start, index) =>
    slicePhrase(phrase, start, separators[index]?.start)
  );
}

function replaceSpans(phrase: Phrase, replacements: readonly Replacement[]): Phrase {
  if (replacements.length === 0) return phrase;
  let text = '';
  const sources: string[] = [];
  for (const [index, part] of splitPhrase(phrase, replacements).entries()) {
    const { text: newText = '', source = '' } = replacements[index] ?? {};
    text += part.text + newText;
    sources.push(...part.sources, ...newText.split('').map((_, offset) => (offset ? '' : source)));
  }
  return { text, sources, isUnaccented: phrase.isUnaccented };
}

export function removeSpans(phrase: Phrase, spans: readonly TextSpan[]): Phrase {
  return replaceSpans(
    phrase,
    spans.map(({ start, end }) => ({ start, end, text: GAP, source: ' ' }))
  );
}

export function removeMatches(phrase: Phrase, pattern: Pattern): Phrase {
  return removeSpans(phrase, findMatches(phrase, pattern).map(getMatchSpan));
}

function applyRewrite(phrase: Phrase, [pattern, rewrite]: Rule<string>): Phrase {
  const replacements = findMatches(phrase, pattern).flatMap(match => {
    const { start, end } = getMatchSpan(match);
    const text = rewrite(match.groups ?? {}, match[0]);
    if (text === null) return [];
    return { start, end, text, source: phrase.sources.slice(start, end).join('') };
  });
  return replaceSpans(phrase, replacements);
}

/** Applies each of `rules` to the result of the one before. */
export function rewritePhrase(phrase: Phrase, rules: readonly Rule<string>[]): Phrase {
  return rules.reduce(applyRewrite, phrase);
}

/** Extracts the first match of the first of `rules` that accepts one. */
export function extractValue<Value>(
  phrase: Phrase,
  rules: readonly Rule<Value>[]
): Extraction<Value> {
  for (const [pattern, readValue] of rules) {
    for (const match of findMatches(phrase, pattern)) {
      const value = readValue(match.groups ?? {}, match[0]);
      if (value !== null) return { value, rest: removeSpans(phrase, [getMatchSpan(match)]) };
    }
  }
  return { value: null, rest: phrase };
}

export function extractWord<Value>(phrase: Phrase, lexicon: Lexicon<Value>): Extraction<Value> {
  return extractValue(
    phrase,
    lexicon.map(([value, pattern]) => [pattern, () => value])
  );
}
