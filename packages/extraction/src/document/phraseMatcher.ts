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
/** In letters, so that an exact `total` beats an inexact `totals`. */
const ERROR_PENALTY = 1.5;

const LOOKALIKES: Partial<Record<string, string>> = { 0: 'o', 6: 'o', l: 'i', ß: 'b' };
const SIMILAR_LETTERS = ['hmn', 'fit', 'aceos', '8be', 'cg', 'uv', '1i', '5s'];
const WORD_PATTERN = /\p{Lu}?\p{Ll}+|\p{Lu}+(?!\p{Ll})|\d+|\p{L}/gu;
const NUMBER_PATTERN = /(?<![\p{L}\d])\d+(?![\p{L}\d])|\d{3,}/gu;

function readLetter(character: string): string {
  const letter = character <= 'z' ? character.toLowerCase() : foldText(character);
  return LOOKALIKES[letter] ?? letter;
}

function splitGlyphs(text: string, textStart = 0): Glyph[] {
  return [...text.matchAll(WORD_PATTERN)].flatMap(match =>
    Array.from(match[0], (character, offset) => ({
      letter: readLetter(character),
      index: textStart + match.index + offset,
      isWordStart: offset === 0,
    }))
  );
}

/** A digit inside a word can be a misread letter, while a number is never part of a phrase. */
function splitAtNumbers(text: string): Glyph[][] {
  const textWithoutNumbers = text.replace(NUMBER_PATTERN, digits => '\n'.repeat(digits.length));
  return Array.from(textWithoutNumbers.matchAll(/.+/g), match =>
    splitGlyphs(match[0], match.index)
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
  start: number,
  isFuzzy: boolean
): PhraseMatch<Key>[] {
  const matches: PhraseMatch<Key>[] = [];
  const first = glyphs[start];

  /** `minLength` is 0 until the path has spent its one error. */
  function visitNode(node: TrieNode<Key>, position: number, minLength: number): void {
    const { keys, skeleton, children } = node;
    const isExact = minLength === 0;
    const next = glyphs[position];
    const last = keys.length > 0 && skeleton.length >= minLength && glyphs[position - 1];
    if (first && last) {
      const match = { start: first.index, end: last.index + 1, keys, skeleton, isExact };
      if (isDelimited(match, first.isWordStart, next?.isWordStart ?? true)) matches.push(match);
    }

    const exactChild = next && children.get(next.letter);
    if (exactChild) visitNode(exactChild, position + 1, minLength);
    if (isFuzzy && isExact && first?.isWordStart) visitEdits(node, position);
  }

  function visitEdits(node: TrieNode<Key>, position: number): void {
    const nextLetter = glyphs[position]?.letter;
    const similarLetters = SIMILAR_LETTERS.filter(
      group => nextLetter && group.includes(nextLetter)
    ).join('');
    if (nextLetter && position > start) visitNode(node, position + 1, MIN_EDITED_LENGTH);
    node.children.forEach((child, letter) => {
      visitNode(child, position, MIN_EDITED_LENGTH);
      if (!nextLetter || letter === nextLetter) return;
      visitNode(
        child,
        position + 1,
        similarLetters.includes(letter) ? MIN_CONFUSED_LENGTH : MIN_EDITED_LENGTH
      );
    });
  }

  visitNode(root, start, 0);
  return matches;
}

/** The matcher returns overlapping matches too, best first. `isFuzzy` allows one wrong letter. */
export function createPhraseMatcher<Key>(
  entries: Iterable<readonly [Key, PhraseList]>,
  { isFuzzy }: { isFuzzy: boolean }
): (text: string) => PhraseMatch<Key>[] {
  const root = buildTrie(entries);
  const getQuality = (match: PhraseMatch<Key>): number =>
    match.skeleton.length - (match.isExact ? 0 : ERROR_PENALTY);

  return text =>
    splitAtNumbers(text)
      .flatMap(glyphs => glyphs.flatMap((_, start) => matchAt(root, glyphs, start, isFuzzy)))
      .sort((first, second) => getQuality(second) - getQuality(first));
}
