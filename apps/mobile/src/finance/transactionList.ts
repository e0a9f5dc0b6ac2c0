import type { Transaction, YearMonth } from '@homnay/contracts';
import { convertSum, getMonthRange, type MoneySummary, type Total } from '@homnay/core';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { DatabaseReader, Tables } from '../database';
import { listBudgetStatuses, type BudgetStatus } from './budgets';
import { readRateContext } from './rateCache';
import { buildPeriodCondition, readSummary } from './totals';

/** Leaves out the receipt's text and items, which make up most of a scanned row. */
const LIST_COLUMNS = [
  'id',
  'type',
  'date',
  'merchant',
  'note',
  'categoryId',
  'walletId',
  'amountMinor',
  'currency',
  'baseAmountMinor',
  'baseCurrency',
  'isRateEstimated',
] as const;

export const NEWEST_FIRST = sql`date desc, createdAt desc`;

type ListRow = Pick<Tables['transaction'], (typeof LIST_COLUMNS)[number]>;

export interface TransactionListItem extends ListRow {
  /** In the current base currency. */
  total: Total;
  /** The line of the receipt in which a search found it. */
  matchedLine?: string;
}

export interface DashboardFilter {
  month: YearMonth;
  /** Null selects all wallets. */
  walletId: Transaction['walletId'] | null;
}

export interface Dashboard {
  summary: MoneySummary;
  /** A budget covers all wallets, whatever the filter. */
  budgets: BudgetStatus[];
  transactions: TransactionListItem[];
}

export function selectListRows(
  db: DatabaseReader
): SelectQueryBuilder<Tables, 'transaction', ListRow> {
  return db.selectFrom('transaction').select(LIST_COLUMNS).orderBy(NEWEST_FIRST);
}

export async function convertListRows<Row extends ListRow>(
  db: DatabaseReader,
  rows: Row[]
): Promise<(Row & TransactionListItem)[]> {
  const { baseCurrency, rateTable } = await readRateContext(db);
  return rows.map(row => ({ ...row, total: convertSum(row, baseCurrency, rateTable) }));
}

export async function readDashboard(
  db: DatabaseReader,
  { month, walletId }: DashboardFilter
): Promise<Dashboard> {
  const filter = { ...getMonthRange(month), walletId };
  const rows = await selectListRows(db).where(buildPeriodCondition(filter)).execute();
  return {
    summary: await readSummary(db, filter),
    budgets: await listBudgetStatuses(db, month),
    transactions: await convertListRows(db, rows),
  };
}
