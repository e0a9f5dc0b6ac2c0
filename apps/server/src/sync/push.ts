import { changeSchema, getMediaId, type Change, type PushResponse } from '@homnay/contracts';

import { createAccountDeletedError, type Database } from '../database';
import { describeIssues } from '../http';

/** A payload references media through one field whose name ends in `Url`. */
function findMediaId({ payload }: Change): string | null {
  const [, mediaUrl] = Object.entries(payload ?? {}).find(([key]) => key.endsWith('Url')) ?? [];
  return typeof mediaUrl === 'string' ? getMediaId(mediaUrl) : null;
}

/**
 * Keeps the winning version of each record: a tombstone beats a live record, then the greater
 * `updatedAt` wins. Allocating revisions takes the user's row lock, so they commit in
 * ascending order and a pull cursor skips none.
 */
export async function storeChanges(
  database: Database,
  userId: string,
  changes: Change[]
): Promise<void> {
  const rows = changes.map((change, index) => ({ ...change, index, mediaId: findMediaId(change) }));
  const userCount = await database.$executeRaw`
    WITH allocation AS (
      UPDATE users SET revision = revision + ${rows.length} WHERE id = ${userId}::uuid
      RETURNING id AS user_id, revision - ${rows.length} + 1 AS first_revision
    ), upsert AS (
      INSERT INTO records
        (user_id, entity, id, payload, payload_bytes, media_id, updated_at, deleted_at, revision)
      SELECT DISTINCT ON (entity, id)
        user_id, entity, id, payload, coalesce(octet_length(payload::text), 0),
        "mediaId", "updatedAt", "deletedAt", first_revision + index
      FROM allocation, json_to_recordset(${JSON.stringify(rows)}::json) AS change (
        index int, entity text, id text, payload json,
        "mediaId" text, "updatedAt" bigint, "deletedAt" bigint
      )
      ORDER BY entity, id, "deletedAt" IS NULL, "updatedAt" DESC, index
      ON CONFLICT (user_id, entity, id) DO UPDATE SET
        payload = excluded.payload,
        payload_bytes = excluded.payload_bytes,
        media_id = excluded.media_id,
        updated_at = excluded.updated_at,
        deleted_at = excluded.deleted_at,
        revision = excluded.revision
      WHERE (excluded.deleted_at IS NOT NULL, excluded.updated_at)
        > (records.deleted_at IS NOT NULL, records.updated_at)
    )
    SELECT FROM allocation`;
  if (userCount === 0) throw createAccountDeletedError();
}

/** An invalid item is rejected on its own, so that it cannot block the phone's queue. */
export function parsePushItems(items: unknown[]): PushResponse & { changes: Change[] } {
  const changes: Change[] = [];
  const rejected: PushResponse['rejected'] = [];
  for (const [index, item] of items.entries()) {
    const result = changeSchema.safeParse(item);
    if (result.success) changes.push(result.data);
    else rejected.push({ index, reason: describeIssues(result.error) });
  }
  return { changes, rejected };
}
