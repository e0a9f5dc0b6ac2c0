export * from './category';
export * from './date';
export * from './event';
export * from './paymentMethod';
export * from './transactionType';
