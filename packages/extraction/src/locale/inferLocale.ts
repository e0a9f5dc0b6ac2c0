import type { CurrencyCode, DraftField, ScanContext } from '@homnay/contracts';
import { getDateOrder, type DateOrder } from '@homnay/core';

import type { Document } from '../document';
import { scoreFeatures, sortByScore } from '../ranking';
import { MIXED_DATE_ORDER_REGIONS, REGION_PROFILES, SECOND_CURRENCIES } from '../vocabulary';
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
  usesPrintedCurrency: 1.3,
  usesForeignCurrency: 0.7,
  contradictsPrintedCurrency: -1,
  isHomeRegion: 0.9,
};
const MIN_REGION_SCORE = WEIGHTS.usesPrintedCurrency;
const CERTAIN_REGION_SCORE = 2;

function selectRegion(
  regions: readonly ScoredRegion[],
  currency: DraftField<CurrencyCode>,
  context: ScanContext
): ScoredRegion | undefined {
  const isPrinted = currency.boxes.length > 0;
  const candidates = regions.map(({ region, score }) => {
    const usesCurrency = [REGION_PROFILES[region][0], SECOND_CURRENCIES[region]].includes(
      currency.value
    );
    return {
      region,
      score: scoreFeatures(WEIGHTS, {
        regionScore: score,
        usesPrintedCurrency: usesCurrency && isPrinted,
        usesForeignCurrency: usesCurrency && !isPrinted && currency.value !== context.baseCurrency,
        contradictsPrintedCurrency: !usesCurrency && isPrinted,
        isHomeRegion: region === context.region,
      }),
    };
  });
  return sortByScore(candidates).find(({ score }) => score >= MIN_REGION_SCORE);
}

function determinesDateOrder({ region, score }: ScoredRegion): boolean {
  return score >= CERTAIN_REGION_SCORE && !MIXED_DATE_ORDER_REGIONS.includes(region);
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
    isDateOrderCertain:
      printedOrder !== undefined || (origin !== undefined && determinesDateOrder(origin)),
  };
}
