import { changeSchema, type Change, type Entity, type EntityRecord } from '@homnay/contracts';

import { applyChanges, omitDeleted } from './applyChanges';
import { batchByEntity } from './batches';
import type { Database, Tables } from './tables';

export interface RecordWrite {
  entity: Entity;
  id: string;
  /** Null deletes the record. */
  payload: object | null;
}

export function buildUpsert<E extends Entity>(entity: E, record: EntityRecord<E>): RecordWrite {
  return { entity, id: record.id, payload: record };
}

/** A deleted id can never be written again. */
export function buildDelete(entity: Entity, id: string): RecordWrite {
  return { entity, id, payload: null };
}

function getOperation(change: Change, isStored: boolean): Tables['pendingSync']['op'] {
  if (change.deletedAt !== null) return 'delete';
  return isStored ? 'update' : 'create';
}

async function commitBatch(
  db: Database,
  entity: Entity,
  writes: RecordWrite[],
  now: number
): Promise<Change[]> {
  const ids = writes.map(write => write.id);
  const storedRows = await db
    .selectFrom(entity)
    .select(['id', 'updatedAt'])
    .where('id', 'in', ids)
    .execute();
  const storedVersions = new Map(storedRows.map(row => [row.id, row.updatedAt]));

  const changes = writes.map(write => {
    // An edit must outrank the version that it replaces, even if a faster clock stamped that one.
    const updatedAt = Math.max(now, (storedVersions.get(write.id) ?? 0) + 1);
    return changeSchema.parse({ ...write, updatedAt, deletedAt: write.payload ? null : updatedAt });
  });
  const queueRows = changes.map(change => ({
    entity,
    recordId: change.id,
    op: getOperation(change, storedVersions.has(change.id)),
    payloadJson: JSON.stringify(change),
  }));

  await applyChanges(db, changes);
  await db.insertInto('pendingSync').orReplace().values(queueRows).execute();
  return changes;
}

/** Validates, stores and queues `writes`. `db` must be a transaction. */
export async function commitWrites(
  db: Database,
  writes: readonly RecordWrite[],
  now: number
): Promise<Change[]> {
  // The queue keeps the last write of each record, so deletions go last.
  const orderedWrites = [
    ...writes.filter(write => write.payload),
    ...writes.filter(write => !write.payload),
  ];
  const changes: Change[] = [];
  for (const [entity, batch] of batchByEntity(await omitDeleted(db, orderedWrites))) {
    changes.push(...(await commitBatch(db, entity, batch, now)));
  }
  return changes;
}
