import { PAYLOAD_SCHEMAS } from '@homnay/contracts';
import type { ColumnType } from 'kysely';
import type { z } from 'zod';

import type { SqlValue } from '../native';

/** A local column that is written as JSON text and read parsed. Its name must end in `Json`. */
export type JsonColumn<Value> = ColumnType<
  Value,
  string | Extract<Value, null>,
  string | Extract<Value, null>
>;

/** Looks through wrappers such as `.nullable()` and `.default()`. */
function getBaseType({ def }: z.ZodType): string {
  return 'innerType' in def ? getBaseType(def.innerType as z.ZodType) : def.type;
}

function listRecordColumns(...types: string[]): Set<string> {
  const fields = Object.values(PAYLOAD_SCHEMAS).flatMap(({ shape }) =>
    Object.entries<z.ZodType>(shape)
  );
  return new Set(
    fields.filter(([, field]) => types.includes(getBaseType(field))).map(([name]) => name)
  );
}

// SQLite has no boolean or JSON type and a result row names no table, so columns decode by name.
const BOOLEAN_COLUMNS = listRecordColumns('boolean');
const JSON_COLUMNS = listRecordColumns('array', 'object');

export function encodeValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** Decodes the boolean and JSON columns of `rows` in place. */
export function decodeRows(rows: Record<string, unknown>[]): void {
  for (const column of Object.keys(rows[0] ?? {})) {
    const isJson = JSON_COLUMNS.has(column) || column.endsWith('Json');
    if (!isJson && !BOOLEAN_COLUMNS.has(column)) continue;
    for (const row of rows) {
      const value = row[column];
      if (value !== null) row[column] = isJson ? JSON.parse(value as string) : value === 1;
    }
  }
}
