export * from './category';
export * from './counterparty';
export { listDates, scoreDates, selectDate, type DateQuery } from './date';
export * from './event';
export * from './merchant';
export * from './paymentMethod';
export * from './transactionType';
