import { expect, it } from 'vitest';

import { createFormatters } from './formatters';

const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

it.each([
  ['en', 45_000, 'VND', '45,000 ₫'],
  ['vi', 999_999_999_999, 'VND', '999.999.999.999 ₫'],
  ['en', -1944, 'USD', '−$19.44'],
  ['en', 99_999_999_999_999, 'USD', '$999,999,999,999.99'],
  ['en', 12_345, 'KWD', 'KWD 12.345'],
  ['en', 150_050, 'IDR', 'IDR 1,500.50'],
  ['fr', 123_456, 'EUR', '1 234,56 €'],
] as const)('formats money in %s: %i %s', (language, amountMinor, currency, expectedText) => {
  const { formatMoney } = createFormatters(language, null);
  expect(normalizeSpaces(formatMoney(amountMinor, currency))).toBe(expectedText);
});

it.each([
  ['US', 'Aug 1, 2026', '3:30 PM'],
  ['GB', '1 Aug 2026', '15:30'],
])('follows the date order and hour cycle of region %s', (region, expectedDate, expectedTime) => {
  const { formatDate, formatTime } = createFormatters('en', region);
  expect(formatDate('2026-08-01')).toBe(expectedDate);
  expect(normalizeSpaces(formatTime('15:30'))).toBe(expectedTime);
});

it.each([
  ['en', 'Tue'],
  ['vi', 'T3'],
  ['es', 'Mar'],
] as const)('abbreviates a weekday in %s as %s', (language, expectedName) => {
  expect(createFormatters(language, null).formatWeekday('2027-03-09')).toBe(expectedName);
});

it('names a currency in the language', () => {
  expect(createFormatters('vi', null).formatCurrencyName('USD')).toBe('Đô la Mỹ');
});
