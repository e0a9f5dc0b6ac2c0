import type { Wallet } from '@homnay/contracts';
import {
  summarizeSums,
  type DateRange,
  type MoneySummary,
  type TransactionSum,
} from '@homnay/core';
import type { SelectQueryBuilder } from 'kysely';

import type { DatabaseReader, Tables } from '../database';
import { readRateContext } from './rateCache';

export interface SummaryFilter extends DateRange {
  /** Null or absent selects all wallets. */
  walletId?: string | null;
}

type WalletSum = TransactionSum & { walletId: Wallet['id'] };

/** Groups by wallet even for all wallets, so that rounding is the same with and without a filter. */
export function selectSums(
  db: DatabaseReader
): SelectQueryBuilder<Tables, 'transaction', WalletSum> {
  const groupColumns = ['walletId', 'type', 'currency', 'baseCurrency'] as const;
  return db
    .selectFrom('transaction')
    .select(groupColumns)
    .select(({ fn }) => [
      fn.sum<number>('amountMinor').as('amountMinor'),
      fn.sum<number>('baseAmountMinor').as('baseAmountMinor'),
      fn.agg<boolean>('max', ['isRateEstimated']).as('isRateEstimated'),
    ])
    .groupBy(groupColumns);
}

/** Resolves with a period's income and spending by category, in the current base currency. */
export async function readSummary(
  db: DatabaseReader,
  { from, to, walletId }: SummaryFilter
): Promise<MoneySummary> {
  const sums = await selectSums(db)
    .select('categoryId')
    .where('date', '>=', from)
    .where('date', '<=', to)
    .groupBy('categoryId')
    .execute();
  // As a SQL condition, walletId would make SQLite scan that wallet's whole history.
  const walletSums = walletId ? sums.filter(sum => sum.walletId === walletId) : sums;
  return summarizeSums(walletSums, await readRateContext(db));
}
