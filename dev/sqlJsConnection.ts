import type { Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../apps/mobile/src/native';

function readRows(
  database: Database,
  sql: string,
  parameters: SqlValue[]
): Record<string, unknown>[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const columnNames = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      // getAsObject() would decode the column names again for every row.
      const values = statement.get();
      const row: Record<string, unknown> = {};
      for (const [index, name] of columnNames.entries()) row[name] = values[index];
      rows.push(row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Adapts a sql.js database, in Node.js or a browser. Errors become rejections, as on the phone. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    execute: (sql, parameters) => Promise.resolve().then(() => readRows(database, sql, parameters)),
    close: () => Promise.resolve().then(() => database.close()),
  };
}
