import type { z } from 'zod';

import type { Database, DatabaseReader } from './tables';

/** A value that belongs to one user on one phone, and is not synced. */
export interface LocalValue<Value> {
  /** Resolves with null until a value is written. */
  readValue: (db: DatabaseReader) => Promise<Value | null>;
  writeValue: (db: Database, value: Value | null) => Promise<void>;
}

export function defineLocalValue<Value>(key: string, schema: z.ZodType<Value>): LocalValue<Value> {
  const nullableSchema = schema.nullable();
  return {
    readValue: async db => {
      const row = await db
        .selectFrom('localValue')
        .select('valueJson')
        .where('key', '=', key)
        .executeTakeFirst();
      return nullableSchema.parse(row?.valueJson ?? null);
    },
    writeValue: async (db, value) => {
      await db
        .insertInto('localValue')
        .orReplace()
        .values({ key, valueJson: JSON.stringify(value) })
        .execute();
    },
  };
}
