import { PRODUCT_ENTITLEMENTS, productIdSchema } from '@homnay/contracts';

import { getAccount } from '../credits';
import { withUserLock } from '../database';
import type { Services } from '../services';

const PLAN_PRODUCT_IDS = productIdSchema.options.filter(
  productId => PRODUCT_ENTITLEMENTS[productId].kind === 'plan'
);

/** Leaves only the hashes of session tokens and of spent packs, linked to no user. */
export async function deleteAccount(
  { database, mediaStore, rateLimiters, clock }: Services,
  userId: string
): Promise<void> {
  const { email } = await getAccount(database, userId, clock.now());
  await rateLimiters.signInMail.reset(email);
  await rateLimiters.crashReport.reset(userId);
  // Under the user's lock this would deadlock with a sign-in, which locks its token first.
  await database.signInToken.deleteMany({ where: { email } });

  await withUserLock(database, userId, async transaction => {
    // A store subscription outlives the account, so a new account may restore it.
    await transaction.purchase.deleteMany({
      where: { userId, productId: { in: PLAN_PRODUCT_IDS } },
    });
    await transaction.user.delete({ where: { id: userId } });
    // Files go before the commit: a failure then leaves an account to retry on, not orphaned files.
    await mediaStore.deleteUserFiles(userId);
  });
}
