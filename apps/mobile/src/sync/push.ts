import { LIMITS, type Change } from '@homnay/contracts';
import { sql } from 'kysely';

import type { DatabaseReader } from '../database';
import type { Session } from '../state';

type PushSession = Pick<Session, 'api' | 'store'>;

interface QueueItem {
  id: number;
  payloadJson: Change;
}

/** Leaves room for the JSON around the items. */
const MAX_BATCH_BYTES = LIMITS.pushBytes / 2;

/** Each failure halves the batch, so that a slow connection or a proxy's limit cannot stall it. */
async function readNextBatch(db: DatabaseReader): Promise<QueueItem[]> {
  const items = await db
    .selectFrom('pendingSync')
    .select(['id', 'payloadJson', 'tries', sql<number>`octet_length(payloadJson)`.as('sizeBytes')])
    .where('rejection', 'is', null)
    .orderBy('id')
    .limit(LIMITS.pushItemCount)
    .execute();
  let remainingBytes = MAX_BATCH_BYTES / 2 ** (items[0]?.tries ?? 0);
  return items.filter((item, index) => {
    remainingBytes -= item.sizeBytes;
    return remainingBytes >= 0 || index === 0;
  });
}

async function pushBatch({ api, store }: PushSession, batch: QueueItem[]): Promise<void> {
  const itemIds = batch.map(item => item.id);
  const { rejected } = await api
    .pushChanges(batch.map(item => item.payloadJson))
    .catch(async (error: unknown) => {
      await store.runTransaction(({ db }) =>
        db
          .updateTable('pendingSync')
          .set(eb => ({ tries: eb('tries', '+', 1) }))
          .where('id', 'in', itemIds)
          .execute()
      );
      throw error;
    });

  // An edit made during the request has a new queue id, so it stays queued.
  await store.runTransaction(async ({ db }) => {
    for (const [index, id] of itemIds.entries()) {
      const rejection = rejected.find(item => item.index === index)?.reason;
      if (rejection === undefined) continue;
      await db.updateTable('pendingSync').set({ rejection }).where('id', '=', id).execute();
    }
    await db
      .deleteFrom('pendingSync')
      .where('id', 'in', itemIds)
      .where('rejection', 'is', null)
      .execute();
  });
}

/** Sends the queue until only rejected items remain. */
export async function pushPendingChanges(session: PushSession): Promise<void> {
  let batch = await readNextBatch(session.store.db);
  while (batch.length > 0) {
    await pushBatch(session, batch);
    batch = await readNextBatch(session.store.db);
  }
}
