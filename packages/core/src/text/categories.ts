import { DEFAULT_CATEGORY_KEYS, type CategoryKey, type TransactionType } from '@homnay/contracts';

import { foldText } from './fold';
import { indexPhrases } from './phrases';
import { CATEGORY_KEYWORDS } from './vocabulary/categories';

type KeywordIndex = ReadonlyMap<string, readonly CategoryKey[]>;

const MAX_KEYWORD_WORD_COUNT = 4;
// Without their diacritics, shorter keywords are words of other languages: `ăn` becomes `an`.
const MIN_FOLDED_KEYWORD_LENGTH = 3;

function splitWords(text: string): string[] {
  const plainText = text.normalize('NFC').toLowerCase();
  return plainText.replace(/['’]|\.com\b/g, '').match(/[\p{L}\p{N}]+/gu) ?? [];
}

const ENTRIES = CATEGORY_KEYWORDS.flatMap(
  keywords => Object.entries(keywords) as [CategoryKey, string][]
);
let indexes: { exact: KeywordIndex; folded: KeywordIndex } | undefined;

/** The indexes are built on first use, which keeps them out of the app's start-up time. */
function findKeys(phrase: string, hasDiacritics: boolean): readonly CategoryKey[] {
  indexes ??= {
    exact: indexPhrases(ENTRIES, keyword => splitWords(keyword).join(' ')),
    folded: indexPhrases(ENTRIES, keyword => splitWords(foldText(keyword)).join(' ')),
  };
  const isExact = hasDiacritics || phrase.length < MIN_FOLDED_KEYWORD_LENGTH;
  const index = isExact ? indexes.exact : indexes.folded;
  return index.get(phrase) ?? indexes.exact.get(phrase.replace(/s$/, '')) ?? [];
}

/** Scores each category by the total length of its keywords in `text`. The longest match wins. */
function scoreCategories(text: string, keys: readonly CategoryKey[]): Map<CategoryKey, number> {
  const words = splitWords(text);
  // A writer who uses diacritics means `phố` (street) or `cho` (for), and not `phở` or `chợ`.
  const hasDiacritics = foldText(words.join('')) !== words.join('');
  const scores = new Map<CategoryKey, number>();
  for (let start = 0; start < words.length; start++) {
    for (let end = Math.min(start + MAX_KEYWORD_WORD_COUNT, words.length); end > start; end--) {
      const phrase = words.slice(start, end).join(' ');
      const key = findKeys(phrase, hasDiacritics).find(candidate => keys.includes(candidate));
      if (key === undefined) continue;
      scores.set(key, (scores.get(key) ?? 0) + phrase.length);
      start = end - 1;
    }
  }
  return scores;
}

/** Returns the default category that the words of `text` suggest, or null if none does. */
export function suggestCategoryKey(
  text: string,
  transactionType: TransactionType
): CategoryKey | null {
  const scores = scoreCategories(text, DEFAULT_CATEGORY_KEYS[transactionType]);
  return [...scores].sort(([, first], [, second]) => second - first)[0]?.[0] ?? null;
}
