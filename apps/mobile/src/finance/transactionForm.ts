import {
  createTextSchema,
  LIMITS,
  transactionSchema,
  type CalendarDate,
  type CurrencyCode,
  type Transaction,
  type Wallet,
} from '@homnay/contracts';
import { formatAmountInput, isConvertible, type RateQuote } from '@homnay/core';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseAmountField, rejectField } from './amountInput';
import type { QuoteRate } from './rateHooks';

const fieldsSchema = transactionSchema
  .pick({ type: true, currency: true, date: true, note: true, receiptUrl: true })
  .extend({
    amount: z.string(),
    merchant: createTextSchema(LIMITS.titleLength),
    /** Null until the user has a wallet. */
    walletId: z.string().nullable(),
    categoryId: z.string().nullable(),
    /** The stored or typed rate. Null takes the cached one. */
    rate: z.custom<RateQuote | null>(),
  });

export type TransactionFormValues = z.infer<typeof fieldsSchema>;

export interface TransactionEdit extends Omit<TransactionFormValues, 'amount' | 'merchant'> {
  amountMinor: number;
  merchant: string | null;
  categoryId: string;
  rate: RateQuote;
}

export function createTransactionFormSchema(
  t: TFunction,
  quoteRate: QuoteRate
): z.ZodType<TransactionEdit, TransactionFormValues> {
  return fieldsSchema.transform(({ amount: amountText, ...values }, context) => {
    const { categoryId, currency, merchant } = values;
    const amount = parseAmountField(t, amountText, currency);
    const rate = quoteRate(values);
    if (!amount.isValid) rejectField(context, 'amount', amount.error);
    if (!rate) rejectField(context, 'rate', t('finance.rate.errors.missingRate', { currency }));
    if (!categoryId) rejectField(context, 'categoryId', t('common.validation.required'));
    if (!amount.isValid || !rate || !categoryId) return z.NEVER;

    if (!isConvertible(amount.value, rate)) {
      rejectField(context, 'amount', t('finance.rate.errors.tooLarge'));
    }
    return { ...values, amountMinor: amount.value, merchant: merchant || null, categoryId, rate };
  });
}

export function buildEmptyValues(
  date: CalendarDate,
  baseCurrency: CurrencyCode,
  wallet: Wallet | null
): TransactionFormValues {
  return {
    type: 'expense',
    amount: '',
    currency: wallet?.currency ?? baseCurrency,
    rate: null,
    categoryId: null,
    walletId: wallet?.id ?? null,
    date,
    merchant: '',
    note: '',
    receiptUrl: null,
  };
}

export function buildStoredValues(transaction: Transaction): TransactionFormValues {
  const { currency, baseCurrency, rateToBase, isRateEstimated } = transaction;
  return fieldsSchema.parse({
    ...transaction,
    amount: formatAmountInput(transaction),
    merchant: transaction.merchant ?? '',
    rate: { currency, baseCurrency, rateToBase, isRateEstimated },
  });
}
