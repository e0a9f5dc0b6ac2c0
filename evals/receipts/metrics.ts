import { distance } from 'fastest-levenshtein';

import { normalizeMerchant } from './holdOut';
import { isSynthetic, type Label } from './labels';
import type { Prediction } from './predictions';

export interface Outcome {
  label: Label;
  prediction: Prediction;
}

/** What one image adds to a metric. The denominator is 0 where the metric does not apply. */
export type Fraction = readonly [numerator: number, denominator: number];
type Metric = (outcome: Outcome) => Fraction;

const NOT_SCORED: Fraction = [0, 0];
const MIN_MERCHANT_LENGTH_RATIO = 1 / 3;
const MAX_MERCHANT_EDIT_RATIO = 0.2;

function countIf(isScored: boolean, isCounted: boolean): Fraction {
  return isScored ? [Number(isCounted), 1] : NOT_SCORED;
}

function createExactMetric(field: keyof Label & keyof Prediction): Metric {
  return ({ label, prediction }) =>
    countIf(label[field] !== null, label[field] === prediction[field]);
}

export function isSameMerchant(expectedMerchant: string, actualMerchant: string): boolean {
  const [shorter = '', longer = ''] = [expectedMerchant, actualMerchant]
    .map(normalizeMerchant)
    .sort((first, second) => first.length - second.length);
  const isContained =
    longer.includes(shorter) && shorter.length >= longer.length * MIN_MERCHANT_LENGTH_RATIO;
  return isContained || distance(shorter, longer) <= longer.length * MAX_MERCHANT_EDIT_RATIO;
}

function measureNoCorrection(outcome: Outcome): Fraction {
  const fields = ['totalMinor', 'currency', 'date', 'transactionType'] as const;
  const fractions = fields.map(field => createExactMetric(field)(outcome));
  return countIf(
    outcome.label.totalMinor !== null,
    fractions.every(([numerator, denominator]) => numerator === denominator)
  );
}

function normalizeRows(rows: readonly string[]): string {
  return rows.join('').normalize('NFC').toLowerCase().replace(/\s/g, '');
}

function measureCharacterErrors({ label, prediction }: Outcome): Fraction {
  if (!isSynthetic(label) || label.referenceText === null) return NOT_SCORED;
  const reference = normalizeRows(label.referenceText);
  return [distance(reference, normalizeRows(prediction.rows)), reference.length];
}

function measureLineItemF1({ label, prediction }: Outcome): Fraction {
  if (!isSynthetic(label) || label.lineItems === null) return NOT_SCORED;
  const unmatchedAmounts = label.lineItems.map(item => item.amountMinor);
  for (const { amountMinor } of prediction.lineItems) {
    const index = unmatchedAmounts.indexOf(amountMinor);
    if (index >= 0) unmatchedAmounts.splice(index, 1);
  }
  const matchCount = label.lineItems.length - unmatchedAmounts.length;
  return [2 * matchCount, label.lineItems.length + prediction.lineItems.length];
}

export const METRICS: Record<string, Metric> = {
  Total: createExactMetric('totalMinor'),
  Date: createExactMetric('date'),
  Currency: createExactMetric('currency'),
  'Income or expense': createExactMetric('transactionType'),
  'No correction': measureNoCorrection,
  Merchant: ({ label, prediction }) =>
    countIf(
      label.merchant !== null,
      isSameMerchant(label.merchant ?? '', prediction.merchant ?? '')
    ),
  Confident: ({ label, prediction }) =>
    countIf(label.totalMinor !== null, prediction.isTotalConfident),
  'Confident and wrong': ({ label, prediction }) =>
    countIf(
      label.totalMinor !== null,
      prediction.isTotalConfident && prediction.totalMinor !== label.totalMinor
    ),
  'Invented total': ({ label, prediction }) =>
    countIf(label.totalMinor === null, prediction.totalMinor !== null),
  Kind: createExactMetric('kind'),
  'Character error rate': measureCharacterErrors,
  'Line item F1': measureLineItemF1,
  'Event start': createExactMetric('eventStart'),
};
