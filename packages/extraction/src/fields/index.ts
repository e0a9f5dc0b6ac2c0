export * from './category';
export * from './counterparty';
export * from './date';
export * from './event';
export * from './merchant';
export * from './paymentMethod';
export * from './transactionType';
