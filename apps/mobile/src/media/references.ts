import type { NotNull, SelectQueryBuilder } from 'kysely';

import type { DatabaseReader, Tables } from '../database';

interface MediaReference {
  mediaUrl: string;
}

/** Selects the URL of every photo that a synced record shows. */
export function selectReferencedMediaUrls(
  db: DatabaseReader
): SelectQueryBuilder<Tables & { reference: MediaReference }, 'reference', MediaReference> {
  const receipts = db
    .selectFrom('transaction')
    .select('receiptUrl as mediaUrl')
    .where('receiptUrl', 'is not', null);
  const memories = db
    .selectFrom('memory')
    .select('photoUrl as mediaUrl')
    .where('photoUrl', 'is not', null);
  return db
    .selectFrom(receipts.unionAll(memories).$narrowType<{ mediaUrl: NotNull }>().as('reference'))
    .select('reference.mediaUrl');
}
