import { expect, it } from 'vitest';

import { createFinanceSession } from '../../../../test/support/finance';
import { createI18n } from '../i18n';
import { resolveWallet, suggestWallet, type WalletHints } from './resolveWallet';

it.each<[WalletHints, string]>([
  [{ walletId: 'bank', paymentMethod: 'cash', scannedMerchant: 'Phở Hòa' }, 'bank'],
  [{ paymentMethod: 'cash', scannedMerchant: 'Phở Hòa' }, 'cash'],
  [{ paymentMethod: 'transfer' }, 'bank'],
  [{ paymentMethod: 'card' }, 'credit'],
  [{ paymentMethod: 'card', scannedMerchant: 'Phở Hòa' }, 'visa'],
  [{ scannedMerchant: 'PHO-HOA' }, 'visa'],
  [{ walletId: 'momo', paymentMethod: 'ewallet' }, 'fund'],
  [{ walletId: 'deleted' }, 'fund'],
])('suggests for %j the wallet %s', async (hints, expectedId) => {
  const { db, saveTransactions, saveWallets } = await createFinanceSession();
  await saveWallets(
    { id: 'cash', name: 'Tiền mặt' },
    { id: 'bank', name: 'Vietcombank' },
    { id: 'visa', name: 'Visa' },
    { id: 'credit', name: 'Thẻ công ty' },
    { id: 'fund', name: 'The trip fund' },
    { id: 'momo', name: 'MoMo', archived: true }
  );
  await saveTransactions(
    { walletId: 'visa', createdAt: 1, scannedMerchant: 'Phở Hòa' },
    { walletId: 'credit', createdAt: 2 },
    { walletId: 'fund', createdAt: 3 },
    { walletId: 'momo', createdAt: 4 }
  );
  expect((await suggestWallet(db, hints))?.id).toBe(expectedId);
});

it('creates one translated cash wallet when there is none', async () => {
  const { generateId, store } = await createFinanceSession();
  const runResolve = () =>
    store.runTransaction(transaction =>
      resolveWallet(transaction, { generateId, t: createI18n('vi').t }, {})
    );
  const result = await runResolve();
  expect(result).toMatchObject({ wallet: { name: 'Tiền mặt', currency: 'VND' }, isCreated: true });
  expect(await runResolve()).toEqual({ wallet: result.wallet, isCreated: false });
});
