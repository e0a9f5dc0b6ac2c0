import { PRODUCT_ENTITLEMENTS, type ProductId, type Purchase } from '@homnay/contracts';
import type { Clock, PurchaseVerifier } from '@homnay/server';

const PLAN_DURATION_MS = 30 * 24 * 60 * 60_000;

function getTokenPrefix(productId: ProductId): string {
  return `fake:${productId}:`;
}

export function createFakePurchase(productId: ProductId): Purchase {
  return { productId, purchaseToken: getTokenPrefix(productId) + crypto.randomUUID() };
}

export function createFakePurchaseVerifier(clock: Clock): PurchaseVerifier {
  return {
    verifyPurchase({ productId, purchaseToken }) {
      if (!purchaseToken.startsWith(getTokenPrefix(productId))) return Promise.resolve(null);
      const isPlan = PRODUCT_ENTITLEMENTS[productId].kind === 'plan';
      const expiresAt = isPlan ? new Date(clock.now().getTime() + PLAN_DURATION_MS) : null;
      return Promise.resolve({ transactionId: purchaseToken, expiresAt });
    },
  };
}
