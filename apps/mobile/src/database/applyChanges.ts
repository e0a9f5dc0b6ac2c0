import type { Change, Entity } from '@homnay/contracts';
import { sql, type Insertable } from 'kysely';

import { batchByEntity } from './batches';
import { deriveColumns } from './derivedColumns';
import { encodeValue } from './rowCodec';
import type { Database, Tables } from './tables';

type RecordRow = Insertable<Tables[Entity]>;

function buildRow(change: Change): RecordRow {
  const { id, updatedAt, payload } = change;
  const row: Record<string, unknown> = { id, updatedAt, ...payload, ...deriveColumns(change) };
  for (const column of Object.keys(row)) row[column] = encodeValue(row[column]);
  return row as RecordRow;
}

async function deleteRecords(db: Database, entity: Entity, changes: Change[]): Promise<void> {
  const ids = changes.map(change => change.id);
  await db
    .insertInto('tombstone')
    .orIgnore()
    .values(ids.map(id => ({ entity, id })))
    .execute();
  await db.deleteFrom(entity).where('id', 'in', ids).execute();
}

/** Drops the items whose record has a tombstone. */
export async function omitDeleted<Item extends { entity: Entity; id: string }>(
  db: Database,
  items: readonly Item[]
): Promise<Item[]> {
  const liveItems: Item[] = [];
  for (const [entity, batch] of batchByEntity(items)) {
    const ids = batch.map(item => item.id);
    const tombstones = await db
      .selectFrom('tombstone')
      .select('id')
      .where('entity', '=', entity)
      .where('id', 'in', ids)
      .execute();
    const deletedIds = new Set(tombstones.map(tombstone => tombstone.id));
    liveItems.push(...batch.filter(item => !deletedIds.has(item.id)));
  }
  return liveItems;
}

async function upsertRecords(db: Database, entity: Entity, changes: Change[]): Promise<void> {
  const rows = changes.map(buildRow);
  const assignments = Object.fromEntries(
    Object.keys(rows[0] ?? {}).map(column => [column, sql.ref(`excluded.${column}`)])
  );
  await db
    .insertInto(entity)
    .values(rows)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(assignments)
        .where(sql<boolean>`excluded.updatedAt >= ${sql.table(entity)}.updatedAt`)
    )
    .execute();
}

/**
 * Merges local or pulled changes. A tombstone beats a live record whatever the timestamps. A live
 * record replaces the stored one unless that one's `updatedAt` is greater.
 */
export async function applyChanges(db: Database, changes: readonly Change[]): Promise<void> {
  const deletions = changes.filter(change => change.deletedAt !== null);
  for (const [entity, batch] of batchByEntity(deletions)) await deleteRecords(db, entity, batch);
  const upserts = await omitDeleted(db, changes);
  for (const [entity, batch] of batchByEntity(upserts)) await upsertRecords(db, entity, batch);
}
