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
    rateToBase text not null,
    isRateEstimated integer not null,
    date text not null,
    createdAt integer not null,
    source text not null,
    note text not null,
    merchant text,
    scannedMerchant text,
    receiptUrl text,
    imageHash text,
    splitId text,
    searchText text not null,
    receiptText text,
    lineItems text not null
  ) strict`,
  `create index transactionByDate on "transaction" (date, createdAt)`,
  `create index transactionByReceiptUrl on "transaction" (receiptUrl) where receiptUrl is not null`,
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
    primary key (categoryId, month)
  ) strict`,
];
