import type { Account } from '@homnay/contracts';

import type { CreditReason, Queryable } from '../database';
import { ApiError } from '../errors';
import { getBalance } from './balance';

interface CreditChange {
  userId: string;
  creditCount: number;
  reason: CreditReason;
  createdAt: Date;
}

export function assertSufficientCredits({ credits }: Account, creditCost: number): void {
  if (credits < creditCost) {
    throw new ApiError('insufficient_credits', `The cost is ${creditCost}, the balance ${credits}`);
  }
}

/** Adds credits that do not expire. */
export async function addCredits(
  transaction: Queryable,
  { creditCount, ...entry }: CreditChange
): Promise<void> {
  await transaction.ledgerEntry.create({ data: { ...entry, pool: 'topup', delta: creditCount } });
}

/** Spends the monthly grant before top-ups. `transaction` must hold the user's lock. */
export async function deductCredits(
  transaction: Queryable,
  { creditCount, ...entry }: CreditChange
): Promise<Account> {
  const { account, monthlyCredits } = await getBalance(transaction, entry.userId, entry.createdAt);
  assertSufficientCredits(account, creditCount);

  const monthlyCount = Math.min(creditCount, monthlyCredits);
  const entries = [
    { ...entry, pool: 'monthly', delta: -monthlyCount },
    { ...entry, pool: 'topup', delta: monthlyCount - creditCount },
  ] as const;
  await transaction.ledgerEntry.createMany({ data: entries.filter(({ delta }) => delta !== 0) });
  return { ...account, credits: account.credits - creditCount };
}
