export * from './findPrices';
export { hasCertainRole, hasRole } from './labels';
export * from './price';
export { ADJUSTMENT_ROLES, PAYMENT_ROLES, TOTAL_ROLES, type Role } from './roles';
