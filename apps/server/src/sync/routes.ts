import {
  LIMITS,
  pullQuerySchema,
  pushRequestSchema,
  type PullResponse,
  type PushResponse,
} from '@homnay/contracts';
import { Hono } from 'hono';

import { requireSession } from '../auth';
import { getAccount } from '../credits';
import { limitLargeBody, parseInput, parseJsonBody } from '../http';
import type { Services } from '../services';
import { pullChanges } from './pull';
import { parsePushItems, storeChanges } from './push';

// Parsing the items with the body frees the raw JSON before the request waits for the database.
const pushBodySchema = pushRequestSchema.transform(({ items }) => parsePushItems(items));

export function createSyncRoutes(services: Services): Hono {
  const { database, clock } = services;
  const routes = new Hono();

  routes.post(
    '/push',
    requireSession(services),
    limitLargeBody(LIMITS.pushBytes),
    async context => {
      const { changes, rejected } = await parseJsonBody(context, pushBodySchema);
      await storeChanges(database, context.var.userId, changes);
      return context.json({ rejected } satisfies PushResponse);
    }
  );

  routes.get('/pull', requireSession(services), async context => {
    const { since } = parseInput(pullQuerySchema, context.req.query());
    const page = await pullChanges(database, context.var.userId, since);
    const account = await getAccount(database, context.var.userId, clock.now());
    return context.json({ ...page, account } satisfies PullResponse);
  });

  return routes;
}
