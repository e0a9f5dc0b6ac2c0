import {
  getDateOrder,
  removeOverlaps,
  type DateMatch,
  type DateOrder,
  type PhraseList,
} from '@homnay/core';

import { createPhraseMatcher, hasTag, type Document, type Row } from '../document';
import { getText } from '../layout';
import { scoreFeatures, type Scored } from '../ranking';
import {
  REGION_HINTS,
  REGION_NAMES,
  REGION_PATTERNS,
  REGION_PROFILES,
  type Region,
} from '../vocabulary';
import { getNotation } from './notation';

export interface ScoredRegion extends Scored {
  region: Region;
}

const WEIGHTS = {
  nameCount: 3.6,
  hintCount: 0.4,
  patternCount: 2.5,
  hasCallingCode: 3.6,
  hasDomain: 2.5,
  languageCertainty: 4,
  isEnglishSpeaking: 0.5,
  sharesMonthFirstDates: 2,
  contradictsDateOrder: -2,
};

const MAX_NAME_COUNT = 3;
/** The language score of about three words. */
const CERTAIN_LANGUAGE_SCORE = 10;

const REGIONS = Object.keys(REGION_PROFILES) as Region[];

/** The finder lists a region once for each of its distinct phrases in the rows. */
function createRegionFinder(
  phrases: Record<string, PhraseList>
): (rows: readonly Row[]) => string[] {
  const matchPhrases = createPhraseMatcher(Object.entries(phrases), { isFuzzy: false });
  return rows => {
    const matches = rows.flatMap(row =>
      removeOverlaps(matchPhrases(row.text)).filter(
        ({ end }) => !STREET_TYPE.test(row.text.slice(end))
      )
    );
    return [...new Map(matches.map(({ skeleton, keys }) => [skeleton, keys])).values()].flat();
  };
}

const findNamedRegions = createRegionFinder(REGION_NAMES);
const findHintedRegions = createRegionFinder(REGION_HINTS);

/** A `London Road` is anywhere but in London. */
const STREET_TYPE = /^ (?:street|st|road|rd|avenue|ave)\b/i;
const CALLING_CODE_PATTERN = /(?:\+|\(\+?(?=85\d\))|(?<=^|[\s:])00(?=\d\d ))\(?(\d[\d ()./-]{8,})/g;
const DOMAIN_PATTERN = /(?:www\.|@|\/\/)[\w.-]{2,60}\.([a-z]{2})(?![\w.])|\.com?\.([a-z]{2})\b/g;

/** `Singapore noodles` and `Bangkok Kitchen` say nothing about where a receipt is from. */
function isProductOrBusiness(row: Row): boolean {
  if (hasTag(row, ['businessType'])) return !hasTag(row, ['legalForm', 'address']);
  return row.terms.length === 0 && getNotation(row.numbers.at(-1)?.literal ?? '') !== 'plain';
}

/** Beside a date with a four-digit year, `10-14-02` is rather a time or a code. */
function listNumericDates({ rows }: Document): DateMatch[] {
  const dates = rows
    .flatMap(row => row.dates.map(date => ({ ...date, text: getText(row, date) })))
    .filter(({ hasYear, text }) => hasYear && !/\p{L}/u.test(text));
  const fullDates = dates.filter(({ text }) => /\d{4}/.test(text));
  return fullDates.length > 0 ? fullDates : dates;
}

/** Returns the order of the numeric dates that can be read in only one of dmy and mdy. */
export function findPrintedDateOrder(document: Document): DateOrder | undefined {
  const orders = listNumericDates(document)
    .map(({ readings }) => readings.filter(({ order }) => order !== 'ymd'))
    // The two readings of 05/05 are one date.
    .filter(([first, second]) => !second && first?.date.slice(5, 7) !== first?.date.slice(8))
    .flatMap(readings => readings.map(({ order }) => order));
  return new Set(orders).size === 1 ? orders[0] : undefined;
}

/** Scores each region by the evidence in the image alone. */
export function scoreRegions(document: Document): ScoredRegion[] {
  const { rows, languageScores } = document;
  const text = rows.map(row => row.text).join('\n');
  const namedRegions = findNamedRegions(rows.filter(row => !isProductOrBusiness(row)));
  const hintedRegions = findHintedRegions(rows);
  const phoneNumbers = Array.from(text.matchAll(CALLING_CODE_PATTERN), ([, digits = '']) => digits);
  const domains = Array.from(text.toLowerCase().matchAll(DOMAIN_PATTERN), match =>
    (match[1] ?? match[2])?.toUpperCase().replace('UK', 'GB')
  );
  const printedOrder = findPrintedDateOrder(document);

  return REGIONS.map(region => {
    const [, callingCode, languages] = REGION_PROFILES[region];
    const localScores = languages.map(language =>
      language === 'en' ? 0 : (languageScores.get(language) ?? 0)
    );
    const patterns = REGION_PATTERNS[region] ?? [];
    const isMonthFirst = getDateOrder(region) === 'mdy';
    const score = scoreFeatures(WEIGHTS, {
      nameCount: Math.min(MAX_NAME_COUNT, namedRegions.filter(named => named === region).length),
      hintCount: hintedRegions.filter(hinted => hinted === region).length,
      patternCount: patterns.filter(pattern => rows.some(row => pattern.test(row.text))).length,
      hasCallingCode: phoneNumbers.some(digits => digits.startsWith(String(callingCode))),
      hasDomain: domains.includes(region),
      languageCertainty: Math.min(1, Math.max(0, ...localScores) / CERTAIN_LANGUAGE_SCORE),
      isEnglishSpeaking: languageScores.has('en') && languages.some(language => language === 'en'),
      sharesMonthFirstDates: printedOrder === 'mdy' && isMonthFirst,
      contradictsDateOrder: printedOrder === 'dmy' && isMonthFirst,
    });
    return { region, score };
  });
}
