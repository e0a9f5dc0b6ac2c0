import type { Change, PullResponse } from '@homnay/contracts';

import type { Database } from '../database';

const PAGE_ROW_COUNT = 1000;
/** A page ends with the record that takes its payloads to this size. */
const PAGE_PAYLOAD_BYTES = 1024 * 1024;

interface PageRow {
  changesJson: string;
  cursor: bigint | null;
  latestRevision: bigint | null;
}

/** One statement, so that the page and `latestRevision` come from the same snapshot. */
export async function pullChanges(
  database: Database,
  userId: string,
  since: number
): Promise<Omit<PullResponse, 'account'>> {
  const [page] = await database.$queryRaw<[PageRow]>`
    SELECT
      coalesce(json_agg(json_build_object(
        'entity', entity, 'id', id, 'updatedAt', updated_at, 'deletedAt', deleted_at,
        'payload', payload
      ) ORDER BY revision), '[]')::text AS "changesJson",
      max(revision) AS cursor,
      (SELECT max(revision) FROM records WHERE user_id = ${userId}::uuid) AS "latestRevision"
    FROM (
      SELECT *, sum(payload_bytes) OVER (ORDER BY revision) - payload_bytes AS preceding_bytes
      FROM records
      WHERE user_id = ${userId}::uuid AND revision > ${since}
      ORDER BY revision
      LIMIT ${PAGE_ROW_COUNT}
    ) AS candidates
    WHERE preceding_bytes < ${PAGE_PAYLOAD_BYTES}`;

  return {
    changes: JSON.parse(page.changesJson) as Change[],
    cursor: Number(page.cursor ?? since),
    latestRevision: Number(page.latestRevision ?? 0),
  };
}
