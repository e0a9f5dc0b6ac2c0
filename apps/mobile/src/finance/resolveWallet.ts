import type { CurrencyCode, PaymentMethod, Wallet } from '@homnay/contracts';
import { buildMerchantKey, filterWalletsByPayment } from '@homnay/core';
import type { TFunction } from 'i18next';

import {
  buildUpsert,
  selectRecords,
  type DatabaseReader,
  type StoreTransaction,
} from '../database';
import type { Services } from '../native';
import { readRateContext } from './rateCache';

export interface WalletHints {
  /** The wallet that the user named. */
  walletId?: string | null;
  paymentMethod?: PaymentMethod | null;
  scannedMerchant?: string | null;
}

export interface ResolvedWallet {
  wallet: Wallet;
  isCreated: boolean;
}

/** Most recently used first. */
function listActiveWallets(db: DatabaseReader): Promise<Wallet[]> {
  return selectRecords(db, 'wallet')
    .where('archived', '=', false)
    .orderBy(
      builder =>
        builder
          .selectFrom('transaction')
          .select(({ fn }) => fn.max('createdAt').as('lastUsedAt'))
          .whereRef('walletId', '=', 'wallet.id'),
      'desc'
    )
    .orderBy('updatedAt')
    .execute();
}

/** The wallet of the merchant's last saved receipt, so that one correction changes the next scan. */
async function findMerchantWallet(
  db: DatabaseReader,
  scannedMerchant: string,
  wallets: Wallet[]
): Promise<Wallet | undefined> {
  const receipt = await db
    .selectFrom('transaction')
    .select('walletId')
    .where('merchantKey', '=', buildMerchantKey(scannedMerchant))
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return wallets.find(wallet => wallet.id === receipt?.walletId);
}

/**
 * Resolves with the wallet named, else the one that the payment method implies, else the merchant's
 * usual, else the last used. The last two also decide between wallets that fit the payment method.
 */
export async function suggestWallet(
  db: DatabaseReader,
  hints: WalletHints = {}
): Promise<Wallet | null> {
  const { walletId, paymentMethod, scannedMerchant } = hints;
  const wallets = await listActiveWallets(db);
  const namedWallet = wallets.find(wallet => wallet.id === walletId);
  if (namedWallet) return namedWallet;

  const impliedWallets = paymentMethod ? filterWalletsByPayment(wallets, paymentMethod) : [];
  const candidates = impliedWallets.length > 0 ? impliedWallets : wallets;
  const usualWallet = scannedMerchant
    ? await findMerchantWallet(db, scannedMerchant, candidates)
    : undefined;
  return usualWallet ?? candidates[0] ?? null;
}

export function buildEmptyWallet(id: string, name: string, currency: CurrencyCode): Wallet {
  return { id, name, currency, openingBalanceMinor: 0, archived: false };
}

/** Like `suggestWallet`, but writes a cash wallet in the base currency when there is none. */
export async function resolveWallet(
  { db, writeRecords }: StoreTransaction,
  { generateId, t }: Pick<Services, 'generateId'> & { t: TFunction },
  hints: WalletHints
): Promise<ResolvedWallet> {
  const suggestedWallet = await suggestWallet(db, hints);
  if (suggestedWallet) return { wallet: suggestedWallet, isCreated: false };

  const { baseCurrency } = await readRateContext(db);
  const wallet = buildEmptyWallet(generateId(), t('finance.wallets.cash'), baseCurrency);
  await writeRecords([buildUpsert('wallet', wallet)]);
  return { wallet, isCreated: true };
}
