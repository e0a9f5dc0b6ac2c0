import type { PullResponse } from '@homnay/contracts';
import { z } from 'zod';

import { defineLocalValue } from '../database';
import { readAccount, saveAccount } from '../profile';
import type { Session } from '../state';

type PullSession = Pick<Session, 'api' | 'store'>;

const syncCursor = defineLocalValue('syncCursor', z.int());

function isLastPage({ cursor, latestRevision }: PullResponse): boolean {
  return cursor >= latestRevision;
}

async function pullPage({ api, store }: PullSession): Promise<PullResponse> {
  const accountBeforeRequest = JSON.stringify(await readAccount(store.db));
  const page = await api.pullChanges((await syncCursor.readValue(store.db)) ?? 0);

  await store.runTransaction(async ({ db, applyPulledChanges }) => {
    await applyPulledChanges(page.changes);
    await syncCursor.writeValue(db, page.cursor);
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
  let page: PullResponse;
  do {
    page = await pullPage(session);
    onProgress?.(isLastPage(page) ? 1 : page.cursor / page.latestRevision);
  } while (!isLastPage(page));
}
