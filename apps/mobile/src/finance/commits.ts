import type { Payload } from '@homnay/contracts';

import type { Commit } from '../database';

/** Returns the transactions that `commit` created or edited on this phone. */
export function listSavedTransactions({ localChanges }: Commit): Payload<'transaction'>[] {
  return localChanges
    .filter(change => change.entity === 'transaction' && change.deletedAt === null)
    .map(change => change.payload as Payload<'transaction'>);
}
