import type { Account, Consent } from '@homnay/contracts';

import { getAccount } from '../credits';
import { withUserLock } from '../database';
import { ApiError } from '../errors';
import type { Services } from '../services';

export function assertConsent({ consents }: Account, consent: Consent): void {
  if (!consents[consent]) {
    throw new ApiError('consent_required', `The consent "${consent}" is not granted`);
  }
}

/** A consent that `consents` omits keeps its value. */
export function updateConsents(
  { database, clock }: Services,
  userId: string,
  consents: Partial<Account['consents']>
): Promise<Account> {
  return withUserLock(database, userId, async transaction => {
    await transaction.user.update({
      where: { id: userId },
      data: { hasAiConsent: consents.ai, hasDiagnosticsConsent: consents.diagnostics },
    });
    return getAccount(transaction, userId, clock.now());
  });
}
