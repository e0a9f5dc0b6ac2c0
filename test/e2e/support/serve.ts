// Serves one test run: its own database, ports and build of the app.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { build, mergeConfig, preview } from 'vite';

import { LOOPBACK_HOST, probePort } from '../../../dev/ports';
import { startDevServer } from '../../../dev/server';
import { createViteConfig } from '../../../dev/viteConfig';
import { createTestDatabase } from '../../support/server/database';

// React reports its warnings only in a development build.
process.env.NODE_ENV = 'development';

const interruption = new Promise(resolve => process.on('SIGINT', resolve));
const database = await createTestDatabase();
const directory = await mkdtemp(join(tmpdir(), 'homnay-e2e-'));

try {
  const port = await probePort(0);
  const appUrl = `http://${LOOPBACK_HOST}:${port}`;
  const api = await startDevServer({
    databaseUrl: database.url,
    mediaDirectory: join(directory, 'media'),
    publicUrl: appUrl,
    logLevel: 'error',
  });
  const config = mergeConfig(createViteConfig({ port, apiUrl: api.url }), {
    logLevel: 'error',
    build: {
      outDir: join(directory, 'app'),
      target: 'esnext',
      minify: false,
      reportCompressedSize: false,
    },
  });
  await build(config);
  const app = await preview(config);
  console.log(`Serving ${appUrl}`);

  await interruption;
  await app.close();
  await api.close();
} finally {
  await database.drop();
  await rm(directory, { recursive: true });
}
