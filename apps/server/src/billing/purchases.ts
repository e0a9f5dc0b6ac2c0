import { PRODUCT_ENTITLEMENTS, type Account, type Purchase } from '@homnay/contracts';

import { addCredits, getAccount } from '../credits';
import { withUserLock, type Queryable } from '../database';
import { ApiError } from '../errors';
import { computeSha256 } from '../hash';
import type { Services } from '../services';

interface PurchaseClaim {
  transactionHash: string;
  userId: string;
  productId: string;
}

/** Returns false when this user has already redeemed the purchase. */
async function claimPurchase(transaction: Queryable, claim: PurchaseClaim): Promise<boolean> {
  const { count } = await transaction.purchase.createMany({ data: claim, skipDuplicates: true });
  if (count > 0) return true;
  if (await transaction.purchase.findUnique({ where: claim })) return false;
  throw new ApiError('purchase_refused', 'Another account has redeemed purchaseToken');
}

export async function redeemPurchase(
  { database, purchaseVerifier, clock }: Services,
  userId: string,
  purchase: Purchase
): Promise<Account> {
  const verifiedPurchase = await purchaseVerifier.verifyPurchase(purchase);
  if (!verifiedPurchase) throw new ApiError('purchase_refused', 'No store confirms purchaseToken');

  const { productId } = purchase;
  const { transactionId, expiresAt } = verifiedPurchase;
  const entitlement = PRODUCT_ENTITLEMENTS[productId];
  const now = clock.now();

  async function applyEntitlement(transaction: Queryable): Promise<void> {
    if (entitlement.kind === 'pack') {
      const creditCount = entitlement.credits;
      return addCredits(transaction, { userId, creditCount, reason: 'topup', createdAt: now });
    }
    if (!expiresAt) throw new TypeError(`verifyPurchase returned no expiresAt for ${productId}`);
    await transaction.subscription.create({ data: { userId, plan: entitlement.plan, expiresAt } });
  }

  return withUserLock(database, userId, async transaction => {
    const claim = { transactionHash: computeSha256(transactionId), userId, productId };
    if (await claimPurchase(transaction, claim)) await applyEntitlement(transaction);
    return getAccount(transaction, userId, now);
  });
}
