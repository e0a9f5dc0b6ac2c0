import { removeOverlaps, type TextSpan } from '@homnay/core';

import { VOCABULARIES, type Tag, type VocabularyLanguage } from '../vocabulary';
import { createPhraseMatcher, type PhraseMatch } from './phraseMatcher';

/** A phrase of the vocabulary in a row. */
export interface Term extends TextSpan {
  tags: readonly Tag[];
}

interface Sense {
  language: VocabularyLanguage;
  tag: Tag;
}

export type LanguageScores = ReadonlyMap<VocabularyLanguage, number>;

/** A language needs this share of the best score, of which English counts a third. */
const MIN_LANGUAGE_SHARE = 0.4;
const CHANCE_LENGTHS = { exact: 2.5, fuzzy: 6 };

const matchSenses = createPhraseMatcher(
  Object.entries(VOCABULARIES).flatMap(([language, vocabulary]) =>
    Object.entries(vocabulary).map(([tag, list]) => [{ language, tag } as Sense, list] as const)
  ),
  { isFuzzy: true }
);

/** Short phrases occur by chance, and more so where a letter may be wrong. */
function weighPhrase({ skeleton, isExact }: PhraseMatch<Sense>): number {
  return Math.max(0, skeleton.length - (isExact ? CHANCE_LENGTHS.exact : CHANCE_LENGTHS.fuzzy));
}

function scoreLanguages(matches: readonly PhraseMatch<Sense>[]): LanguageScores {
  const scores = new Map<VocabularyLanguage, number>();
  for (const match of new Map(matches.map(match => [match.skeleton, match])).values()) {
    const languages = new Set(match.keys.map(({ language }) => language));
    // Receipts everywhere print English words, so those say nothing about another language.
    for (const language of languages.has('en') ? (['en'] as const) : languages) {
      scores.set(language, (scores.get(language) ?? 0) + weighPhrase(match));
    }
  }
  return scores;
}

function selectLanguages(scores: LanguageScores): LanguageScores {
  const bestScore = Math.max(
    1,
    ...[...scores].map(([language, score]) => (language === 'en' ? score / 3 : score))
  );
  return new Map(
    [...scores].filter(
      ([language, score]) => language === 'en' || score >= MIN_LANGUAGE_SHARE * bestScore
    )
  );
}

/**
 * Finds the vocabulary of English and of the document's other languages in each of `texts`. The
 * remaining languages are left out, since `bar` means cash in German only.
 */
export function findTerms(texts: readonly string[]): {
  termsByRow: Term[][];
  languageScores: LanguageScores;
} {
  const matchesByRow = texts.map(matchSenses);
  const languageScores = selectLanguages(scoreLanguages(matchesByRow.flatMap(removeOverlaps)));
  const isSelected = ({ language }: Sense): boolean =>
    language === 'en' || languageScores.has(language);
  const termsByRow = matchesByRow.map(matches =>
    removeOverlaps(
      matches
        .map(({ start, end, keys }) => ({
          start,
          end,
          tags: keys.filter(isSelected).map(({ tag }) => tag),
        }))
        .filter(({ tags }) => tags.length > 0)
    )
  );
  return { termsByRow, languageScores };
}
