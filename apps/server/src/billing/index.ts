export { applyGrant } from './grants';
export { createRefusingPurchaseVerifier, type PurchaseVerifier } from './purchaseVerifier';
export { createBillingRoutes } from './routes';
