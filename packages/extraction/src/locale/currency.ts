import type { Box, CurrencyCode, DraftField, ScanContext } from '@homnay/contracts';
import {
  areSpansOverlapping,
  findCurrencyMarkers,
  getCurrencyExponent,
  isWholeUnitCurrency,
  type CurrencyMarker,
} from '@homnay/core';

import { hasTag, type Document, type Row } from '../document';
import { getBoxes, getText } from '../layout';
import {
  buildField,
  getMedian,
  isDecisive,
  scoreFeatures,
  sortByScore,
  type Scored,
} from '../ranking';
import { REGION_PROFILES } from '../vocabulary';
import { detectNotation, getNotation } from './notation';
import type { ScoredRegion } from './regions';

interface Marker extends Scored {
  currencies: readonly CurrencyCode[];
  boxes: Box[];
}

const WEIGHTS = {
  markerScore: 1,
  isLikeliestForMarker: 1,
  regionScore: 1,
  isBaseCurrency: 2,
  isHomeCurrency: 1,
  contradictsNotation: -6,
};
const MARKER_WEIGHTS = { isBesideAmount: 4, isOnTotalRow: 3, isInHeading: 2 };
const REPEATED_MARKER_SCORE = 0.5;
const MAX_REPEATED_MARKER_COUNT = 4;
/** Some tills print `135,000.00` even in a currency without cents. */
const MIN_WHOLE_UNIT_PRICE = 1000;
const CONFIDENCE = { minScore: 3, minMargin: 2 };

function scoreMarker(row: Row, marker: CurrencyMarker): number {
  const text = getText(row, marker);
  const number = row.numbers.find(candidate => areSpansOverlapping(candidate, marker));
  const isOnTotalRow = hasTag(row, ['amountDue', 'total', 'amount', 'subtotal']);
  // Letters in an item's name are a marker by chance only: `6 FT`, `1 CUP`, `GEL 4.50`.
  const endsRow = number?.end === row.text.length;
  const isOutsideName =
    endsRow && (number.start === 0 || (marker.end === number.end && /\D/.test(number.literal)));
  const isTrusted = /\p{Sc}/u.test(text) || row.terms.length > 0 || isOutsideName;
  if (!isTrusted || (!number && /^\p{L}$/u.test(text))) return 0;
  return scoreFeatures(MARKER_WEIGHTS, {
    isBesideAmount: number !== undefined && (number.literal.length > 2 || isOnTotalRow),
    isOnTotalRow,
    isInHeading: !number && (text === row.text || hasTag(row, ['itemHeading', 'quantity'])),
  });
}

function findMarkers({ rows }: Document): Marker[] {
  const markers = rows.flatMap(row =>
    findCurrencyMarkers(row.text).map(marker => ({
      currencies: marker.currencies,
      boxes: getBoxes(row, marker),
      score: scoreMarker(row, marker),
    }))
  );
  return sortByScore(markers.filter(({ score }) => score > 0));
}

function scoreMarkers([best, ...others]: readonly Marker[]): number {
  return (
    (best?.score ?? 0) + Math.min(others.length, MAX_REPEATED_MARKER_COUNT) * REPEATED_MARKER_SCORE
  );
}

function getMedianDecimalValue({ rows }: Document): number {
  const numbers = rows
    .flatMap(row => row.numbers.slice(-1))
    .filter(({ literal }) => getNotation(literal) === 'cents');
  return getMedian(numbers.map(({ readings }) => Number(readings[0])).filter(value => value > 0));
}

/** Weighs signs and codes, the receipt's origin, its number format and the user's own currency. */
export function inferCurrency(
  document: Document,
  regions: readonly ScoredRegion[],
  context: ScanContext
): DraftField<CurrencyCode> {
  const markers = findMarkers(document);
  const notation = detectNotation(document);
  const hasSmallPrices =
    notation === 'cents' && getMedianDecimalValue(document) < MIN_WHOLE_UNIT_PRICE;
  const currencies = new Set([
    context.baseCurrency,
    ...regions.map(({ region }) => REGION_PROFILES[region][0]),
    ...markers.flatMap(marker => marker.currencies),
  ]);

  const candidates = [...currencies].map(currency => {
    const ownMarkers = markers.filter(marker => marker.currencies.includes(currency));
    const ownRegions = regions.filter(({ region }) => REGION_PROFILES[region][0] === currency);
    const hasTwoDecimals = !isWholeUnitCurrency(currency) && getCurrencyExponent(currency) === 2;
    const score = scoreFeatures(WEIGHTS, {
      markerScore: scoreMarkers(ownMarkers),
      isLikeliestForMarker: ownMarkers.some(marker => marker.currencies[0] === currency),
      regionScore: Math.max(0, ...ownRegions.map(region => region.score)),
      isBaseCurrency: currency === context.baseCurrency,
      isHomeCurrency: ownRegions.some(({ region }) => region === context.region),
      contradictsNotation:
        (hasSmallPrices && isWholeUnitCurrency(currency)) ||
        (notation === 'thousands' && hasTwoDecimals ? 0.5 : 0),
    });
    return { value: currency, boxes: ownMarkers[0]?.boxes ?? [], score };
  });

  const ranked = sortByScore(candidates).filter(({ score }, index) => index === 0 || score > 0);
  return buildField(ranked, isDecisive(ranked, CONFIDENCE), context.baseCurrency);
}
