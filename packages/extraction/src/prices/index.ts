export * from './findPrices';
export { ADJUSTMENT_ROLES, PAYMENT_ROLES, TOTAL_ROLES, type Role } from './roles';
