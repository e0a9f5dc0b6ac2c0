export * from './draft';
export * from './drink';
export * from './memory';
export * from './query';
export * from './schedule';
export * from './smallTalk';
export * from './transaction';
export { outlinePurchase, type Purchase } from './transactionSlots';
