import { withUserLock } from '../database';
import { ApiError } from '../errors';
import type { Services } from '../services';

/** Converts an image to an upright JPEG without metadata. */
export type NormalizePhoto = (image: Uint8Array) => Promise<Uint8Array>;

interface MediaKey {
  userId: string;
  id: string;
}

/** The first upload of an id wins, so a retry changes nothing. */
export async function storePhoto(
  { database, mediaStore, normalizePhoto }: Services,
  key: MediaKey,
  image: Uint8Array
): Promise<void> {
  const jpeg = await normalizePhoto(image);
  // The row commits after the file is written, so a reader never finds a partial file.
  await withUserLock(database, key.userId, async transaction => {
    const { count } = await transaction.media.createMany({ data: key, skipDuplicates: true });
    if (count > 0) await mediaStore.writeFile(key.userId, key.id, jpeg);
  });
}

export async function readPhoto(
  { database, mediaStore }: Services,
  key: MediaKey
): Promise<Uint8Array<ArrayBuffer>> {
  const media = await database.media.findUnique({ where: { userId_id: key } });
  if (!media) throw new ApiError('not_found', `The user has no media with id ${key.id}`);
  return mediaStore.readFile(key.userId, key.id);
}
