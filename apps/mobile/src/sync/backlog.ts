import type { Change } from '@homnay/contracts';

import type { DatabaseReader, Store } from '../database';
import { listPendingUploads } from '../media';

/** What exists only on this phone. */
export interface SyncBacklog {
  /** Changes and photos, rejected ones included. */
  unsyncedCount: number;
  rejectedChanges: Change[];
  rejectedMediaUrls: string[];
}

export async function readSyncBacklog(db: DatabaseReader): Promise<SyncBacklog> {
  const queue = db.selectFrom('pendingSync');
  const { changeCount } = await queue
    .select(eb => eb.fn.countAll<number>().as('changeCount'))
    .executeTakeFirstOrThrow();
  const rejectedItems = await queue
    .select('payloadJson')
    .where('rejection', 'is not', null)
    .execute();
  const uploads = await listPendingUploads(db);
  const rejectedUploads = uploads.filter(upload => upload.rejection !== null);
  return {
    unsyncedCount: changeCount + uploads.length,
    rejectedChanges: rejectedItems.map(item => item.payloadJson),
    rejectedMediaUrls: rejectedUploads.map(upload => upload.mediaUrl),
  };
}

/** Includes the rejected changes and photos in the next sync. */
export function requeueRejectedItems(store: Store): Promise<void> {
  return store.runTransaction(async ({ db }) => {
    await db.updateTable('pendingSync').set({ rejection: null }).execute();
    await db.updateTable('pendingUpload').set({ rejection: null }).execute();
  });
}
