import type { Transaction } from '@homnay/contracts';
import { convertToBase, formatAmountInput, toCalendarDate } from '@homnay/core';
import type { TFunction } from 'i18next';

import { selectRecords } from '../database';
import { getCategoryName, listCategories, listWallets } from '../finance';
import type { TextFile } from '../native';
import type { Session } from '../state';
import { formatCsv, type CsvCell } from './csv';

/** Expenses are negative, so that a column's sum is the net amount. */
function buildAmountCell(money: Pick<Transaction, 'type' | 'amountMinor' | 'currency'>): CsvCell {
  return { number: (money.type === 'expense' ? '-' : '') + formatAmountInput(money) };
}

export async function buildCsvExport(
  { clock, getDeviceLocale, store }: Pick<Session, 'clock' | 'getDeviceLocale' | 'store'>,
  t: TFunction
): Promise<TextFile> {
  const { db } = store;
  const transactions = await selectRecords(db, 'transaction')
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
  const names = new Map([
    ...(await listWallets(db)).map(({ id, name }) => [id, name] as const),
    ...(await listCategories(db)).map(item => [item.id, getCategoryName(t, item)] as const),
  ]);
  const getName = (id: string): string => names.get(id) ?? t('finance.unassigned');
  const typeNames = t('finance.types', { returnObjects: true });

  const columns: [header: string, buildCell: (row: Transaction) => CsvCell][] = [
    [t('finance.fields.date'), row => ({ date: row.date })],
    [t('finance.fields.type'), row => typeNames[row.type]],
    [t('finance.fields.amount'), buildAmountCell],
    [t('finance.fields.currency'), row => row.currency],
    [t('finance.fields.category'), row => getName(row.categoryId)],
    [t('finance.fields.wallet'), row => getName(row.walletId)],
    [t('finance.fields.merchant'), row => row.merchant ?? ''],
    [t('finance.fields.note'), row => row.note],
    [t('finance.rate.title'), row => ({ number: row.rateToBase })],
    [
      t('settings.export.baseAmount'),
      row =>
        buildAmountCell({
          type: row.type,
          amountMinor: convertToBase(row.amountMinor, row),
          currency: row.baseCurrency,
        }),
    ],
    [t('profile.baseCurrency'), row => row.baseCurrency],
  ];
  const rows = [
    columns.map(([header]) => header),
    ...transactions.map(row => columns.map(([, buildCell]) => buildCell(row))),
  ];
  return {
    name: `homnay-transactions-${toCalendarDate(clock.now())}.csv`,
    mimeType: 'text/csv',
    content: formatCsv(rows, getDeviceLocale()),
  };
}
