import type { Box, CurrencyCode, DraftField, ScanContext } from '@homnay/contracts';
import { areSpansOverlapping, findCurrencyMarkers, type CurrencyMarker } from '@homnay/core';

import { hasTag, type Document, type Row } from '../document';
import { getBoxes, getConfidence, getText } from '../layout';
import { buildField, isDecisive, scoreFeatures, sortByScore, type Scored } from '../ranking';
import { REGION_PROFILES, SECOND_CURRENCIES } from '../vocabulary';
import { createMismatchMeasure } from './notation';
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
  notationMismatch: -6,
};
const MARKER_WEIGHTS = { isBesideAmount: 4, isOnTotalRow: 3, isInHeading: 2 };
const REPEATED_MARKER_SCORE = 0.5;
const MAX_REPEATED_MARKER_COUNT = 4;
const SECOND_CURRENCY_PENALTY = 2;
/** OCR turns a character of another script into a sign that it is unsure of. */
const MIN_LONE_MARKER_CONFIDENCE = 0.85;
const CONFIDENCE = { minScore: 3, minMargin: 2 };

function scoreMarker(row: Row, marker: CurrencyMarker): number {
  const text = getText(row, marker);
  const number = row.numbers.find(candidate => areSpansOverlapping(candidate, marker));
  const isOnTotalRow = hasTag(row, ['amountDue', 'total', 'amount', 'subtotal']);
  // Letters in an item's name are a marker by chance only: `6 FT`, `1 CUP`, `GEL 4.50`.
  const endsRow = number?.end === row.text.length;
  const isOutsideName =
    endsRow && (number.start === 0 || (marker.end === number.end && /\D/.test(number.literal)));
  const isTrusted =
    /\p{Sc}/u.test(text) || row.terms.length > 0 || isOutsideName || text === row.text;
  const isNoise =
    text.length === 1 &&
    (/\p{L}/u.test(text) || getConfidence(row, marker) < MIN_LONE_MARKER_CONFIDENCE);
  if (!isTrusted || (!number && isNoise)) return 0;
  const isOwnCell = row.cells.some(cell => getText(row, cell) === text);
  return scoreFeatures(MARKER_WEIGHTS, {
    isBesideAmount: number !== undefined && (number.literal.length > 2 || isOnTotalRow),
    isOnTotalRow,
    isInHeading: !number && (isOwnCell || hasTag(row, ['itemHeading', 'quantity', 'cash'])),
  });
}

/** Beside `S$`, a bare `$` is the same dollar. `USD` does not count, as it often marks a conversion. */
function narrowMarker(marker: Marker, markers: readonly Marker[]): Marker {
  const specificCurrency = marker.currencies
    .slice(1)
    .find(currency =>
      markers.some(({ currencies }) => currencies.length === 1 && currencies[0] === currency)
    );
  return specificCurrency ? { ...marker, currencies: [specificCurrency] } : marker;
}

function findMarkers({ rows }: Document): Marker[] {
  const markers = rows
    .filter(row => !hasTag(row, ['informational']))
    .flatMap(row =>
      findCurrencyMarkers(row.text).map(marker => ({
        currencies: marker.currencies,
        boxes: getBoxes(row, marker),
        score: scoreMarker(row, marker),
      }))
    )
    .filter(({ score }) => score > 0);
  return sortByScore(markers.map(marker => narrowMarker(marker, markers)));
}

function scoreMarkers([best, ...others]: readonly Marker[]): number {
  return (
    (best?.score ?? 0) + Math.min(others.length, MAX_REPEATED_MARKER_COUNT) * REPEATED_MARKER_SCORE
  );
}

function scoreOrigin(currency: CurrencyCode, regions: readonly ScoredRegion[]): number {
  const scores = regions.map(({ region, score }) => {
    if (SECOND_CURRENCIES[region] === currency) return score - SECOND_CURRENCY_PENALTY;
    return REGION_PROFILES[region][0] === currency ? score : 0;
  });
  return Math.max(0, ...scores);
}

/** Weighs signs and codes, the receipt's origin, its number format and the user's own currency. */
export function inferCurrency(
  document: Document,
  regions: readonly ScoredRegion[],
  context: ScanContext
): DraftField<CurrencyCode> {
  const markers = findMarkers(document);
  const measureMismatch = createMismatchMeasure(document);
  // A receipt without one known word is likely in a foreign script.
  const isLegible = document.rows.some(row => row.terms.length > 0);
  const home = regions.find(({ region }) => isLegible && region === context.region);
  const currencies = new Set([
    context.baseCurrency,
    ...regions.map(({ region }) => REGION_PROFILES[region][0]),
    ...markers.flatMap(marker => marker.currencies),
  ]);

  const candidates = [...currencies].map(currency => {
    const ownMarkers = markers.filter(marker => marker.currencies.includes(currency));
    const score = scoreFeatures(WEIGHTS, {
      markerScore: scoreMarkers(ownMarkers),
      isLikeliestForMarker: ownMarkers.some(marker => marker.currencies[0] === currency),
      regionScore: scoreOrigin(currency, regions),
      isBaseCurrency: currency === context.baseCurrency,
      isHomeCurrency: home !== undefined && REGION_PROFILES[home.region][0] === currency,
      notationMismatch: measureMismatch(currency),
    });
    return { value: currency, boxes: ownMarkers[0]?.boxes ?? [], score };
  });

  const ranked = sortByScore(candidates).filter(({ score }, index) => index === 0 || score > 0);
  return buildField(ranked, isDecisive(ranked, CONFIDENCE), context.baseCurrency);
}
