import type { Account, Plan } from '@homnay/contracts';
import { addDays } from 'date-fns/addDays';

import { addCredits, getAccount } from '../credits';
import { withUserLock, type Database } from '../database';

export interface Grant {
  /** Replaces the user's plans, for `days` days. */
  plan?: Plan;
  days: number;
  credits?: number;
}

/** Applies what the operator gives without a purchase. */
export function applyGrant(
  database: Database,
  userId: string,
  { plan, days, credits }: Grant,
  now: Date
): Promise<Account> {
  return withUserLock(database, userId, async transaction => {
    if (plan) await transaction.subscription.deleteMany({ where: { userId } });
    if (plan && plan !== 'free') {
      const expiresAt = addDays(now, days);
      await transaction.subscription.create({ data: { userId, plan, expiresAt } });
    }
    if (credits) {
      await addCredits(transaction, {
        userId,
        creditCount: credits,
        reason: 'grant',
        createdAt: now,
      });
    }
    return getAccount(transaction, userId, now);
  });
}
