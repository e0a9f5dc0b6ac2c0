import type { Billing } from '../billing';

/** No store is connected yet, so there is nothing to buy or restore. */
export const billing: Billing = {
  getProducts: () => Promise.resolve([]),
  purchase: () => Promise.resolve({ status: 'failed' }),
  restore: () => Promise.resolve([]),
};
