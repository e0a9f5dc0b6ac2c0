import type { Purchase } from '@homnay/contracts';

interface VerifiedPurchase {
  /** The store's id of this payment. Each renewal of a plan has its own. */
  transactionId: string;
  /** The end of the paid period of a plan. Null for a pack. */
  expiresAt: Date | null;
}

export interface PurchaseVerifier {
  /** Resolves with null unless the store confirms that `purchaseToken` paid for `productId`. */
  verifyPurchase: (purchase: Purchase) => Promise<VerifiedPurchase | null>;
}

/** The verifier of a deployment that is connected to no store. */
export function createRefusingPurchaseVerifier(): PurchaseVerifier {
  return { verifyPurchase: () => Promise.resolve(null) };
}
