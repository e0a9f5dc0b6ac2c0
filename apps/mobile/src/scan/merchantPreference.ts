import type { TransactionDraft } from '@homnay/contracts';
import { buildMerchantKey } from '@homnay/core';

import type { DatabaseReader } from '../database';
import type { MerchantPreference } from './draft';

/** Preferences are not stored: editing the merchant's last transaction, on any phone, changes them. */
export async function findMerchantPreference(
  db: DatabaseReader,
  { merchant, paymentMethod }: TransactionDraft
): Promise<MerchantPreference | null> {
  if (merchant.value === null) return null;
  const receipts = db
    .selectFrom('transaction')
    .where('merchantKey', '=', buildMerchantKey(merchant.value))
    .orderBy('transaction.updatedAt', 'desc')
    .limit(1);
  const lastReceipt = await receipts
    .leftJoin('scan', 'scan.mediaUrl', 'transaction.receiptUrl')
    .select(['merchant', 'walletId', 'readingJson'])
    .executeTakeFirst();
  if (!lastReceipt) return null;

  const lastUnsplitReceipt = await receipts
    .select('categoryId')
    .where('splitId', 'is', null)
    .executeTakeFirst();
  const { readingJson: lastReading } = lastReceipt;
  const isSamePaymentMethod =
    !!lastReading && 'paymentMethod' in lastReading && lastReading.paymentMethod === paymentMethod;
  return {
    merchant: lastReceipt.merchant,
    categoryId: lastUnsplitReceipt?.categoryId ?? null,
    // For another payment method, the wallet that the method implies comes first.
    walletId: isSamePaymentMethod ? lastReceipt.walletId : null,
  };
}
