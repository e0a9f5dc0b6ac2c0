import { createAssistant, type ModelConfig } from '@homnay/assistant';
import { createTextRecognizer, type TextRecognizerOptions } from '@homnay/ocr';
import {
  createApp,
  createChatAnswerer,
  createDirectoryMediaStore,
  createImageScanner,
  createLogger,
  createSmtpMailer,
  startServer,
  SYSTEM_CLOCK,
  type RunningServer,
  type ServerOptions,
  type Services,
} from '@homnay/server';
import type { Hono } from 'hono';
import type { LevelWithSilent } from 'pino';

import { createSwitchableAnswerer } from './cannedAssistant';
import type { AssistantMode } from './contracts';
import { ensureDatabase, getDatabaseUrl } from './database';
import { createFakePurchaseVerifier } from './fakePurchases';
import { startInbox, type Inbox } from './inbox';
import { createDevRoutes } from './routes';

export interface DevServerOptions extends Partial<Omit<ServerOptions, 'host'>> {
  mediaDirectory?: string;
  logLevel?: LevelWithSilent;
  model?: ModelConfig;
  ocr?: TextRecognizerOptions;
}

export interface DevServer extends RunningServer {
  inbox: Inbox;
}

/** Starts the real server on loopback, with a local inbox, fake purchases and the /dev routes. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const {
    databaseUrl = getDatabaseUrl(),
    port = 0,
    mediaDirectory = '.data/dev-media',
    logLevel = 'warn',
    clock = SYSTEM_CLOCK,
    model,
    ocr = { workerCount: 1 },
    ...overrides
  } = options;
  await ensureDatabase(databaseUrl);

  const inbox = await startInbox();
  const recognizer = createTextRecognizer(ocr);
  const answerChatTurn = createChatAnswerer(
    createAssistant({ model }),
    createImageScanner(recognizer)
  );
  const assistantModes = new Map<string, AssistantMode>();
  const closeDependencies = (): Promise<unknown> =>
    Promise.all([inbox.close(), recognizer.close()]);

  function createDevApp(services: Services): Hono {
    const app = createApp(services);
    app.route('/dev', createDevRoutes(services, inbox, assistantModes));
    return app;
  }

  try {
    const server = await startServer(createDevApp, {
      databaseUrl,
      host: '127.0.0.1',
      port,
      clock,
      logger: createLogger(logLevel),
      mailer: createSmtpMailer(inbox.smtpUrl, 'Homnay <hello@homnay.test>'),
      mediaStore: createDirectoryMediaStore(mediaDirectory),
      normalizePhoto: recognizer.convertToJpeg,
      answerChatTurn: createSwitchableAnswerer(answerChatTurn, assistantModes),
      purchaseVerifier: createFakePurchaseVerifier(clock),
      ...overrides,
    });
    return { ...server, inbox, close: () => server.close().finally(closeDependencies) };
  } catch (error) {
    await closeDependencies();
    throw error;
  }
}
