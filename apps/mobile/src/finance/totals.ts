import type { Wallet } from '@homnay/contracts';
import {
  summarizeSums,
  type DateRange,
  type MoneySummary,
  type TransactionSum,
} from '@homnay/core';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { DatabaseReader, Tables } from '../database';
import { readRateContext } from './rateCache';

export interface PeriodFilter extends DateRange {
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

export function buildPeriodCondition({ from, to, walletId }: PeriodFilter): RawBuilder<boolean> {
  const isInPeriod = sql<boolean>`date between ${from} and ${to}`;
  // The unary plus keeps SQLite off the wallet indexes, which span the wallet's whole history.
  return walletId ? sql`${isInPeriod} and +walletId = ${walletId}` : isInPeriod;
}

/** Resolves with a period's income and spending by category, in the current base currency. */
export async function readSummary(db: DatabaseReader, filter: PeriodFilter): Promise<MoneySummary> {
  const sums = await selectSums(db)
    .select('categoryId')
    .where(buildPeriodCondition(filter))
    .groupBy('categoryId')
    .execute();
  return summarizeSums(sums, await readRateContext(db));
}
