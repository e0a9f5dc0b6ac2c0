import { exchangeRateSchema, LIMITS } from '@homnay/contracts';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseAmountInput } from '../text';
import { convertMoney, deriveRate, formatAmountInput } from './conversion';
import { CURRENCY_CODES } from './currencies';

const moneyArbitrary = fc.record({
  amountMinor: fc.oneof(
    fc.integer({ min: 1, max: 999_999 }),
    fc.integer({ min: 1, max: LIMITS.amountMinor })
  ),
  currency: fc.constantFrom(...CURRENCY_CODES),
});

it.each([
  [1000, 'USD', 'VND', '25000', 250_000],
  [250_000, 'VND', 'USD', '0.00004', 1000],
  [12_345, 'KWD', 'JPY', '485.8', 5997],
  // Floating-point arithmetic gives 100.49999999999999.
  [100, 'EUR', 'USD', '1.005', 101],
  [-100, 'EUR', 'USD', '1.005', -101],
])('converts %i %s to %s at %s', (amountMinor, currency, targetCurrency, rate, expectedMinor) => {
  expect(convertMoney({ amountMinor, currency }, targetCurrency, rate)).toBe(expectedMinor);
});

it('derives the shortest rate from a charged amount', () => {
  expect(
    deriveRate({ amountMinor: 1530, currency: 'EUR' }, { amountMinor: 421_000, currency: 'VND' })
  ).toBe('27516.34');
});

it('derives a valid rate that reproduces any charged amount', () => {
  fc.assert(
    fc.property(moneyArbitrary, moneyArbitrary, (source, target) => {
      const rate = exchangeRateSchema.parse(deriveRate(source, target));
      expect(convertMoney(source, target.currency, rate)).toBe(target.amountMinor);
    }),
    { numRuns: 2000 }
  );
});

it('formats input that parses back to the same amount in every currency', () => {
  for (const currency of CURRENCY_CODES) {
    for (const amountMinor of [1, 1000, 12_345, -235_000, 1_234_567, LIMITS.amountMinor]) {
      const text = formatAmountInput({ amountMinor, currency });
      expect(parseAmountInput(text, currency), `${text} ${currency}`).toEqual({
        isValid: true,
        value: amountMinor,
      });
    }
  }
});
