import { MONTHLY_CREDIT_GRANTS, type Account, type Plan } from '@homnay/contracts';

import { createAccountDeletedError, type Queryable } from '../database';

interface AccountRow {
  email: string;
  hasAiConsent: boolean;
  hasDiagnosticsConsent: boolean;
  plan: Plan;
  planExpiresAt: Date | null;
  spentMonthlyCredits: number;
  topUpCredits: number;
}

interface Balance {
  account: Account;
  /** The part of `account.credits` that comes from this month's grant. */
  monthlyCredits: number;
}

/** Derives plan and balance on read, so that no job has to grant or expire anything. */
export async function getBalance(database: Queryable, userId: string, now: Date): Promise<Balance> {
  const monthStart = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth()));
  const [row] = await database.$queryRaw<AccountRow[]>`
    SELECT
      email,
      has_ai_consent AS "hasAiConsent",
      has_diagnostics_consent AS "hasDiagnosticsConsent",
      coalesce(subscription.plan::text, 'free') AS plan,
      subscription.expires_at AS "planExpiresAt",
      (SELECT coalesce(-sum(delta), 0)::int FROM credit_ledger
        WHERE user_id = ${userId}::uuid AND pool = 'monthly' AND created_at >= ${monthStart}
      ) AS "spentMonthlyCredits",
      (SELECT coalesce(sum(delta), 0)::int FROM credit_ledger
        WHERE user_id = ${userId}::uuid AND pool = 'topup'
      ) AS "topUpCredits"
    FROM users
    LEFT JOIN LATERAL (
      SELECT plan, expires_at FROM subscriptions
      WHERE user_id = users.id AND expires_at > ${now}
      ORDER BY plan DESC, expires_at DESC
      LIMIT 1
    ) AS subscription ON true
    WHERE id = ${userId}::uuid`;
  if (!row) throw createAccountDeletedError();

  const monthlyCredits = Math.max(0, MONTHLY_CREDIT_GRANTS[row.plan] - row.spentMonthlyCredits);
  const account: Account = {
    id: userId,
    email: row.email,
    plan: row.plan,
    planExpiresAt: row.planExpiresAt?.getTime() ?? null,
    credits: monthlyCredits + row.topUpCredits,
    consents: { ai: row.hasAiConsent, diagnostics: row.hasDiagnosticsConsent },
  };
  return { account, monthlyCredits };
}

export async function getAccount(database: Queryable, userId: string, now: Date): Promise<Account> {
  return (await getBalance(database, userId, now)).account;
}
