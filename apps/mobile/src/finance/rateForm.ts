import { exchangeRateSchema, type CurrencyCode, type ExchangeRate } from '@homnay/contracts';
import {
  deriveRate,
  isConvertible,
  parseDecimalInput,
  type ParseResult,
  type RateQuote,
} from '@homnay/core';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseAmountField, rejectField } from './amountInput';

/** The two readings of `25.000` differ by a factor of 1,000, so at most one is this close. */
const EXPECTED_RATE_FACTOR = 30;

export const RATE_MODES = ['rate', 'charged'] as const;

export interface RateFormValues {
  /** The name of the field that holds the answer. */
  mode: (typeof RATE_MODES)[number];
  rate: string;
  charged: string;
}

export interface Conversion {
  /** Null while the amount is empty or invalid. */
  amountMinor: number | null;
  currency: CurrencyCode;
  baseCurrency: CurrencyCode;
  quote: RateQuote | null;
}

type RateResult = ParseResult<ExchangeRate, string>;

function parseRate(t: TFunction, text: string, { quote }: Conversion): RateResult {
  const currentRate = Number(quote?.rateToBase);
  const range = {
    min: currentRate / EXPECTED_RATE_FACTOR,
    max: currentRate * EXPECTED_RATE_FACTOR,
  };
  const input = parseDecimalInput(text, quote ? range : undefined);
  if (input.isValid && exchangeRateSchema.safeParse(input.value).success) return input;
  const isAmbiguous = !input.isValid && input.error === 'ambiguous';
  return {
    isValid: false,
    error: t(`finance.rate.errors.${isAmbiguous ? 'ambiguous' : 'invalid'}`),
  };
}

function parseCharge(t: TFunction, text: string, conversion: Conversion): RateResult {
  const { amountMinor, currency, baseCurrency } = conversion;
  if (amountMinor === null) return { isValid: false, error: t('finance.rate.errors.noAmount') };
  const charge = parseAmountField(t, text, baseCurrency);
  if (!charge.isValid) return charge;
  const target = { amountMinor: charge.value, currency: baseCurrency };
  return { isValid: true, value: deriveRate({ amountMinor, currency }, target) };
}

export function createRateSchema(
  t: TFunction,
  conversion: Conversion
): z.ZodType<RateQuote, RateFormValues> {
  const { amountMinor, currency, baseCurrency } = conversion;
  return z
    .object({ mode: z.enum(RATE_MODES), rate: z.string(), charged: z.string() })
    .transform(({ mode, ...texts }, context) => {
      const rate = (mode === 'rate' ? parseRate : parseCharge)(t, texts[mode], conversion);
      const quote = rate.isValid && {
        currency,
        baseCurrency,
        rateToBase: rate.value,
        isRateEstimated: false,
      };
      if (quote && isConvertible(amountMinor ?? 0, quote)) return quote;
      rejectField(context, mode, rate.isValid ? t('finance.rate.errors.tooLarge') : rate.error);
      return z.NEVER;
    });
}
