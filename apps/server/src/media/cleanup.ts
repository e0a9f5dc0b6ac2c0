import { subDays } from 'date-fns/subDays';

import { withUserLock } from '../database';
import type { Services } from '../services';

const RETENTION_DAYS = 30;

/** Starts the retention period of media that lost its last reference, and cancels the converse. */
async function markUnreferencedMedia({ database, clock }: Services): Promise<void> {
  await database.$executeRaw`
    UPDATE media
    SET unreferenced_since = CASE WHEN unreferenced_since IS NULL THEN ${clock.now()}::timestamptz END
    WHERE (unreferenced_since IS NOT NULL) = EXISTS (
      SELECT FROM records WHERE user_id = media.user_id AND media_id = media.id
    )`;
}

export async function deleteUnreferencedMedia(services: Services): Promise<void> {
  const { database, mediaStore, clock } = services;
  await markUnreferencedMedia(services);

  const unreferencedSince = { lte: subDays(clock.now(), RETENTION_DAYS) };
  for (const { userId, id } of await database.media.findMany({ where: { unreferencedSince } })) {
    await withUserLock(database, userId, async transaction => {
      // A push may have added a reference since the marking.
      if (await transaction.syncRecord.findFirst({ where: { userId, mediaId: id } })) return;
      await transaction.media.deleteMany({ where: { userId, id } });
      await mediaStore.deleteFile(userId, id);
    });
  }
}
