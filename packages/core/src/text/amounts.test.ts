import { LIMITS } from '@homnay/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CURRENCY_CODES, getCurrencyExponent } from '../money';
import { findAmounts, parseAmountInput } from './amounts';
import { findCurrencyMarkers } from './currencyMarkers';
import { parseDecimalInput } from './decimals';

fc.configureGlobal({ seed: 20270107, numRuns: 500 });

function toDecimalString(amountMinor, exponent) {
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  return exponent === 0 ? digits : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

describe('parseAmountInput', () => {
  it.each([
    ['45.000', 'VND', 45_000],
    ['45,000', 'VND', 45_000],
    ['45.000đ', 'VND', 45_000],
    ['45.000 VNĐ', 'VND', 45_000],
    ['135,000.00', 'VND', 135_000],
    ['30k', 'VND', 30_000],
    ['2K5', 'VND', 2500],
    ['1.200k', 'VND', 1_200_000],
    ['1tr2', 'VND', 1_200_000],
    ['1tr050', 'VND', 1_050_000],
    ['1,5 triệu', 'VND', 1_500_000],
    ['1,5 triệu'.normalize('NFD'), 'VND', 1_500_000],
    ['1 triệu 50 nghìn đồng', 'VND', 1_050_000],
    ['2 triệu rưỡi', 'VND', 2_500_000],
    ['2 củ', 'VND', 2_000_000],
    ['3,75', 'USD', 375],
    [',5', 'USD', 50],
    ['12.', 'USD', 1200],
    ['$12.50', 'USD', 1250],
    ['$12.50', 'AUD', 1250],
    ['45,000', 'USD', 4_500_000],
    ['1.5k', 'USD', 150_000],
    ['1.234', 'EUR', 123_400],
    ['1 234,56', 'EUR', 123_456],
    ['1\u202f234,56\u00a0€', 'EUR', 123_456],
    ['12,-', 'EUR', 1200],
    ["1'234.50", 'CHF', 123_450],
    ['1’234.50', 'CHF', 123_450],
    ['1,23,456', 'INR', 12_345_600],
    ['R$ 2.350,00', 'BRL', 235_000],
    ['Rp 45.000', 'IDR', 4_500_000],
    ['JPY 1,280', 'JPY', 1280],
    ['１，２８０円', 'JPY', 1280],
    ['KWD 12.345', 'KWD', 12_345],
    ['\u200f١٢٫٥٠', 'AED', 1250],
    [' 0 ', 'USD', 0],
    ['-0', 'USD', 0],
    ['−5', 'USD', -500],
    ['-$5', 'USD', -500],
    ['$-5', 'USD', -500],
    ['- 30k', 'VND', -30_000],
  ])('parses %j in %s as %i', (text, currency, expectedMinor) => {
    expect(parseAmountInput(text, currency)).toEqual({ isValid: true, value: expectedMinor });
  });

  it.each([
    [' \u00a0', 'USD', 'empty'],
    ['abc', 'USD', 'invalid'],
    ['.', 'USD', 'invalid'],
    ['1.2.3', 'USD', 'invalid'],
    ['1e3', 'USD', 'invalid'],
    ['5+5', 'USD', 'invalid'],
    ['12 50', 'USD', 'invalid'],
    ['1,5tr2', 'VND', 'invalid'],
    ['12.345', 'USD', 'ambiguous'],
    ['1,234', 'EUR', 'ambiguous'],
    ['12,345', 'KWD', 'ambiguous'],
    ['12,5', 'VND', 'tooManyDecimals'],
    ['0.125', 'USD', 'tooManyDecimals'],
    ['9'.repeat(400), 'VND', 'tooLarge'],
    ['$5', 'VND', 'otherCurrency'],
  ])('rejects %j in %s as %s', (text, currency, expectedError) => {
    expect(parseAmountInput(text, currency)).toEqual({ isValid: false, error: expectedError });
  });

  const amounts = fc.oneof(fc.nat(1_000_000), fc.integer({ min: 0, max: LIMITS.amountMinor }));

  it('reads back a plain decimal in every currency', () => {
    fc.assert(
      fc.property(amounts, fc.constantFrom(...CURRENCY_CODES), (amountMinor, currency) => {
        const text = toDecimalString(amountMinor, getCurrencyExponent(currency));
        expect(parseAmountInput(text, currency)).toEqual({ isValid: true, value: amountMinor });
      })
    );
  });

  it('reads back the number format of any locale', () => {
    const locales = fc.constantFrom(
      'en-US',
      'vi',
      'de',
      'de-CH',
      'fr',
      'es',
      'sv',
      'en-IN',
      'ar-EG'
    );
    fc.assert(
      fc.property(
        amounts,
        locales,
        fc.constantFrom('VND', 'USD', 'EUR', 'IDR'),
        (amountMinor, locale, currency) => {
          const exponent = getCurrencyExponent(currency);
          const format = new Intl.NumberFormat(locale, { minimumFractionDigits: exponent });
          const text = format.format(toDecimalString(amountMinor, exponent));
          expect(parseAmountInput(text, currency)).toEqual({ isValid: true, value: amountMinor });
        }
      )
    );
  });

  it('returns a safe integer or a cause for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."0159., '-$ktrđ€") });
    fc.assert(
      fc.property(fc.oneof(texts, fc.string({ unit: 'binary' })), text => {
        const result = parseAmountInput(text, 'USD');
        expect(result.isValid ? Number.isSafeInteger(result.value) : result.error.length > 0).toBe(
          true
        );
      })
    );
  });
});

