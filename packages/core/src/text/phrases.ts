/** Comma-separated phrases. Vocabulary is written this way to keep long lists compact. */
export type PhraseList = string;

export function splitPhrases(list: PhraseList): string[] {
  return list
    .split(',')
    .map(phrase => phrase.trim().replace(/\s+/g, ' '))
    .filter(phrase => phrase !== '');
}

/** Returns regular expression source that matches the longest of `phrases`. */
export function buildAlternation(phrases: Iterable<string>): string {
  return [...phrases]
    .sort((first, second) => second.length - first.length)
    .map(phrase => phrase.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'))
    .join('|');
}

/** Like `buildAlternation`, for phrases that no letter may follow. */
export function buildWordPattern(phrases: Iterable<string>): string {
  return String.raw`(?:${buildAlternation(phrases)})(?!\p{L})`;
}

/** Inverts `[key, phrases]` entries. A phrase's keys keep the order of `entries`. */
export function indexPhrases<Key>(
  entries: Iterable<readonly [Key, PhraseList]>,
  normalizePhrase: (phrase: string) => string = phrase => phrase
): Map<string, Key[]> {
  const index = new Map<string, Key[]>();
  for (const [key, list] of entries) {
    for (const phrase of splitPhrases(list).map(normalizePhrase)) {
      const keys = index.get(phrase) ?? [];
      if (!keys.includes(key)) index.set(phrase, [...keys, key]);
    }
  }
  return index;
}
