import { open, type DB } from '@op-engineering/op-sqlite';

import type { Sqlite } from '../storage';
import { createPrivateDirectory, DATA_DIRECTORY } from './fileSystem';

async function openFile(name: string): Promise<DB> {
  await createPrivateDirectory(DATA_DIRECTORY);
  return open({ name, location: DATA_DIRECTORY });
}

export const sqlite: Sqlite = {
  openDatabase: async name => {
    const database = await openFile(name);
    return {
      execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
      close: () => database.closeAsync(),
    };
  },
  // The library deletes a database, with its journal files, only through an open handle.
  deleteDatabase: async name => (await openFile(name)).delete(),
};
