import type { CalendarEvent, Transaction } from '@homnay/contracts';
import { sumAmounts } from '@homnay/core';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import { selectRecords, type DatabaseReader, type Tables } from '../database';
import type { EventValues, TransactionValues } from './draft';

/**
 * A split counts as the sum of its parts. That omits the excluded items, so a receipt that this phone
 * scanned also counts as its printed total.
 */
function buildTotalFilter(totalsMinor: number[]): Expression<SqlBool> {
  const builder = expressionBuilder<Tables, 'transaction'>();
  const splitTotal = builder
    .selectFrom('transaction as part')
    .select(({ fn }) => fn.sum<number>('part.amountMinor').as('totalMinor'))
    .whereRef('part.splitId', '=', 'transaction.splitId');
  const printedTotal = builder
    .selectFrom('scan')
    .select(sql<number>`json_extract(readingJson, '$.total.value')`.as('totalMinor'))
    .whereRef('scan.mediaUrl', '=', 'transaction.receiptUrl');
  return builder.or([
    builder(builder.fn.coalesce(splitTotal, 'transaction.amountMinor'), 'in', totalsMinor),
    builder(printedTotal.$asScalar(), 'in', totalsMinor),
  ]);
}

/**
 * Prefers a match on the image, then one of the same type, and then one without a photo, to which
 * the receipt can be attached.
 */
export async function findDuplicateTransaction(
  db: DatabaseReader,
  imageHash: string,
  { currency, date, parts, total, transactionType }: TransactionValues
): Promise<Transaction | null> {
  const transactions = selectRecords(db, 'transaction').limit(1);
  const imageMatch = await transactions.where('imageHash', '=', imageHash).executeTakeFirst();
  if (imageMatch || total.value === null) return imageMatch ?? null;

  const totalsMinor = [total.value, sumAmounts(parts)];
  const amountMatch = await transactions
    .where('date', '=', date.value)
    .where('currency', '=', currency.value)
    .where(buildTotalFilter(totalsMinor))
    .orderBy(builder => builder('type', '=', transactionType.value), 'desc')
    .orderBy('receiptUrl')
    .executeTakeFirst();
  return amountMatch ?? null;
}

export function canAttachReceipt({ receiptUrl, source }: Transaction): boolean {
  return receiptUrl === null && source !== 'ocr';
}

export async function findDuplicateEvent(
  db: DatabaseReader,
  { start, title }: EventValues
): Promise<CalendarEvent | null> {
  if (title.value === null) return null;
  const events = selectRecords(db, 'event')
    .where('start', '=', start)
    .where('title', '=', title.value);
  return (await events.limit(1).executeTakeFirst()) ?? null;
}