describe('parseDecimalInput', () => {
  it.each([
    ['70,5', undefined, '70.5'],
    ['0.000039', undefined, '0.000039'],
    ['25 400,50', undefined, '25400.5'],
    ['-2', undefined, '-2'],
    ['1.500', { min: 10, max: 2000 }, '1500'],
    ['70.250', { min: 20, max: 400 }, '70.25'],
    ['9000', { min: 10, max: 2000 }, '9000'],
  ])('parses %j in the range %j as %s', (text, range, expected) => {
    expect(parseDecimalInput(text, range)).toEqual({ isValid: true, value: expected });
  });

  it.each([
    ['', 'empty'],
    ['70kg5', 'invalid'],
    ['1.085', 'ambiguous'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parseDecimalInput(text)).toEqual({ isValid: false, error: expectedError });
  });

  it('leaves a value with no reading in the range to the range check of the caller', () => {
    expect(parseDecimalInput('2.500', { min: 10, max: 2000 })).toEqual({
      isValid: true,
      value: '2500',
    });
  });
});

describe('findAmounts', () => {
  it.each([
    ['phở 30k 2 ly', ['30k', '2']],
    ['1 triệu 2 tiền điện', ['1 triệu 2']],
    ['1 triệu 2 người', ['1 triệu', '2']],
    ['2 $3.00 $6.00', ['2', '$3.00', '$6.00']],
    ['3,00 € 6,00 €', ['3,00 €', '6,00 €']],
    ['1 RM 5.00', ['1', 'RM 5.00']],
    ['5 usd 2 days ago', ['5 usd', '2']],
    ['2 cup of tea', ['2']],
    ['2 150.000', ['2', '150.000']],
    ['it was $4.50.', ['$4.50']],
    ['500ml 15/3 7:30 10% A4 #12', []],
  ])('finds in %j the amounts %j', (text, expectedTexts) => {
    expect(findAmounts(text).map(({ start, end }) => text.slice(start, end))).toEqual(
      expectedTexts
    );
  });

  it('prefers a code to a sign that several currencies share', () => {
    expect(findAmounts('$5 CAD')[0].currencies).toEqual(['CAD']);
  });

  it('returns ordered spans that do not overlap', () => {
    const tokens = fc.constantFrom(...'0159., -+$€', 'k', 'tr', 'usd', 'RM');
    fc.assert(
      fc.property(fc.string({ unit: tokens, maxLength: 30 }), text => {
        const bounds = [
          0,
          ...findAmounts(text).flatMap(({ start, end }) => [start, end]),
          text.length,
        ];
        expect(bounds).toEqual(bounds.toSorted((first, second) => first - second));
      })
    );
  });
});

describe('findCurrencyMarkers', () => {
  it.each([
    ['HK$ and R$', ['HKD', 'BRL']],
    ['Total (EUR)', ['EUR']],
    ['20 đô', ['USD']],
    ['đổ xăng at the farm, try it all', []],
  ])('finds in %j the currencies %j', (text, expectedCurrencies) => {
    expect(findCurrencyMarkers(text).map(({ currencies }) => currencies[0])).toEqual(
      expectedCurrencies
    );
  });
});
