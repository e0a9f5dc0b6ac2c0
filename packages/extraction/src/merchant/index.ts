export * from './extractCounterparty';
export * from './extractMerchant';
