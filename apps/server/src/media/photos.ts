import { withUserLock, type Queryable } from '../database';
import type { Services } from '../services';
import type { MediaKey, MediaStore } from './mediaStore';

/** Converts an image to an upright JPEG without metadata. */
export type NormalizePhoto = (image: Uint8Array) => Promise<Uint8Array>;

/** A row commits after its file is written, so a file without a row may be partial. */
export async function findPhoto(
  database: Queryable,
  mediaStore: MediaStore,
  key: MediaKey
): Promise<Uint8Array<ArrayBuffer> | null> {
  const media = await database.media.findUnique({ where: { userId_id: key } });
  return media && mediaStore.readFile(key);
}

/** A repeated upload keeps the stored file, and restarts its retention period. */
export async function storePhoto(
  { database, mediaStore, normalizePhoto }: Services,
  key: MediaKey,
  image: Uint8Array
): Promise<void> {
  const jpeg = await normalizePhoto(image);
  await withUserLock(database, key.userId, async transaction => {
    if (!(await findPhoto(transaction, mediaStore, key))) await mediaStore.writeFile(key, jpeg);
    await transaction.media.upsert({
      where: { userId_id: key },
      create: key,
      update: { unreferencedSince: null },
    });
  });
}
