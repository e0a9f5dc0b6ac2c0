import { foldText, indexPhrases, type PhraseList, type TextSpan } from '@homnay/core';

export interface PhraseMatch<Key> extends TextSpan {
  keys: readonly Key[];
  /** The phrase without case, diacritics, spaces and punctuation. */
  skeleton: string;
  isExact: boolean;
}

interface TrieNode<Key> {
  children: Map<string, TrieNode<Key>>;
  skeleton: string;
  keys: readonly Key[];
}

interface Glyph {
  letter: string;
  index: number;
  isWordStart: boolean;
}

// A phrase of these lengths may start or end a longer word, because OCR drops spaces.
const MIN_PREFIX_LENGTH = 5;
const MIN_SUFFIX_LENGTH = 6;
/** A phrase of this length may have one wrong, missing or extra letter. */
const MIN_EDITED_LENGTH = 7;
/** A phrase of this length may have one letter replaced by a similar one. */
const MIN_CONFUSED_LENGTH = 5;

const LOOKALIKES: Partial<Record<string, string>> = { 0: 'o', l: 'i', ß: 'b' };
const SIMILAR_LETTERS = ['hmn', 'fit', 'aceos', 'be', 'cg', 'uv', '1i', '5s', '6o'];
const WORD_PATTERN = /\p{Script=Han}|\p{Lu}?\p{Ll}+|\p{Lu}+(?!\p{Ll})|\d+|\p{L}/gu;

function splitGlyphs(text: string): Glyph[] {
  return [...text.matchAll(WORD_PATTERN)].flatMap(match =>
    Array.from(foldText(match[0]), (letter, offset) => ({
      letter: LOOKALIKES[letter] ?? letter,
      index: match.index + offset,
      isWordStart: offset === 0,
    }))
  );
}

/** Reduces `text` to what survives OCR: base letters, with look-alikes merged. */
export function getSkeleton(text: string): string {
  return splitGlyphs(text)
    .map(({ letter }) => letter)
    .join('');
}

function buildTrie<Key>(entries: Iterable<readonly [Key, PhraseList]>): TrieNode<Key> {
  const root: TrieNode<Key> = { children: new Map(), skeleton: '', keys: [] };
  for (const [skeleton, keys] of indexPhrases(entries, getSkeleton)) {
    let node = root;
    for (const letter of skeleton) {
      const child = node.children.get(letter) ?? {
        children: new Map(),
        skeleton: node.skeleton + letter,
        keys: [],
      };
      node.children.set(letter, child);
      node = child;
    }
    node.keys = keys;
  }
  return root;
}

function areSimilar(first: string, second: string): boolean {
  return SIMILAR_LETTERS.some(letters => letters.includes(first) && letters.includes(second));
}

function isDelimited(
  { start, end, skeleton, isExact }: PhraseMatch<unknown>,
  startsWord: boolean,
  endsWord: boolean
): boolean {
  if (startsWord === endsWord) return startsWord;
  const isUnbroken = end - start === skeleton.length;
  return (
    isExact && isUnbroken && skeleton.length >= (startsWord ? MIN_PREFIX_LENGTH : MIN_SUFFIX_LENGTH)
  );
}

function matchAt<Key>(
  root: TrieNode<Key>,
  glyphs: readonly Glyph[],
  start: number
): PhraseMatch<Key>[] {
  const matches: PhraseMatch<Key>[] = [];
  const first = glyphs[start];

  /** `minLength` is 0 until the path has spent its one error. */
  function visitNode(node: TrieNode<Key>, position: number, minLength: number): void {
    const { keys, skeleton, children } = node;
    const isExact = minLength === 0;
    const last = glyphs[position - 1];
    const next = glyphs[position];
    if (first && last && keys.length > 0 && skeleton.length >= minLength) {
      const match = { start: first.index, end: last.index + 1, keys, skeleton, isExact };
      if (isDelimited(match, first.isWordStart, next?.isWordStart ?? true)) matches.push(match);
    }

    const exactChild = next && children.get(next.letter);
    if (exactChild) visitNode(exactChild, position + 1, minLength);
    if (!isExact || !first?.isWordStart) return;
    if (next && position > start) visitNode(node, position + 1, MIN_EDITED_LENGTH);
    for (const [letter, child] of children) {
      visitNode(child, position, MIN_EDITED_LENGTH);
      if (!next || child === exactChild) continue;
      visitNode(
        child,
        position + 1,
        areSimilar(letter, next.letter) ? MIN_CONFUSED_LENGTH : MIN_EDITED_LENGTH
      );
    }
  }

  visitNode(root, start, 0);
  return matches;
}

/** The matcher tolerates OCR errors. It returns overlapping matches too, the best first. */
export function createPhraseMatcher<Key>(
  entries: Iterable<readonly [Key, PhraseList]>
): (text: string) => PhraseMatch<Key>[] {
  const root = buildTrie(entries);
  const getQuality = (match: PhraseMatch<Key>): number =>
    match.skeleton.length - (match.isExact ? 0 : 1.5);

  return text => {
    const glyphs = splitGlyphs(text);
    return glyphs
      .flatMap((_, start) => matchAt(root, glyphs, start))
      .sort((first, second) => getQuality(second) - getQuality(first));
  };
}
