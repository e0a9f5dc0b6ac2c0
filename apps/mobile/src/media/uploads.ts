import { getMediaId } from '@homnay/contracts';
import { sql } from 'kysely';

import { hasErrorCode, type ApiErrorCode } from '../api';
import type { DatabaseReader, Tables } from '../database';
import { runSteps, type Session } from '../state';
import { selectReferencedMediaUrls } from './references';

type UploadSession = Pick<Session, 'api' | 'photoStore' | 'store'>;

/** Refusals of the file itself, which a retry cannot change. */
const REJECTION_CODES: ApiErrorCode[] = [
  'image_corrupt',
  'image_too_large',
  'image_unsupported',
  'payload_too_large',
];

/** Lists the photos that a record shows and the server lacks, rejected ones included. */
export function listPendingUploads(db: DatabaseReader): Promise<Tables['pendingUpload'][]> {
  const references = selectReferencedMediaUrls(db).where(
    'reference.mediaUrl',
    '=',
    sql.ref<string>('pendingUpload.mediaUrl')
  );
  return db
    .selectFrom('pendingUpload')
    .selectAll()
    .where(eb => eb.exists(references))
    .execute();
}

async function uploadPhoto(
  { api, photoStore, store }: UploadSession,
  mediaUrl: string
): Promise<void> {
  const mediaId = getMediaId(mediaUrl);
  try {
    await api.uploadMedia(mediaId, (form, field) => photoStore.appendPhoto(form, field, mediaId));
    await store.runTransaction(({ db }) =>
      db.deleteFrom('pendingUpload').where('mediaUrl', '=', mediaUrl).execute()
    );
  } catch (error) {
    if (!hasErrorCode(error, ...REJECTION_CODES)) throw error;
    await store.runTransaction(({ db }) =>
      db
        .updateTable('pendingUpload')
        .set({ rejection: error.code })
        .where('mediaUrl', '=', mediaUrl)
        .execute()
    );
  }
}

export async function uploadPendingPhotos(session: UploadSession): Promise<void> {
  const uploads = await listPendingUploads(session.store.db);
  await runSteps(
    uploads
      .filter(upload => upload.rejection === null)
      .map(upload => () => uploadPhoto(session, upload.mediaUrl))
  );
}
