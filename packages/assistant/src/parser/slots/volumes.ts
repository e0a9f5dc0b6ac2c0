import { RANGES } from '@homnay/contracts';
import { getMatchSpan, parseDecimalInput, type TextSpan } from '@homnay/core';

import {
  extractValue,
  findMatches,
  lookUpWord,
  pattern,
  type Extraction,
  type Groups,
  type Phrase,
} from '../text';
import { VOLUME_UNIT, VOLUME_UNITS } from '../vocabulary';

const VOLUME = pattern`(?<![\d.,$])(?<quantity>(?:(?<!\w)-)?\.?\d[\d.,]{0,12})[ -]?(?<unit>${VOLUME_UNIT})
  (?<tenths>(?<=l)\d|(?<=lít) \d(?! ?\w{0,3}(?:k|nghìn|ngàn)|[.,]\d))?`;

/** Returns NaN for a number that cannot be read, so that it is asked for and not ignored. */
function readVolumeMl({ quantity = '', unit, tenths = '0' }: Groups): number {
  const unitMl = lookUpWord(VOLUME_UNITS, unit) ?? 1;
  const { min, max } = RANGES.volumeMl;
  // Dictated `two fifty ml` arrives as `2.50`.
  const literal = unitMl === 1 ? quantity.replace(/^(\d)\.(\d\d)$/, '$1$2') : quantity;
  const parsed = parseDecimalInput(literal, { min: min / unitMl, max: max / unitMl });
  return parsed.isValid ? Math.round((Number(parsed.value) + Number(tenths) / 10) * unitMl) : NaN;
}

export function findVolumes(phrase: Phrase): TextSpan[] {
  return findMatches(phrase, VOLUME).map(getMatchSpan);
}

export function extractVolumeMl(phrase: Phrase): Extraction<number> {
  return extractValue(phrase, [[VOLUME, readVolumeMl]]);
}
