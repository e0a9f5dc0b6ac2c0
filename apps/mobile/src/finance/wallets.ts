import type { Wallet } from '@homnay/contracts';
import { addTotals, convertSum, negateTotal, type Total } from '@homnay/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { selectRecords, type DatabaseReader } from '../database';
import { useStoreQuery } from '../state';
import { readRateContext } from './rateCache';
import { selectSums } from './totals';

export interface WalletBalance {
  wallet: Wallet;
  /** In the wallet's currency. */
  balance: Total;
}

/** Includes archived wallets. */
export async function listWallets(db: DatabaseReader): Promise<Wallet[]> {
  const wallets = await selectRecords(db, 'wallet').execute();
  return wallets.sort((left, right) => left.name.localeCompare(right.name));
}

export function useWallets(): UseQueryResult<Wallet[]> {
  return useStoreQuery(['wallets'], listWallets);
}

export async function listWalletBalances(db: DatabaseReader): Promise<WalletBalance[]> {
  const { rateTable } = await readRateContext(db);
  const sums = await selectSums(db).execute();
  return (await listWallets(db)).map(wallet => {
    const movements = sums
      .filter(sum => sum.walletId === wallet.id)
      .map(sum => {
        const total = convertSum(sum, wallet.currency, rateTable);
        return sum.type === 'expense' ? negateTotal(total) : total;
      });
    const change = addTotals(movements);
    return {
      wallet,
      balance: { ...change, amountMinor: wallet.openingBalanceMinor + change.amountMinor },
    };
  });
}
