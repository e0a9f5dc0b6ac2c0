import { accountSchema, type Account, type Consent } from '@homnay/contracts';

import { defineLocalValue, type DatabaseReader } from '../database';
import type { Session } from '../state';

type AccountSession = Pick<Session, 'api' | 'store'>;

const serverAccount = defineLocalValue('account', accountSchema);

/** Caches the account from a server response. */
export const saveAccount = serverAccount.writeValue;

async function listPendingRevocations(db: DatabaseReader): Promise<Consent[]> {
  const rows = await db.selectFrom('pendingRevocation').select('consent').execute();
  return rows.map(row => row.consent);
}

/** Resolves with null until the first pull has finished. */
export async function readAccount(db: DatabaseReader): Promise<Account | null> {
  const revokedConsents = await listPendingRevocations(db);
  const account = await serverAccount.readValue(db);
  if (!account) return null;
  for (const consent of revokedConsents) account.consents[consent] = false;
  return account;
}

async function sendConsent(
  { api, store }: AccountSession,
  consent: Consent,
  isGranted: boolean
): Promise<void> {
  const account = await api.setConsent(consent, isGranted);
  await store.runTransaction(async ({ db }) => {
    await db.deleteFrom('pendingRevocation').where('consent', '=', consent).execute();
    await saveAccount(db, account);
  });
}

/** Granting needs a connection. Revoking applies at once, and reaches the server with a sync. */
export async function setConsent(
  session: AccountSession,
  consent: Consent,
  isGranted: boolean
): Promise<void> {
  if (isGranted) return sendConsent(session, consent, true);
  await session.store.runTransaction(({ db }) =>
    db.insertInto('pendingRevocation').orIgnore().values({ consent }).execute()
  );
}

export async function sendPendingRevocations(session: AccountSession): Promise<void> {
  for (const consent of await listPendingRevocations(session.store.db)) {
    await sendConsent(session, consent, false);
  }
}
