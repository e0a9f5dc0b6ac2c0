import type { ProductId, Purchase } from '@homnay/contracts';

import { hasErrorCode } from '../api';
import { saveAccount } from '../profile';
import type { Session } from '../state';

type BillingSession = Pick<Session, 'api' | 'billing' | 'store'>;

export type PurchaseOutcome =
  'purchased' | 'cancelled' | 'failed' | 'restored' | 'nothingToRestore';

async function verifyPurchase({ api, store }: BillingSession, purchase: Purchase): Promise<void> {
  const account = await api.verifyPurchase(purchase);
  await store.runTransaction(({ db }) => saveAccount(db, account));
}

/** Rejects when the store charged but the server did not confirm. `restorePurchases` recovers. */
export async function purchaseProduct(
  session: BillingSession,
  productId: ProductId
): Promise<PurchaseOutcome> {
  const result = await session.billing.purchase(productId);
  if (result.status === 'purchased') await verifyPurchase(session, result.purchase);
  return result.status;
}

/** The server credits a purchase once, however often it is verified. */
export async function restorePurchases(session: BillingSession): Promise<PurchaseOutcome> {
  let outcome: PurchaseOutcome = 'nothingToRestore';
  for (const purchase of await session.billing.restore()) {
    try {
      await verifyPurchase(session, purchase);
      outcome = 'restored';
    } catch (error) {
      // The store account can also hold purchases of another Homnay account.
      if (!hasErrorCode(error, 'purchase_refused')) throw error;
    }
  }
  return outcome;
}
