import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import { createAccountRoutes } from './account';
import { createAuthRoutes } from './auth';
import { createBillingRoutes } from './billing';
import { createChatRoutes } from './chat';
import type { Database } from './database';
import { createDiagnosticsRoutes } from './diagnostics';
import { ApiError } from './errors';
import { createErrorHandler, logRequests } from './http';
import { createMediaRoutes } from './media';
import type { Services } from './services';
import { createSyncRoutes } from './sync';

const CONTENT_SECURITY_POLICY = { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"] };

async function checkHealth(database: Database): Promise<{ status: 'ok' }> {
  try {
    await database.$executeRaw`SELECT 1`;
    return { status: 'ok' };
  } catch (cause) {
    throw new ApiError('service_unavailable', 'PostgreSQL is unreachable', { cause });
  }
}

export function createApp(services: Services): Hono {
  const app = new Hono();
  const handleError = createErrorHandler(services.logger);

  app.use(logRequests(services.logger));
  app.use(secureHeaders({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }));
  app.use((context, next) => {
    // The HTTP cache of a phone would keep responses after sign-out.
    context.header('Cache-Control', 'no-store');
    return next();
  });

  app.route('/account', createAccountRoutes(services));
  app.route('/auth', createAuthRoutes(services));
  app.route('/billing', createBillingRoutes(services));
  app.route('/chat', createChatRoutes(services));
  app.route('/diagnostics', createDiagnosticsRoutes(services));
  app.route('/media', createMediaRoutes(services));
  app.route('/sync', createSyncRoutes(services));
  app.get('/health', async context => context.json(await checkHealth(services.database)));
  app.get('/rates', async context => context.json(await services.getRateTable()));

  app.notFound(context => handleError(new ApiError('not_found', 'No such route'), context));
  app.onError(handleError);
  return app;
}
