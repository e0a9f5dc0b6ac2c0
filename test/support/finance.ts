import type { CurrencyCode, RateTable, Transaction, Wallet } from '@homnay/contracts';

import { buildUpsert } from '../../apps/mobile/src/database';
import { saveRateTable } from '../../apps/mobile/src/finance';
import { createI18n } from '../../apps/mobile/src/i18n';
import { saveProfile } from '../../apps/mobile/src/profile';
import { createTestSession } from './phone';
import { buildTestProfile, buildTestTransaction, buildTestWallet } from './records';

export const TEST_RATE_TABLE: RateTable = {
  date: '2027-03-10',
  base: 'USD',
  rates: { USD: '1', VND: '25000', EUR: '0.92', JPY: '149.37', KWD: '0.30745' },
};

/** A session with the base currency VND, and shorthands for writing records. */
export async function createFinanceSession(rateTable: RateTable | null = TEST_RATE_TABLE) {
  const session = await createTestSession();
  const { generateId, store } = session;
  const setBaseCurrency = (baseCurrency: CurrencyCode) =>
    saveProfile(store, buildTestProfile({ baseCurrency }));
  await setBaseCurrency('VND');
  if (rateTable) await saveRateTable(store, rateTable);
  return {
    ...session,
    db: store.db,
    t: createI18n('en').t,
    setBaseCurrency,
    saveWallets: (...wallets: Partial<Wallet>[]) =>
      store.writeRecords(wallets.map(fields => buildUpsert('wallet', buildTestWallet(fields)))),
    saveTransactions: (...transactions: Partial<Transaction>[]) =>
      store.writeRecords(
        transactions.map(fields =>
          buildUpsert('transaction', buildTestTransaction({ id: generateId(), ...fields }))
        )
      ),
  };
}
