export * from './allocation';
export * from './conversion';
export * from './currencies';
export * from './merchantKey';
export * from './paymentWallet';
export * from './rates';
export * from './summary';
export * from './totals';
