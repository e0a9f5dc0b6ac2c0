import type { Language } from '@homnay/contracts';
import { foldText, splitPhrases, type PhraseList } from '@homnay/core';

import {
  createPattern,
  findMatches,
  pattern,
  removeMatches,
  rewritePhrase,
  type Pattern,
  type Phrase,
  type Rule,
} from '../text';
import { ENGLISH_WORD, GLOSSARIES } from '../vocabulary';

export interface Translation {
  phrase: Phrase;
  unknownWordCount: number;
}

const WORD = pattern`(?!\d)\w\w+`;

function createTranslator(glossary: Record<string, PhraseList>): {
  knownPhrase: Pattern;
  rules: Rule<string>[];
} {
  const entries = Object.entries(glossary)
    .flatMap(([english, phrases]) => splitPhrases(phrases).map(phrase => ({ phrase, english })))
    .sort((first, second) => second.phrase.length - first.phrase.length);
  const translations = new Map(
    // An elided word such as `d'` has no space after it.
    entries.map(({ phrase, english }) => [
      foldText(phrase),
      phrase.endsWith("'") ? `${english} ` : english,
    ])
  );
  const knownPhrase = createPattern(entries.map(({ phrase }) => phrase).join('|'));
  return {
    knownPhrase,
    rules: [
      // Alone, these answer a question. The glossary has their meaning inside a sentence.
      [pattern`^sí(?=\W*$)`, () => 'yes'],
      [pattern`^non?(?=\W*$)`, () => 'nope'],
      [pattern`[¿¡]`, () => ''],
      [knownPhrase, (_, words) => translations.get(foldText(words)) ?? null],
    ],
  };
}

const TRANSLATORS = new Map(
  Object.entries(GLOSSARIES).map(([language, glossary]) => [language, createTranslator(glossary)])
);

/** Returns null when `language` has no glossary, or when `message` is in English. */
export function translatePhrase(message: Phrase, language: Language): Translation | null {
  const translator = TRANSLATORS.get(language);
  if (!translator) return null;

  const { knownPhrase, rules } = translator;
  const phrase = { ...message, isUnaccented: true };
  if (findMatches(phrase, ENGLISH_WORD).length > findMatches(phrase, knownPhrase).length) {
    return null;
  }
  return {
    phrase: { ...rewritePhrase(phrase, rules), isUnaccented: false },
    unknownWordCount: findMatches(removeMatches(phrase, knownPhrase), WORD).length,
  };
}
