import type { CalendarEvent, Transaction } from '@homnay/contracts';

import { selectRecords, type DatabaseReader } from '../database';
import { sumAmounts, type EventValues, type TransactionValues } from './draft';

/** Prefers a match on the image, and then one without a photo, to which the receipt can be attached. */
export async function findDuplicateTransaction(
  db: DatabaseReader,
  imageHash: string,
  { currency, date, parts, total }: TransactionValues
): Promise<Transaction | null> {
  const transactions = selectRecords(db, 'transaction').limit(1);
  const imageMatch = await transactions.where('imageHash', '=', imageHash).executeTakeFirst();
  if (imageMatch || total.value === null) return imageMatch ?? null;

  const amountsMinor = [total.value, sumAmounts(parts)];
  const amountMatch = await transactions
    .where('date', '=', date.value)
    .where('currency', '=', currency.value)
    .where(builder => {
      const splitTotal = builder
        .selectFrom('transaction as part')
        .select(part => part.fn.sum<number>('part.amountMinor').as('totalMinor'))
        .whereRef('part.splitId', '=', 'transaction.splitId');
      return builder(
        builder.fn.coalesce(splitTotal, 'transaction.amountMinor'),
        'in',
        amountsMinor
      );
    })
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
