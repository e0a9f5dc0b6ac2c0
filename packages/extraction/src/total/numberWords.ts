import { foldText, indexPhrases } from '@homnay/core';

import { NUMBER_WORDS, SCALE_WORDS } from '../vocabulary';

const MIN_WORD_COUNT = 2;

const NUMBERS = indexPhrases(Object.entries(NUMBER_WORDS));
const SCALES = indexPhrases(Object.entries(SCALE_WORDS));

function evaluateWords(words: readonly string[]): number {
  let total = 0;
  let group = 0;
  let pending = 0;
  for (const word of words) {
    const scale = Number(SCALES.get(word)?.[0] ?? 0);
    if (scale === 0) {
      pending += Number(NUMBERS.get(word)?.[0]);
    } else if (scale < 1000) {
      group += (pending || 1) * scale;
      pending = 0;
    } else {
      total += (group + pending || 1) * scale;
      group = pending = 0;
    }
  }
  return total + group + pending;
}

/** Returns the whole numbers that `text` spells out, such as `hai trăm tám mươi ba nghìn`. */
export function findSpelledNumbers(text: string): number[] {
  const runs: string[][] = [[]];
  for (const word of foldText(text).match(/[a-z]+|\d+/g) ?? []) {
    if (NUMBERS.has(word) || SCALES.has(word)) runs.at(-1)?.push(word);
    else runs.push([]);
  }
  return runs.filter(words => words.length >= MIN_WORD_COUNT).map(evaluateWords);
}
