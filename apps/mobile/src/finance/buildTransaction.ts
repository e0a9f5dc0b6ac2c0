import { TRANSACTION_DEFAULTS, type CurrencyCode, type Transaction } from '@homnay/contracts';
import { isConvertible, quoteRate, type RateRequest } from '@homnay/core';

import type { DatabaseReader } from '../database';
import type { Services } from '../native';
import { resolveCategoryId } from './categories';
import { readRateContext } from './rateCache';

export interface TransactionInput
  extends
    RateRequest,
    Pick<Transaction, 'type' | 'amountMinor' | 'walletId' | 'source'>,
    Partial<Pick<Transaction, keyof typeof TRANSACTION_DEFAULTS>> {
  /** Null, or a category that cannot be used, becomes "other". */
  categoryId: string | null;
}

/** `finance.rate.errors.<reason>` is the message for the user. */
export class ConversionError extends Error {
  readonly reason: 'missingRate' | 'tooLarge';
  readonly currency: CurrencyCode;

  constructor(reason: ConversionError['reason'], currency: CurrencyCode) {
    super(`Cannot convert ${currency} to the base currency: ${reason}`);
    this.name = 'ConversionError';
    this.reason = reason;
    this.currency = currency;
  }
}

/** Completes `input` to a new record without writing it. Rejects with a `ConversionError`. */
export async function buildTransaction(
  db: DatabaseReader,
  { clock, generateId, isOnline }: Pick<Services, 'clock' | 'generateId' | 'isOnline'>,
  input: TransactionInput
): Promise<Transaction> {
  const { rate, categoryId, ...fields } = input;
  const quote = quoteRate(input, await readRateContext(db), isOnline.getValue());
  if (!quote) throw new ConversionError('missingRate', input.currency);
  if (!isConvertible(input.amountMinor, quote)) {
    throw new ConversionError('tooLarge', input.currency);
  }
  return {
    ...TRANSACTION_DEFAULTS,
    ...fields,
    ...quote,
    id: generateId(),
    categoryId: await resolveCategoryId(db, input.type, categoryId),
    createdAt: clock.now().getTime(),
  };
}
