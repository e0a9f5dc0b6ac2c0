import { ENTITIES, type Entity } from '@homnay/contracts';
import { toCalendarDate } from '@homnay/core';

import { selectRecords } from '../database';
import type { TextFile } from '../native';
import { readAccount } from '../profile';
import type { Session } from '../state';

const FORMAT_VERSION = 1;

export function buildJsonExport({
  clock,
  store,
}: Pick<Session, 'clock' | 'store'>): Promise<TextFile> {
  // One transaction keeps a pull from changing the records between two tables.
  return store.runTransaction(async ({ db }) => {
    const exportedAt = clock.now();
    const account = await readAccount(db);
    const records: Partial<Record<Entity, object[]>> = {};
    for (const entity of ENTITIES) records[entity] = await selectRecords(db, entity).execute();
    return {
      name: `homnay-${toCalendarDate(exportedAt)}.json`,
      mimeType: 'application/json',
      content: JSON.stringify({ formatVersion: FORMAT_VERSION, exportedAt, account, records }),
    };
  });
}
