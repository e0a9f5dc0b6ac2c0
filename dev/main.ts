import { createServer } from 'vite';

import { INBOX_PATH, TEST_LOGIN_PATH } from './browser/paths';
import { LOOPBACK_HOST, probePort } from './ports';
import { startDevServer, StartupError } from './server';
import { createViteConfig } from './viteConfig';

const { APP_PORT = '5173', PORT = '3000', LLM_BASE_URL, LLM_MODEL, LLM_API_KEY } = process.env;

async function startDevHost(): Promise<void> {
  const appPort = await probePort(Number(APP_PORT)).catch(() => {
    throw new StartupError(
      `Port ${APP_PORT} is not available. Stop the process that uses it, or set APP_PORT.`
    );
  });
  const appUrl = `http://${LOOPBACK_HOST}:${appPort}`;
  const api = await startDevServer({
    port: Number(PORT),
    publicUrl: appUrl,
    model:
      LLM_BASE_URL && LLM_MODEL
        ? { baseUrl: LLM_BASE_URL, name: LLM_MODEL, apiKey: LLM_API_KEY }
        : undefined,
  });
  const vite = await createServer(createViteConfig({ port: appPort, apiUrl: api.url }));
  await vite.listen();

  console.log(`
  Homnay is running.

  App and dev panel     ${appUrl}
  App alone, signed in  ${appUrl}${TEST_LOGIN_PATH}
  Mail inbox            ${appUrl}${INBOX_PATH}
  API                   ${api.url}
`);
}

try {
  await startDevHost();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
