import { subDays } from 'date-fns/subDays';

import { withUserLock } from '../database';
import type { Services } from '../services';
import type { MediaKey } from './mediaStore';

const RETENTION_DAYS = 30;

/** Sets `unreferencedSince` on media without a reference, and clears it on media with one. */
async function markUnreferencedMedia({ database, clock }: Services): Promise<void> {
  await database.$executeRaw`
    UPDATE media
    SET unreferenced_since = CASE WHEN unreferenced_since IS NULL THEN ${clock.now()}::timestamptz END
    WHERE (unreferenced_since IS NOT NULL) = EXISTS (
      SELECT FROM records WHERE user_id = media.user_id AND media_id = media.id
    )`;
}

/** Rechecks under the user's lock, because a push or an upload may have followed the marking. */
function deleteExpiredMedia(
  { database, mediaStore }: Services,
  key: MediaKey,
  cutoff: Date
): Promise<void> {
  const { userId, id: mediaId } = key;
  return withUserLock(database, userId, async transaction => {
    if (await transaction.syncRecord.findFirst({ where: { userId, mediaId } })) return;
    const { count } = await transaction.media.deleteMany({
      where: { ...key, unreferencedSince: { lte: cutoff } },
    });
    if (count > 0) await mediaStore.deleteFile(key);
  });
}

export async function deleteUnreferencedMedia(services: Services): Promise<void> {
  const { database, clock, logger } = services;
  await markUnreferencedMedia(services);

  const cutoff = subDays(clock.now(), RETENTION_DAYS);
  const expiredKeys = await database.media.findMany({
    select: { userId: true, id: true },
    where: { unreferencedSince: { lte: cutoff } },
  });
  for (const key of expiredKeys) {
    // A file that fails on every run must not block the files after it.
    await deleteExpiredMedia(services, key, cutoff).catch((error: unknown) => {
      logger.warn({ error }, 'media deletion failed');
    });
  }
}
