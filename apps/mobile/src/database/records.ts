import { PAYLOAD_SCHEMAS, type Entity, type EntityRecord } from '@homnay/contracts';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { DatabaseReader, Tables } from './tables';

/** Starts a query for whole records, without the columns that exist only on the phone. */
export function selectRecords<E extends Entity>(
  db: DatabaseReader,
  entity: E
): SelectQueryBuilder<Tables, E, EntityRecord<E>> {
  const columns = ['id', ...Object.keys(PAYLOAD_SCHEMAS[entity].shape)];
  // Kysely cannot infer a row type from a generic table name.
  const query: unknown = db
    .selectFrom<Entity>(entity)
    .select(columns.map(column => sql.ref(`${entity}.${column}`).as(column)));
  return query as SelectQueryBuilder<Tables, E, EntityRecord<E>>;
}

/** Keeps the order of `ids`, and leaves out those without a record. */
export async function listRecordsById<E extends Entity>(
  db: DatabaseReader,
  entity: E,
  ids: readonly string[]
): Promise<EntityRecord<E>[]> {
  const records = (await selectRecords(db, entity)
    .where(sql<boolean>`id in (${sql.join(ids)})`)
    .execute()) as EntityRecord<E>[];
  return records.sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
}

export async function findRecord<E extends Entity>(
  db: DatabaseReader,
  entity: E,
  id: string
): Promise<EntityRecord<E> | null> {
  const [record] = await listRecordsById(db, entity, [id]);
  return record ?? null;
}
