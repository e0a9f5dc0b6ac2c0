import {
  buildDelete,
  buildUpsert,
  selectRecords,
  type DatabaseReader,
  type Store,
} from '../database';

/** A record to which transactions refer. */
export interface ParentRecord {
  entity: 'wallet' | 'category';
  id: string;
}

export async function countTransactions(
  db: DatabaseReader,
  { entity, id }: ParentRecord
): Promise<number> {
  const { count } = await db
    .selectFrom('transaction')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(`${entity}Id`, '=', id)
    .executeTakeFirstOrThrow();
  return count;
}

/** Moves the record's transactions to `targetId` and deletes it, in one commit. */
export function deleteParentRecord(
  store: Store,
  { entity, id }: ParentRecord,
  targetId: string | null
): Promise<void> {
  const column = `${entity}Id` as const;
  return store.runTransaction(async ({ db, writeRecords }) => {
    const transactions = await selectRecords(db, 'transaction').where(column, '=', id).execute();
    if (targetId === null && transactions.length > 0) {
      throw new Error(
        `targetId is required: ${entity} ${id} has ${transactions.length} transactions`
      );
    }
    const moves = transactions.map(transaction =>
      buildUpsert('transaction', { ...transaction, [column]: targetId })
    );
    await writeRecords([...moves, buildDelete(entity, id)]);
  });
}
