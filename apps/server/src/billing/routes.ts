import { purchaseSchema } from '@homnay/contracts';
import { Hono } from 'hono';

import { requireSession } from '../auth';
import { limitBody, parseJsonBody } from '../http';
import type { Services } from '../services';
import { redeemPurchase } from './purchases';

export function createBillingRoutes(services: Services): Hono {
  const routes = new Hono();

  routes.post('/verify', requireSession(services), limitBody(), async context => {
    const purchase = await parseJsonBody(context, purchaseSchema);
    return context.json(await redeemPurchase(services, context.var.userId, purchase));
  });

  return routes;
}
