import { fileURLToPath } from 'node:url';

import { calendarDateSchema } from '@homnay/contracts';
import react from '@vitejs/plugin-react';
import type { Connect, InlineConfig, Plugin } from 'vite';

import { API_PATH, SAMPLES_PATH } from './browser/paths';
import { LOOPBACK_HOST } from './ports';
import { renderSample, SAMPLE_IDS } from './samples';

// The `.web` files are the libraries' own browser builds. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const serveSample: Connect.NextHandleFunction = (request, response, next) => {
  const [path, query] = (request.url ?? '').split('?');
  const id = SAMPLE_IDS.find(sampleId => path === `/${sampleId}`);
  if (!id) {
    response.writeHead(404).end();
    return;
  }
  const { data: date } = calendarDateSchema.safeParse(new URLSearchParams(query).get('date'));
  renderSample(id, date).then(
    image => response.setHeader('Content-Type', 'image/jpeg').end(image),
    next
  );
};

function createSamplesPlugin(): Plugin {
  const addMiddleware = ({ middlewares }: { middlewares: Connect.Server }): void => {
    middlewares.use(SAMPLES_PATH, serveSample);
  };
  return { name: 'samples', configureServer: addMiddleware, configurePreviewServer: addMiddleware };
}

/** The configuration of the browser host, for the dev server and for the browser tests' build. */
export function createViteConfig({ port, apiUrl }: { port: number; apiUrl: string }): InlineConfig {
  return {
    configFile: false,
    root: fileURLToPath(new URL('browser', import.meta.url)),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [react(), createSamplesPlugin()],
    define: { __DEV__: 'true', global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    server: {
      host: LOOPBACK_HOST,
      port,
      strictPort: true,
      proxy: { [API_PATH]: { target: apiUrl, rewrite: path => path.slice(API_PATH.length) } },
    },
    preview: { port },
  };
}
