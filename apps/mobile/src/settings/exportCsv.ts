import type { Transaction } from '@homnay/contracts';
import { convertToBase, formatAmountInput, toCalendarDate } from '@homnay/core';
import type { TFunction } from 'i18next';

import { selectRecords } from '../database';
import { getCategoryName, listCategories, listWallets } from '../finance';
import type { TextFile } from '../native';
import type { Session } from '../state';

/** Excel reads a CSV file as UTF-8 only with this prefix. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would run as a formula, or convert to a number, a date or a time. */
const CONVERTIBLE_TEXT = /^[=+\-@＝＋－＠]|^[\d\s.,:/%$()e+-]*\d[\s%)]*$/i;

function formatTextCell(text: string): string {
  const protectedText = CONVERTIBLE_TEXT.test(text) ? `'${text}` : text;
  return `"${protectedText.replaceAll('"', '""')}"`;
}

/** Expenses are negative, so that a column's sum is the net amount. */
function formatAmountCell(money: Pick<Transaction, 'type' | 'amountMinor' | 'currency'>): string {
  return (money.type === 'expense' ? '-' : '') + formatAmountInput(money);
}

export async function buildCsvExport(
  { clock, store }: Pick<Session, 'clock' | 'store'>,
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
  const formatNameCell = (id: string): string =>
    formatTextCell(names.get(id) ?? t('finance.unassigned'));
  const typeNames = t('finance.types', { returnObjects: true });

  const columns: [header: string, formatCell: (row: Transaction) => string][] = [
    [t('finance.fields.date'), row => row.date],
    [t('finance.fields.type'), row => formatTextCell(typeNames[row.type])],
    [t('finance.fields.amount'), formatAmountCell],
    [t('finance.fields.currency'), row => row.currency],
    [t('finance.fields.category'), row => formatNameCell(row.categoryId)],
    [t('finance.fields.wallet'), row => formatNameCell(row.walletId)],
    [t('finance.fields.merchant'), row => formatTextCell(row.merchant ?? '')],
    [t('finance.fields.note'), row => formatTextCell(row.note)],
    [t('finance.rate.title'), row => row.rateToBase],
    [
      t('settings.export.baseAmount'),
      row =>
        formatAmountCell({
          type: row.type,
          amountMinor: convertToBase(row.amountMinor, row),
          currency: row.baseCurrency,
        }),
    ],
    [t('profile.baseCurrency'), row => row.baseCurrency],
  ];
  const lines = [
    columns.map(([header]) => formatTextCell(header)),
    ...transactions.map(row => columns.map(([, formatCell]) => formatCell(row))),
  ];
  return {
    name: `homnay-transactions-${toCalendarDate(clock.now())}.csv`,
    mimeType: 'text/csv',
    content: BYTE_ORDER_MARK + lines.map(cells => `${cells.join(',')}\r\n`).join(''),
  };
}
