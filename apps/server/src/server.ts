import { CHAT_TIMEOUTS_MS } from '@homnay/contracts';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

import { SYSTEM_CLOCK } from './clock';
import { migrateDatabase, openDatabase } from './database';
import { bindHttpServer, drainHttpServer } from './http';
import { startMaintenance } from './maintenance';
import { createRateSource } from './rates';
import type { Services } from './services';

type RequiredService =
  'answerChatTurn' | 'logger' | 'mailer' | 'mediaStore' | 'normalizePhoto' | 'purchaseVerifier';
type OptionalService = 'chatTimeoutMs' | 'clock' | 'publicUrl';

export interface ServerOptions
  extends Pick<Services, RequiredService>, Partial<Pick<Services, OptionalService>> {
  databaseUrl: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  ratesUrl?: string;
}

export interface RunningServer {
  url: string;
  app: Hono;
  services: Services;
  /** Finishes the requests in progress, then closes the database. */
  close: () => Promise<void>;
}

/** Migrates the database, then serves the app that `createApp` returns. */
export async function startServer(
  createApp: (services: Services) => Hono,
  { databaseUrl, host, port, ratesUrl, ...options }: ServerOptions
): Promise<RunningServer> {
  const { logger, clock = SYSTEM_CLOCK } = options;
  await migrateDatabase(databaseUrl, logger);
  const { httpServer, url } = await bindHttpServer(host, port);

  const { close: closeDatabase, ...databaseServices } = openDatabase(databaseUrl, logger);
  const services: Services = {
    ...options,
    ...databaseServices,
    clock,
    getRateTable: createRateSource(ratesUrl, { clock, logger }),
    chatTimeoutMs: options.chatTimeoutMs ?? CHAT_TIMEOUTS_MS.server,
    publicUrl: (options.publicUrl ?? url).replace(/\/$/, ''),
  };
  const app = createApp(services);
  const handleRequest = getRequestListener(app.fetch);
  httpServer.on('request', (request, response) => void handleRequest(request, response));
  const maintenance = startMaintenance(services);

  return {
    url,
    app,
    services,
    async close() {
      await Promise.all([drainHttpServer(httpServer), maintenance.stop()]);
      await closeDatabase();
    },
  };
}
