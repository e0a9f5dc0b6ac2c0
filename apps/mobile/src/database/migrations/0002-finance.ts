function markMonthStale(row: 'old' | 'new'): string {
  return `insert into staleBudgetMonth values (substr(${row}.date, 1, 7)) on conflict do nothing;`;
}

const MARK_BUDGET_MONTHS = `insert into staleBudgetMonth
  select distinct substr(date, 1, 7) from "transaction"
  where categoryId = new.categoryId and date > new.month
  on conflict do nothing;`;

export const createFinanceTables = [
  `create table wallet (
    id text primary key,
    updatedAt integer not null,
    name text not null,
    currency text not null,
    openingBalanceMinor integer not null,
    archived integer not null
  ) strict`,
  `create table category (
    id text primary key,
    updatedAt integer not null,
    name text,
    kind text not null,
    icon text not null,
    defaultKey text,
    archived integer not null
  ) strict`,
  `create table "transaction" (
    id text primary key,
    updatedAt integer not null,
    walletId text not null,
    categoryId text not null,
    type text not null,
    amountMinor integer not null,
    currency text not null,
    baseCurrency text not null,
    baseAmountMinor integer not null,
    rateToBase text not null,
    isRateEstimated integer not null,
    date text not null,
    createdAt integer not null,
    source text not null,
    note text not null,
    merchant text,
    scannedMerchant text,
    merchantKey text,
    receiptUrl text,
    imageHash text,
    splitId text,
    searchText text not null,
    receiptText text,
    lineItems text not null
  ) strict`,
  `create index transactionByDate on "transaction" (date, createdAt)`,
  `create index transactionByReceiptUrl on "transaction" (receiptUrl) where receiptUrl is not null`,
  `create index transactionByWallet on "transaction" (walletId, createdAt)`,
  `create index transactionByCategory on "transaction" (categoryId, date)`,
  // Covers the sums of wallet balances, which read every transaction.
  `create index transactionWalletSums on "transaction"
    (walletId, type, currency, baseCurrency, isRateEstimated, amountMinor, baseAmountMinor)`,
  // Covers search, which would otherwise read each row together with its receipt and items.
  `create index transactionSearch on "transaction" (date, createdAt, categoryId, searchText)`,
  `create index transactionByAmount on "transaction" (date, currency, amountMinor)`,
  `create index transactionByImageHash on "transaction" (imageHash) where imageHash is not null`,
  `create index transactionBySplitId on "transaction" (splitId) where splitId is not null`,
  `create index transactionByMerchantKey on "transaction" (merchantKey, updatedAt)
    where merchantKey is not null`,
  `create table budget (
    id text primary key,
    updatedAt integer not null,
    categoryId text not null,
    month text not null,
    limitMinor integer,
    currency text not null
  ) strict`,
  `create table budgetAlert (
    categoryId text not null,
    month text not null,
    threshold integer not null,
    primary key (month, categoryId)
  ) strict`,
  // A commit does not carry the month that a deleted or edited transaction had, but a trigger sees it.
  `create table staleBudgetMonth (month text primary key) strict`,
  `create trigger markMonthOnInsert after insert on "transaction" begin ${markMonthStale('new')} end`,
  `create trigger markMonthOnDelete after delete on "transaction" begin ${markMonthStale('old')} end`,
  `create trigger markMonthsOnUpdate after update on "transaction"
    begin ${markMonthStale('old')} ${markMonthStale('new')} end`,
  `create trigger markMonthsOnBudgetInsert after insert on budget begin ${MARK_BUDGET_MONTHS} end`,
  `create trigger markMonthsOnBudgetUpdate after update on budget begin ${MARK_BUDGET_MONTHS} end`,
  `create table rateCache (id integer primary key, rateTableJson text not null) strict`,
];
