import { accountSchema, type Account, type Consent } from '@homnay/contracts';

import { defineLocalValue, type DatabaseReader } from '../database';
import type { Session } from '../state';

type AccountSession = Pick<Session, 'api' | 'store'>;

const serverAccount = defineLocalValue('account', accountSchema);

/** Caches the account from a server response. */
export const saveAccount = serverAccount.writeValue;

function listPendingRevocations(db: DatabaseReader): Promise<{ id: number; consent: Consent }[]> {
  return db.selectFrom('pendingRevocation').selectAll().execute();
}

/** Resolves with null until the first pull has finished. */
export async function readAccount(db: DatabaseReader): Promise<Account | null> {
  const revocations = await listPendingRevocations(db);
  const account = await serverAccount.readValue(db);
  if (!account) return null;
  for (const { consent } of revocations) account.consents[consent] = false;
  return account;
}

async function grantConsent({ api, store }: AccountSession, consent: Consent): Promise<void> {
  const account = await api.setConsent(consent, true);
  await store.runTransaction(async ({ db }) => {
    await db.deleteFrom('pendingRevocation').where('consent', '=', consent).execute();
    await saveAccount(db, account);
  });
}

async function revokeConsent({ store }: AccountSession, consent: Consent): Promise<void> {
  await store.runTransaction(({ db }) =>
    db.insertInto('pendingRevocation').orIgnore().values({ consent }).execute()
  );
}

/** Granting needs a connection. Revoking applies at once, and reaches the server with a sync. */
export function setConsent(
  session: AccountSession,
  consent: Consent,
  isGranted: boolean
): Promise<void> {
  return isGranted ? grantConsent(session, consent) : revokeConsent(session, consent);
}

export async function sendPendingRevocations({ api, store }: AccountSession): Promise<void> {
  for (const { id, consent } of await listPendingRevocations(store.db)) {
    const account = await api.setConsent(consent, false);
    await store.runTransaction(async ({ db }) => {
      // A consent that was granted and revoked again during the request has a new id.
      await db.deleteFrom('pendingRevocation').where('id', '=', id).execute();
      await saveAccount(db, account);
    });
  }
}
