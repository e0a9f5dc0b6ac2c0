import type { CurrencyCode, DraftField, ScanContext } from '@homnay/contracts';
import { getDateOrder, type DateOrder } from '@homnay/core';

import type { Document } from '../document';
import { scoreFeatures, sortByScore } from '../ranking';
import { REGION_PROFILES } from '../vocabulary';
import { inferCurrency } from './currency';
import { findPrintedDateOrder, scoreRegions, type ScoredRegion } from './regions';

export interface Locale {
  currency: DraftField<CurrencyCode>;
  dateOrder: DateOrder;
  /** False where only the user's region, or weak evidence, suggests `dateOrder`. */
  isDateOrderCertain: boolean;
}

const WEIGHTS = {
  regionScore: 1,
  usesPrintedCurrency: 1.2,
  usesForeignCurrency: 0.7,
  isHomeRegion: 0.9,
};
const MIN_REGION_SCORE = 1.5;
const CERTAIN_REGION_SCORE = 2;

function selectRegion(
  regions: readonly ScoredRegion[],
  currency: DraftField<CurrencyCode>,
  context: ScanContext
): ScoredRegion | undefined {
  const isPrinted = currency.boxes.length > 0;
  const candidates = regions.map(({ region, score }) => {
    const usesCurrency = REGION_PROFILES[region][0] === currency.value;
    return {
      region,
      score: scoreFeatures(WEIGHTS, {
        regionScore: score,
        usesPrintedCurrency: usesCurrency && isPrinted,
        usesForeignCurrency: usesCurrency && !isPrinted && currency.value !== context.baseCurrency,
        isHomeRegion: region === context.region,
      }),
    };
  });
  return sortByScore(candidates).find(({ score }) => score >= MIN_REGION_SCORE);
}

export function inferLocale(document: Document, context: ScanContext): Locale {
  const regions = scoreRegions(document);
  const currency = inferCurrency(document, regions, context);
  const origin = selectRegion(regions, currency, context);
  const regionalOrder = getDateOrder(origin?.region ?? context.region);
  // Where years come first, `26/03/14` proves nothing about day and month.
  const printedOrder = regionalOrder === 'ymd' ? undefined : findPrintedDateOrder(document);
  return {
    currency,
    dateOrder: printedOrder ?? regionalOrder,
    isDateOrderCertain: printedOrder !== undefined || (origin?.score ?? 0) >= CERTAIN_REGION_SCORE,
  };
}
