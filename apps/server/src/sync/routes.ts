import { Hono } from 'hono';

import { LIMITS, pullQuerySchema, pushRequestSchema, type PullResponse } from '@homnay/contracts';

import { requireSession } from '../auth';
import { getAccount } from '../credits';
import { limitBody, parseInput, parseJsonBody } from '../http';
import type { Services } from '../services';
import { pullChanges } from './pull';
import { pushChanges } from './push';

export function createSyncRoutes(services: Services): Hono {
  const { database, clock } = services;
  const routes = new Hono();

  routes.post('/push', requireSession(services), limitBody(LIMITS.pushBytes), async context => {
    const { items } = await parseJsonBody(context, pushRequestSchema);
    return context.json(await pushChanges(database, context.var.userId, items));
  });

  routes.get('/pull', requireSession(services), async context => {
    const { since } = parseInput(pullQuerySchema, context.req.query());
    const page = await pullChanges(database, context.var.userId, since);
    const account = await getAccount(database, context.var.userId, clock.now());
    return context.json({ ...page, account } satisfies PullResponse);
  });

  return routes;
}
