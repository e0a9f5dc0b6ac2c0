import { expect, it } from 'vitest';

import { createI18n } from '../i18n';
import { createRateSchema, type RateFormValues } from './rateForm';

function parseValues(values: Partial<RateFormValues>, rateToBase: string | null) {
  const currencies = { currency: 'USD', baseCurrency: 'VND' };
  const quote = rateToBase === null ? null : { ...currencies, rateToBase, isRateEstimated: true };
  const schema = createRateSchema(createI18n('en').t, { ...currencies, amountMinor: 1000, quote });
  return schema.safeParse({ mode: 'rate', rate: '', charged: '', ...values });
}

it.each([
  [{ rate: '26.000' }, '25000', '26000'],
  [{ rate: '26,150.5' }, '25000', '26150.5'],
  [{ rate: '1,085' }, '1.1', '1.085'],
  [{ rate: '1.0850' }, null, '1.085'],
  [{ mode: 'charged', charged: '257k' }, null, '25700'],
] as const)('parses %j with the current rate %s as %s', (values, currentRate, rateToBase) => {
  expect(parseValues(values, currentRate).data).toMatchObject({
    rateToBase,
    isRateEstimated: false,
  });
});

it.each(['', '0', '-1', 'abc', '26.000', '9'.repeat(17)])(
  'refuses the rate %j with no current rate',
  rate => {
    expect(parseValues({ rate }, null).error?.issues).toMatchObject([{ path: ['rate'] }]);
  }
);
