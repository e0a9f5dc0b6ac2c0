import { withUserLock } from '@homnay/server';
import { vi } from 'vitest';

import type { TestServer } from './testServer';

/**
 * Holds the user's lock while `operations` start and queue for it, so that they commit in the given
 * order. `onQueued` runs before the lock is released.
 */
export async function queueOnUserLock<Result>(
  { services: { database } }: TestServer,
  userId: string,
  operations: (() => Promise<Result>)[],
  onQueued?: () => Promise<unknown>
) {
  const countBlockedQueries = () => database.$executeRaw`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  const results: Promise<Result>[] = [];

  await withUserLock(database, userId, async () => {
    for (const operation of operations) {
      const result = operation();
      // A rejection reaches the caller through Promise.all, after the lock is released.
      result.catch(() => {});
      results.push(result);
      await vi.waitUntil(async () => (await countBlockedQueries()) === results.length, 25_000);
    }
    await onQueued?.();
  });
  return Promise.all(results);
}
