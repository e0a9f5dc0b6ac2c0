import { expect, it } from 'vitest';

import { quoteRate } from './rates';

const rateTable = {
  date: '2027-03-10',
  base: 'USD',
  rates: { USD: '1', VND: '25000', EUR: '0.92' },
};
const context = { baseCurrency: 'VND', rateTable };

it.each([
  ['2027-03-13', true, false],
  ['2027-03-07', true, false],
  ['2027-03-14', true, true],
  ['2027-03-06', true, true],
  ['2027-03-10', false, true],
])(
  'quotes a cross rate for %s with isOnline %s and isRateEstimated %s',
  (date, isOnline, isRateEstimated) => {
    expect(quoteRate({ currency: 'EUR', date }, context, isOnline)).toEqual({
      currency: 'EUR',
      baseCurrency: 'VND',
      rateToBase: '27173.91',
      isRateEstimated,
    });
  }
);

it('needs no rate table for the base currency', () => {
  expect(
    quoteRate({ currency: 'VND', date: '2027-03-10' }, { ...context, rateTable: null }, false)
  ).toMatchObject({ rateToBase: '1', isRateEstimated: false });
});

it('ignores a rate that was typed for another currency, and returns null for an unknown one', () => {
  const rate = {
    currency: 'USD',
    baseCurrency: 'VND',
    rateToBase: '26000',
    isRateEstimated: false,
  };
  expect(quoteRate({ currency: 'THB', date: '2027-03-10', rate }, context, true)).toBeNull();
});
