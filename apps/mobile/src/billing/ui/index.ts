export { CreditBalance } from './CreditBalance';
export { CreditCounter } from './CreditCounter';
export { StoreOffers } from './StoreOffers';
export { usePurchaseFlow } from './usePurchaseFlow';
