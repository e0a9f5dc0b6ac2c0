import type { Transaction } from '@homnay/contracts';
import { convertMoney } from '@homnay/core';
import type { TFunction } from 'i18next';

import { buildUpsert } from '../database';
import type { Session } from '../state';
import { buildTransaction } from './buildTransaction';
import { resolveWallet } from './resolveWallet';
import type { TransactionEdit } from './transactionForm';

type SaveContext = Pick<Session, 'clock' | 'generateId' | 'isOnline' | 'store'> & { t: TFunction };

function applyEdit(
  stored: Transaction,
  { rate, ...fields }: TransactionEdit & { walletId: string }
): Transaction {
  // A corrected currency leaves the printed figures as they are, but can change their minor unit.
  const lineItems = stored.lineItems.map(item => ({
    ...item,
    amountMinor: convertMoney({ ...item, currency: stored.currency }, fields.currency, '1'),
  }));
  return { ...stored, ...fields, ...rate, lineItems };
}

/** Saves the editor's values over `stored`, or as a new transaction when that is null. */
export function saveTransaction(
  context: SaveContext,
  stored: Transaction | null,
  edit: TransactionEdit
): Promise<void> {
  return context.store.runTransaction(async storeTransaction => {
    const walletId =
      edit.walletId ?? (await resolveWallet(storeTransaction, context, {})).wallet.id;
    const transaction = stored
      ? applyEdit(stored, { ...edit, walletId })
      : await buildTransaction(storeTransaction.db, context, {
          ...edit,
          walletId,
          source: 'manual',
        });
    await storeTransaction.writeRecords([buildUpsert('transaction', transaction)]);
  });
}
