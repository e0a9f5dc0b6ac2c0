import type { RateTable } from '@homnay/contracts';
import type { RateContext } from '@homnay/core';

import type { DatabaseReader, Store } from '../database';

async function readRateTable(db: DatabaseReader): Promise<RateTable | null> {
  const row = await db.selectFrom('rateCache').select('rateTableJson').executeTakeFirst();
  return row?.rateTableJson ?? null;
}

export async function readRateContext(db: DatabaseReader): Promise<RateContext> {
  const profile = await db.selectFrom('profile').select('baseCurrency').executeTakeFirstOrThrow();
  return { baseCurrency: profile.baseCurrency, rateTable: await readRateTable(db) };
}

export function saveRateTable(store: Store, rateTable: RateTable): Promise<void> {
  const rateTableJson = JSON.stringify(rateTable);
  return store.runTransaction(async ({ db }) => {
    // A write reruns every query that converts.
    if (JSON.stringify(await readRateTable(db)) === rateTableJson) return;
    await db.insertInto('rateCache').orReplace().values({ id: 1, rateTableJson }).execute();
  });
}
