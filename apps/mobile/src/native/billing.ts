import type { ProductId, Purchase } from '@homnay/contracts';

export interface Product {
  id: ProductId;
  /** Formatted by the store, in its currency. */
  price: string;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'cancelled' | 'failed' };

/** The app store. A purchase takes effect once the server has verified it. */
export interface Billing {
  /** Resolves with an empty array when the store is unavailable. */
  getProducts: () => Promise<Product[]>;
  purchase: (id: ProductId) => Promise<PurchaseResult>;
  restore: () => Promise<Purchase[]>;
}
