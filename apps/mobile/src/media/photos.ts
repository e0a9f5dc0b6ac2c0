import { buildMediaUrl, getMediaId, LIMITS } from '@homnay/contracts';

import type { PickedPhoto } from '../native';
import type { Session } from '../state';
import { selectReferencedMediaUrls } from './references';

export interface ImportedPhoto {
  mediaUrl: string;
  sha256: string;
  /** True when the server would refuse the file for its size. */
  isOversized: boolean;
}

/**
 * Copies a picked photo into durable storage. It stays on the phone until a saved record refers to
 * its `mediaUrl`, and is uploaded then.
 */
export async function importPhoto(
  { generateId, photoStore, store }: Pick<Session, 'generateId' | 'photoStore' | 'store'>,
  photo: PickedPhoto
): Promise<ImportedPhoto> {
  const mediaId = generateId();
  const { sizeBytes, sha256 } = await photoStore.importPhoto(mediaId, photo);
  const mediaUrl = buildMediaUrl(mediaId);
  await store.runTransaction(({ db }) =>
    db.insertInto('pendingUpload').values({ mediaUrl }).execute()
  );
  return { mediaUrl, sha256, isOversized: sizeBytes > LIMITS.imageBytes };
}

/** Resolves with a URI for `<Image>`, after downloading the photo if this phone lacks it. */
export async function resolvePhotoUri(
  { api, photoStore }: Pick<Session, 'api' | 'photoStore'>,
  mediaUrl: string
): Promise<string | null> {
  const mediaId = getMediaId(mediaUrl);
  const storedUri = await photoStore.getPhotoUri(mediaId);
  if (storedUri !== null) return storedUri;
  const { url, headers } = api.buildMediaRequest(mediaUrl);
  await photoStore.downloadPhoto(mediaId, url, headers);
  return photoStore.getPhotoUri(mediaId);
}

/**
 * Call only before a session's first screen: an open form can hold a photo to which nothing refers
 * yet. The files are listed first, so a photo that is imported during the call is kept.
 */
export async function deleteUnusedPhotos({
  photoStore,
  store,
}: Pick<Session, 'photoStore' | 'store'>): Promise<void> {
  const storedUrls = (await photoStore.listMediaIds()).map(buildMediaUrl);
  const usedRows = await store.runTransaction(async ({ db }) => {
    const scannedUrls = db.selectFrom('scan').select('mediaUrl');
    // The server drops the photo of an undone scan, so a later Confirm must upload it again.
    await db
      .insertInto('pendingUpload')
      .orIgnore()
      .columns(['mediaUrl'])
      .expression(scannedUrls.except(selectReferencedMediaUrls(db)))
      .execute();
    return scannedUrls.union(selectReferencedMediaUrls(db)).execute();
  });
  const usedUrls = new Set(usedRows.map(row => row.mediaUrl));

  for (const mediaUrl of storedUrls.filter(url => !usedUrls.has(url))) {
    await store.runTransaction(({ db }) =>
      db.deleteFrom('pendingUpload').where('mediaUrl', '=', mediaUrl).execute()
    );
    await photoStore.deletePhoto(getMediaId(mediaUrl));
  }
}
