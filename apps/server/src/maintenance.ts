import { subDays } from 'date-fns/subDays';

import { deleteUnreferencedMedia } from './media';
import type { Services } from './services';

const MAINTENANCE_INTERVAL_MS = 60 * 60_000;
const CRASH_REPORT_RETENTION_DAYS = 90;

/** Idempotent, so every replica may run it. */
export async function deleteExpiredData(services: Services): Promise<void> {
  const { database, clock } = services;
  const now = clock.now();
  const expiresAt = { lte: now };

  await database.signInToken.deleteMany({ where: { expiresAt } });
  await database.chatReply.deleteMany({ where: { expiresAt } });
  // A deleted account's sessions stay, because its other phones may return at any time.
  await database.session.deleteMany({ where: { expiresAt, userId: { not: null } } });
  await database.rateLimit.deleteMany({ where: { expire: { lte: now.getTime() } } });
  await database.crashReport.deleteMany({
    where: { createdAt: { lte: subDays(now, CRASH_REPORT_RETENTION_DAYS) } },
  });
  await deleteUnreferencedMedia(services);
}

/** Runs `deleteExpiredData` now and every hour. `stop` waits for the run in progress. */
export function startMaintenance(services: Services): { stop: () => Promise<void> } {
  const runMaintenance = (): Promise<void> =>
    deleteExpiredData(services).catch((error: unknown) => {
      services.logger.error({ error }, 'maintenance failed');
    });

  let lastRun = runMaintenance();
  const timer = setInterval(() => {
    lastRun = lastRun.then(runMaintenance);
  }, MAINTENANCE_INTERVAL_MS);

  return {
    stop() {
      clearInterval(timer);
      return lastRun;
    },
  };
}
