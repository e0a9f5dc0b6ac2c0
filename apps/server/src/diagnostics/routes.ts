import { crashReportSchema } from '@homnay/contracts';
import { Hono } from 'hono';

import { assertConsent } from '../account';
import { requireSession } from '../auth';
import { getAccount } from '../credits';
import { withUserLock } from '../database';
import { limitBody, parseJsonBody } from '../http';
import type { Services } from '../services';

export function createDiagnosticsRoutes(services: Services): Hono {
  const { database, rateLimiters, clock } = services;
  const routes = new Hono();

  routes.post('/crashes', requireSession(services), limitBody(), async context => {
    const { userId } = context.var;
    const report = await parseJsonBody(context, crashReportSchema);
    assertConsent(await getAccount(database, userId, clock.now()), 'diagnostics');
    await rateLimiters.crashReport.consume(userId);
    await withUserLock(database, userId, transaction =>
      transaction.crashReport.create({ data: { ...report, userId, createdAt: clock.now() } })
    );
    return context.body(null, 204);
  });

  return routes;
}
