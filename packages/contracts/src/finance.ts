import { z } from 'zod';

import { transactionTypeSchema } from './categories';
import { LIMITS } from './limits';
import { mediaUrlSchema } from './media';
import { createListSchema } from './nestedSchemas';
import {
  amountMinorSchema,
  calendarDateSchema,
  createTextSchema,
  currencyCodeSchema,
  exchangeRateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  signedAmountMinorSchema,
  timestampSchema,
  titleSchema,
  yearMonthSchema,
} from './primitives';

export const paymentMethodSchema = z.enum(['cash', 'card', 'transfer', 'ewallet']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const walletSchema = z.object({
  name: nameSchema,
  currency: currencyCodeSchema,
  openingBalanceMinor: signedAmountMinorSchema,
  archived: z.boolean(),
});

export const lineItemSchema = z.object({
  name: createTextSchema(LIMITS.titleLength),
  quantity: z.number().positive().nullable(),
  /** The line's total. Negative for a returned item. */
  amountMinor: signedAmountMinorSchema,
});
export type LineItem = z.infer<typeof lineItemSchema>;

export const transactionSchema = z.object({
  walletId: idSchema,
  categoryId: idSchema,
  type: transactionTypeSchema,
  amountMinor: amountMinorSchema,
  currency: currencyCodeSchema,
  /** The base currency at the time of saving, into which `rateToBase` converts. */
  baseCurrency: currencyCodeSchema,
  rateToBase: exchangeRateSchema,
  isRateEstimated: z.boolean(),
  date: calendarDateSchema,
  note: noteSchema,
  merchant: titleSchema.nullable(),
  /** The merchant as the scan read it, before any correction. Merchant preferences match on it. */
  scannedMerchant: titleSchema.nullable(),
  receiptUrl: mediaUrlSchema.nullable(),
  receiptText: createTextSchema(LIMITS.receiptTextLength).nullable(),
  lineItems: createListSchema(lineItemSchema, LIMITS.lineItemCount),
  /** SHA-256 of the scanned photo. */
  imageHash: z.hash('sha256').nullable(),
  /** Shared by the transactions into which one receipt was split. */
  splitId: idSchema.nullable(),
  source: z.enum(['manual', 'chat', 'ocr']),
  createdAt: timestampSchema,
});

/** The optional fields of a transaction, with their empty values. */
export const TRANSACTION_DEFAULTS = {
  note: '',
  merchant: null,
  scannedMerchant: null,
  receiptUrl: null,
  receiptText: null,
  lineItems: [],
  imageHash: null,
  splitId: null,
} satisfies Partial<z.infer<typeof transactionSchema>>;

export const budgetSchema = z.object({
  categoryId: idSchema,
  /** The first month to which the limit applies. */
  month: yearMonthSchema,
  /** Null removes the budget from `month` on. */
  limitMinor: amountMinorSchema.nullable(),
  currency: currencyCodeSchema,
});

/** Response of `GET /rates`: units of each currency per unit of `base`. */
export const rateTableSchema = z.object({
  date: calendarDateSchema,
  base: currencyCodeSchema,
  rates: z.record(currencyCodeSchema, exchangeRateSchema),
});
export type RateTable = z.infer<typeof rateTableSchema>;
