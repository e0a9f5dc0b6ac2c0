import { access, constants, mkdir } from 'node:fs/promises';

import { createAssistant, warmUpParser } from '@homnay/assistant';
import { createTextRecognizer } from '@homnay/ocr';

import { createApp } from './app';
import { createSmtpMailer } from './auth';
import { createRefusingPurchaseVerifier } from './billing';
import { createChatAnswerer, createImageScanner } from './chat';
import { runCommand } from './command';
import { parseConfig, serverConfigSchema } from './config';
import { StartupError } from './errors';
import { createLogger } from './logger';
import { createDirectoryMediaStore } from './media';
import { startServer } from './server';

async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new StartupError(`MEDIA_DIRECTORY must be a writable directory (${String(error)}).`);
  }
}

/** The listeners stay, because npm forwards a signal that the process group already received. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

await runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  await prepareMediaDirectory(config.MEDIA_DIRECTORY);

  const logger = createLogger(config.LOG_LEVEL);
  const { LLM_BASE_URL: baseUrl, LLM_MODEL: name, LLM_API_KEY: apiKey } = config;
  const assistant = createAssistant(baseUrl && name ? { model: { baseUrl, name, apiKey } } : {});
  warmUpParser();
  const recognizer = createTextRecognizer({
    workerCount: config.OCR_WORKER_COUNT,
    hasLowPriority: config.OCR_LOW_PRIORITY,
  });

  const server = await startServer(createApp, {
    databaseUrl: config.DATABASE_URL,
    host: config.HOST,
    port: config.PORT,
    publicUrl: config.PUBLIC_URL,
    ratesUrl: config.RATES_URL,
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStore: createDirectoryMediaStore(config.MEDIA_DIRECTORY),
    normalizePhoto: recognizer.convertToJpeg,
    answerChatTurn: createChatAnswerer(assistant, createImageScanner(recognizer)),
    purchaseVerifier: createRefusingPurchaseVerifier(),
  });
  const stopSignal = waitForStopSignal();
  logger.info({ url: server.url }, 'server listening');

  await stopSignal;
  logger.info('server stopping');
  await server.close();
  await recognizer.close();
});
