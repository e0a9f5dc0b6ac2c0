import type { PullPage } from '../api';
import { readAccount, saveAccount } from '../profile';
import type { Session } from '../state';
import { readPullCursor, savePullCursor } from './pullCursor';

type PullSession = Pick<Session, 'api' | 'appInfo' | 'store'>;

function isLastPage({ cursor, latestRevision }: PullPage): boolean {
  return cursor >= latestRevision;
}

async function pullPage({ api, appInfo, store }: PullSession): Promise<PullPage> {
  const accountBeforeRequest = JSON.stringify(await readAccount(store.db));
  const { revision, firstSkip } = await readPullCursor(store.db, appInfo.version);
  const page = await api.pullChanges(revision);
  const skip = page.changes.includes(null) ? { revision, appVersion: appInfo.version } : null;

  await store.runTransaction(async ({ db, applyPulledChanges }) => {
    await applyPulledChanges(page.changes.filter(change => change !== null));
    await savePullCursor(db, { revision: page.cursor, firstSkip: firstSkip ?? skip });
    // A chat or consent response that arrived during the request can carry a newer account.
    const isAccountUnchanged = JSON.stringify(await readAccount(db)) === accountBeforeRequest;
    // A stored account marks the first pull as finished, so only the last page stores it.
    if (isLastPage(page) && isAccountUnchanged) await saveAccount(db, page.account);
  });
  return page;
}

/** Applies the server's changes page by page. `onProgress` receives a fraction in [0, 1]. */
export async function pullRemoteChanges(
  session: PullSession,
  onProgress?: (fraction: number) => void
): Promise<void> {
  let page: PullPage;
  do {
    page = await pullPage(session);
    onProgress?.(isLastPage(page) ? 1 : page.cursor / page.latestRevision);
  } while (!isLastPage(page));
}
