import { consentRequestSchema, consentSchema } from '@homnay/contracts';
import { Hono } from 'hono';

import { requireSession } from '../auth';
import { limitBody, parseInput, parseJsonBody } from '../http';
import type { Services } from '../services';
import { updateConsents } from './consents';
import { deleteAccount } from './deletion';

export function createAccountRoutes(services: Services): Hono {
  const routes = new Hono();

  routes.put('/consents/:consent', requireSession(services), limitBody(), async context => {
    const consent = parseInput(consentSchema, context.req.param('consent'));
    const { isGranted } = await parseJsonBody(context, consentRequestSchema);
    const account = await updateConsents(services, context.var.userId, { [consent]: isGranted });
    return context.json(account);
  });

  routes.delete('/', requireSession(services), async context => {
    await deleteAccount(services, context.var.userId);
    return context.body(null, 204);
  });

  return routes;
}
