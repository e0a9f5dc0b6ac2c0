import { parseJsonBody, type Services } from '@homnay/server';
import { Hono } from 'hono';

import {
  assistantModeRequestSchema,
  creditsRequestSchema,
  sampleDataRequestSchema,
  testLoginRequestSchema,
  type AssistantMode,
} from './contracts';
import type { Inbox } from './inbox';
import { createTestLogin, setCreditBalance, storeSampleData } from './testAccounts';

/** Unauthenticated routes for the dev panel and the browser tests. */
export function createDevRoutes(
  services: Services,
  inbox: Inbox,
  assistantModes: Map<string, AssistantMode>
): Hono {
  const routes = new Hono();

  routes.get('/mails', context => context.json(inbox.listMails(context.req.query('email'))));

  routes.post('/test-login', async context => {
    const request = await parseJsonBody(context, testLoginRequestSchema);
    return context.json({ token: await createTestLogin(services, request) });
  });

  routes.post('/credits', async context => {
    const { email, credits } = await parseJsonBody(context, creditsRequestSchema);
    await setCreditBalance(services, email, credits);
    return context.json({});
  });

  routes.post('/assistant-mode', async context => {
    const { email, mode } = await parseJsonBody(context, assistantModeRequestSchema);
    assistantModes.set(email, mode);
    return context.json({});
  });

  routes.post('/sample-data', async context => {
    const { email, today } = await parseJsonBody(context, sampleDataRequestSchema);
    await storeSampleData(services, email, today);
    return context.json({});
  });

  return routes;
}
