import {
  DEFAULT_CATEGORY_KEYS,
  getDefaultCategoryId,
  TRANSACTION_TYPES,
  type TransactionDraft,
} from '@homnay/contracts';
import { describe, expect, it } from 'vitest';

import {
  buildTestBox,
  buildTestField,
  buildTestItems,
  buildTestReading,
} from '../../../../../test/support/scan';
import type { ScanEdits } from '../../database';
import { addDateSuggestions, listDateNotices } from './dates';
import { resolveTransactionValues, type MerchantPreference } from './transactionValues';

const categories = TRANSACTION_TYPES.flatMap(kind =>
  DEFAULT_CATEGORY_KEYS[kind].map(key => ({
    id: getDefaultCategoryId(kind, key),
    kind,
    name: null,
    icon: key,
    defaultKey: key,
    archived: key === 'education',
  }))
);

function resolveValues(
  reading: Partial<TransactionDraft>,
  edits: ScanEdits = {},
  preference: MerchantPreference | null = null
) {
  return resolveTransactionValues(buildTestReading(reading), edits, { categories, preference });
}

describe('edits', () => {
  const reading = {
    total: buildTestField<number | null>(87_000, {
      isConfident: false,
      alternatives: [{ value: 37_000, boxes: [] }],
    }),
    amounts: [{ value: 100_000, boxes: [buildTestBox(80)] }],
  };

  it('offers the alternatives of an uncertain field', () => {
    expect(resolveValues(reading).total).toMatchObject({
      isUncertain: true,
      suggestions: [87_000, 37_000],
    });
  });

  it.each([
    [100_000, [buildTestBox(80)]],
    [87_000, [buildTestBox(0)]],
    [54_000, []],
  ])('makes the total %d certain and finds its source', (amountMinor, boxes) => {
    const { total } = resolveValues(reading, { total: { amountMinor, currency: 'VND' } });
    expect(total).toMatchObject({ value: amountMinor, isUncertain: false, boxes });
  });

  it('lists the printed amounts largest first', () => {
    const amounts = [27_000, 100_000, 60_000].map(value => ({ value, boxes: [] }));
    const { candidates } = resolveValues({ amounts }).total;
    expect(candidates.map(({ value }) => value)).toEqual([100_000, 60_000, 27_000]);
  });

  it('offers the sum of the items for a missing total, and does not use it', () => {
    const { total, parts } = resolveValues({ total: buildTestField(null) });
    expect(total).toMatchObject({ value: null, suggestions: [87_000] });
    expect(parts).toEqual([]);
  });
});

describe('merchant', () => {
  it('suggests the header rows that can be a name', () => {
    const rows = ['12/2/2023 9:29', 'Phở 24', 'Check: 5052404', '* * *'].map(value => ({
      value,
      boxes: [],
    }));
    expect(resolveValues({ rows }).merchant.suggestions).toEqual(['PHỞ HÒA', 'Phở 24']);
  });
});

describe('currency correction', () => {
  const reading = {
    currency: buildTestField('USD'),
    total: buildTestField(1250),
    tax: buildTestField(50),
    lineItems: buildTestItems(1200),
  };

  it.each([
    ['EUR', 1250, 1200],
    ['KWD', 12_500, 12_000],
    ['JPY', 13, 12],
  ])('keeps the printed numbers in %s', (currency, expectedTotalMinor, expectedItemMinor) => {
    const { total, items, breakdown } = resolveValues(reading, { currency });
    expect([total.value, breakdown.sumMinor, items[0]?.amountMinor]).toEqual([
      expectedTotalMinor,
      expectedTotalMinor,
      expectedItemMinor,
    ]);
  });

  it('keeps a typed number', () => {
    expect(
      resolveValues({}, { total: { amountMinor: 54, currency: 'VND' }, currency: 'USD' }).total
        .value
    ).toBe(5400);
  });

  it('empties a total that rounds to zero', () => {
    expect(
      resolveValues({ ...reading, total: buildTestField(30) }, { currency: 'VND' }).total.value
    ).toBeNull();
  });
});

describe('category', () => {
  const preference = { merchant: 'Phở Hòa', categoryId: 'expense:gift', walletId: null };

  it.each<[string, ScanEdits, MerchantPreference | null, string]>([
    ['the reading', {}, null, 'expense:food'],
    ['the preference over the reading', {}, preference, 'expense:gift'],
    [
      'the edit over the preference',
      { categoryId: 'expense:health' },
      preference,
      'expense:health',
    ],
    [
      'no archived category',
      {},
      { ...preference, categoryId: 'expense:education' },
      'expense:food',
    ],
    ['no category of the other type', { transactionType: 'income' }, preference, 'income:other'],
  ])('takes %s', (_title, edits, merchantPreference, expectedId) => {
    expect(resolveValues({}, edits, merchantPreference).categoryId).toBe(expectedId);
  });
});

describe('breakdown', () => {
  it.each([
    ['added tax', 1944, { tax: buildTestField(144) }, 1944, ['tax']],
    ['included tax', 1800, { tax: buildTestField(144) }, 1800, ['includedTax']],
    [
      'a discount and a tip',
      1900,
      { discount: buildTestField(200), tip: buildTestField(300) },
      1900,
      ['discount', 'tip'],
    ],
    ['cash rounding', 1945, { tax: buildTestField(144) }, 1945, ['tax', 'rounding']],
    ['a misread digit', 1946, { tax: buildTestField(144) }, 1944, ['tax']],
    ['a missing item', 2500, { tax: buildTestField(144) }, 1944, ['tax']],
  ])('sums items with %s', (_title, totalMinor, adjustments, expectedSumMinor, expectedKinds) => {
    const { breakdown, parts } = resolveValues({
      ...adjustments,
      total: buildTestField(totalMinor),
      lineItems: buildTestItems(1000, 800),
    });
    expect(breakdown.sumMinor).toBe(expectedSumMinor);
    expect(breakdown.adjustments.map(({ kind }) => kind)).toEqual(expectedKinds);
    expect(parts).toMatchObject([{ amountMinor: totalMinor }]);
  });
});

describe('date', () => {
  const today = '2027-03-10';

  it.each([
    ['2027-03-10', []],
    ['2027-02-08', []],
    ['2027-02-07', ['old']],
    ['2027-03-11', ['future']],
  ])('gives %s the notices %j', (date, expectedNotices) => {
    expect(listDateNotices(resolveValues({ date: buildTestField(date) }), today)).toEqual(
      expectedNotices
    );
  });

  it('suggests today and yesterday when the image has no date', () => {
    const values = resolveValues({
      date: buildTestField(today, { isConfident: false, boxes: [] }),
    });
    expect(listDateNotices(values, today)).toEqual(['missing']);
    expect(addDateSuggestions(values, today).suggestions).toEqual([today, '2027-03-09']);
  });
});
