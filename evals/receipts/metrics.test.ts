import { describe, expect, it } from 'vitest';

import { isHeldOut } from './holdOut';
import { isSameMerchant, METRICS } from './metrics';
import { buildPrediction } from './predictions';

const FIELDS = {
  totalMinor: 1944,
  currency: 'USD',
  date: '2026-03-04',
  transactionType: 'expense',
};

function measureMetric(name, label, prediction) {
  return METRICS[name]({
    label: { source: 'vi-synthetic', ...FIELDS, ...label },
    prediction: { ...buildPrediction('receipt.jpg', null, 0), ...FIELDS, ...prediction },
  });
}

function createItems(...amounts) {
  return { lineItems: amounts.map(amountMinor => ({ amountMinor })) };
}

describe('METRICS', () => {
  it.each([
    ['Date', { date: null }, {}, [0, 0]],
    ['No correction', { date: null }, {}, [1, 1]],
    ['No correction', {}, { currency: 'CAD' }, [0, 1]],
    ['Confident and wrong', {}, { totalMinor: 1800, isTotalConfident: true }, [1, 1]],
    ['Confident and wrong', {}, { totalMinor: 1800 }, [0, 1]],
    ['Invented total', { totalMinor: null }, {}, [1, 1]],
    ['Character error rate', { referenceText: ['Phở bò'] }, { rows: ['PHO', 'BÒ'] }, [1, 5]],
    ['Line item F1', createItems(300, 300, 500), createItems(300, 700), [2, 5]],
  ])('scores %s for %j and %j as %j', (name, label, prediction, expectedFraction) => {
    expect(measureMetric(name, label, prediction)).toEqual(expectedFraction);
  });
});

describe('isSameMerchant', () => {
  it.each([
    ['Phở Hòa', 'PHO HOA.', true],
    ['Green Field', 'Green Field Restaurant', true],
    ['Green Field', 'Greem Fielb', true],
    ['Ace', 'Ace Hardware Store', false],
    ['Green Field', '', false],
  ])('compares %j and %j as %s', (expectedMerchant, actualMerchant, isSame) => {
    expect(isSameMerchant(expectedMerchant, actualMerchant)).toBe(isSame);
  });
});

describe('isHeldOut', () => {
  it('holds out about a third of the merchants, whatever their spelling or file', () => {
    const merchants = Array.from({ length: 300 }, (_, index) => `Phở ${index}`);
    const selections = merchants.map(merchant => isHeldOut({ file: 'a.jpg', merchant }));

    expect(
      merchants.map(merchant =>
        isHeldOut({ file: 'b.jpg', merchant: merchant.replace('Phở ', 'PHO-') })
      )
    ).toEqual(selections);
    expect(selections.filter(Boolean).length / merchants.length).toBeCloseTo(1 / 3, 1);
  });
});
