import {
  getDefaultCategoryId,
  TRANSACTION_DEFAULTS,
  type Budget,
  type CalendarDate,
  type CategoryKey,
  type Transaction,
  type Wallet,
} from '@homnay/contracts';
import { getBudgetId, getYearMonth, shiftYearMonth, toInstant } from '@homnay/core';

import { listRecentDates, selectText, type SampleContext, type SampleText } from './context';

const HISTORY_DAY_COUNT = 75;
const CASH_WALLET_ID = 'sample-cash';
const BANK_WALLET_ID = 'sample-bank';
const DONG_PER_CENT = 50;

type RecurringTransaction = [
  categoryKey: CategoryKey,
  note: SampleText,
  amountDong: number,
  walletId: string,
  daysOfMonth: number[],
];

const RECURRING_TRANSACTIONS: RecurringTransaction[] = [
  ['salary', ['Salary', 'Lương'], 24_000_000, BANK_WALLET_ID, [1]],
  ['housing', ['Rent', 'Tiền nhà'], 5_500_000, BANK_WALLET_ID, [2]],
  ['bills', ['Electricity', 'Tiền điện'], 640_000, BANK_WALLET_ID, [5]],
  ['groceries', ['Groceries', 'Đi siêu thị'], 487_000, BANK_WALLET_ID, [3, 10, 17, 24]],
  ['shopping', ['Running shoes', 'Giày chạy bộ'], 890_000, BANK_WALLET_ID, [19]],
  ['entertainment', ['Cinema', 'Xem phim'], 260_000, BANK_WALLET_ID, [1, 6, 20]],
  ['health', ['Pharmacy', 'Mua thuốc'], 135_000, CASH_WALLET_ID, [12]],
  ['transport', ['Petrol', 'Đổ xăng'], 90_000, CASH_WALLET_ID, [1, 7, 13, 19, 25]],
  ['food', ['Beef pho', 'Phở bò'], 65_000, CASH_WALLET_ID, [1, 4, 8, 11, 15, 18, 22, 26, 29]],
  [
    'food',
    ['Iced coffee', 'Cà phê sữa đá'],
    35_000,
    CASH_WALLET_ID,
    [2, 5, 7, 9, 14, 16, 21, 23, 28],
  ],
];

const BUDGETS_DONG: [CategoryKey, number][] = [
  ['food', 1_500_000],
  ['groceries', 2_000_000],
  ['entertainment', 600_000],
];

/** Samples are in VND for a VND user, and in USD at typical US prices for everyone else. */
function getSampleMoney(
  { baseCurrency }: SampleContext,
  amountDong: number
): Pick<Transaction, 'amountMinor' | 'currency'> {
  return baseCurrency === 'VND'
    ? { amountMinor: amountDong, currency: 'VND' }
    : { amountMinor: amountDong / DONG_PER_CENT, currency: 'USD' };
}

export function buildWallets(context: SampleContext): Wallet[] {
  function buildWallet(id: string, name: SampleText, balanceDong: number): Wallet {
    const { amountMinor, currency } = getSampleMoney(context, balanceDong);
    return {
      id,
      name: selectText(context, name),
      currency,
      openingBalanceMinor: amountMinor,
      archived: false,
    };
  }

  return [
    buildWallet(CASH_WALLET_ID, ['Cash', 'Tiền mặt'], 6_000_000),
    buildWallet(BANK_WALLET_ID, ['Bank card', 'Thẻ ngân hàng'], 15_000_000),
  ];
}

function buildTransaction(
  context: SampleContext,
  id: string,
  date: CalendarDate,
  [categoryKey, note, amountDong, walletId]: RecurringTransaction
): Transaction {
  const type = categoryKey === 'salary' ? 'income' : 'expense';
  const money = getSampleMoney(context, amountDong);
  return {
    ...TRANSACTION_DEFAULTS,
    id,
    walletId,
    categoryId: getDefaultCategoryId(type, categoryKey),
    type,
    ...money,
    baseCurrency: money.currency,
    rateToBase: '1',
    isRateEstimated: false,
    date,
    note: selectText(context, note),
    source: 'manual',
    createdAt: toInstant(date).getTime(),
  };
}

export function buildTransactions(context: SampleContext): Transaction[] {
  return listRecentDates(context, HISTORY_DAY_COUNT).flatMap(date => {
    const dayOfMonth = toInstant(date).getDate();
    return RECURRING_TRANSACTIONS.filter(([, , , , days]) => days.includes(dayOfMonth)).map(
      (recurring, index) => buildTransaction(context, `sample-${date}-${index}`, date, recurring)
    );
  });
}

export function buildBudgets(context: SampleContext): Budget[] {
  const month = shiftYearMonth(getYearMonth(context.today), -2);
  return BUDGETS_DONG.map(([categoryKey, limitDong]) => {
    const categoryId = getDefaultCategoryId('expense', categoryKey);
    const { amountMinor: limitMinor, currency } = getSampleMoney(context, limitDong);
    return { id: getBudgetId(categoryId, month), categoryId, month, limitMinor, currency };
  });
}
