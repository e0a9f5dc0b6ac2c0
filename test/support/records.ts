import {
  TRANSACTION_DEFAULTS,
  type Payload,
  type Transaction,
  type Wallet,
} from '@homnay/contracts';

export function buildTestWallet(overrides: Partial<Wallet> = {}): Wallet {
  return {
    id: 'cash',
    name: 'Cash',
    currency: 'VND',
    openingBalanceMinor: 0,
    archived: false,
    ...overrides,
  };
}

export function buildTestTransaction(overrides: Partial<Transaction> = {}): Transaction {
  return {
    ...TRANSACTION_DEFAULTS,
    id: 'lunch',
    walletId: 'cash',
    categoryId: 'expense:food',
    type: 'expense',
    amountMinor: 50_000,
    currency: 'VND',
    baseCurrency: 'VND',
    rateToBase: '1',
    isRateEstimated: false,
    date: '2027-03-10',
    source: 'manual',
    createdAt: 0,
    ...overrides,
  };
}

export function buildTestProfile(overrides: Partial<Payload<'profile'>> = {}): Payload<'profile'> {
  return {
    language: 'en',
    baseCurrency: 'VND',
    weightKg: null,
    activity: 'low',
    wakeTime: '07:00',
    sleepTime: '23:00',
    personality: 'friendly',
    ...overrides,
  };
}
