import { z } from 'zod';

import { defineLocalValue, type Database, type DatabaseReader } from '../database';

const pullCursorSchema = z.object({
  revision: z.int(),
  /** Where this phone first skipped a change, and the app version that could not parse it. */
  firstSkip: z.object({ revision: z.int(), appVersion: z.string() }).nullable(),
});
type PullCursor = z.infer<typeof pullCursorSchema>;

const storedCursor = defineLocalValue('pullCursor', pullCursorSchema);

/** Another app version may parse the skipped changes, so it resumes before the first of them. */
export async function readPullCursor(db: DatabaseReader, appVersion: string): Promise<PullCursor> {
  const cursor = (await storedCursor.readValue(db)) ?? { revision: 0, firstSkip: null };
  const { firstSkip } = cursor;
  return firstSkip && firstSkip.appVersion !== appVersion
    ? { revision: firstSkip.revision, firstSkip: null }
    : cursor;
}

export function savePullCursor(db: Database, cursor: PullCursor): Promise<void> {
  return storedCursor.writeValue(db, cursor);
}

export async function hasSkippedChanges(db: DatabaseReader): Promise<boolean> {
  return Boolean((await storedCursor.readValue(db))?.firstSkip);
}
