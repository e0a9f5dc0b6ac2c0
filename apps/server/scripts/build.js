// Plain JavaScript, so that it runs after `npm ci --omit=dev`, which installs no tsx.
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

const packageDirectory = path.dirname(import.meta.dirname);
const outputDirectory = path.join(packageDirectory, 'dist');

/** Workspace packages are TypeScript source and must be bundled. Node.js loads the rest. */
const externalizeDependencies = {
  name: 'externalize-dependencies',
  setup(pluginBuild) {
    pluginBuild.onResolve({ filter: /^[^./]/ }, ({ path: specifier }) =>
      specifier.startsWith('@homnay/') || specifier.endsWith('.json') ? null : { external: true }
    );
  },
};

await rm(outputDirectory, { force: true, recursive: true });
await build({
  absWorkingDir: packageDirectory,
  // The workers are loaded from the directory of the running bundle.
  entryPoints: {
    main: './src/main.ts',
    grant: './src/grant.ts',
    worker: '@homnay/ocr/worker',
    lineWorker: '@homnay/ocr/lineWorker',
    extractionWorker: './src/chat/extractionWorker.ts',
  },
  outdir: outputDirectory,
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  plugins: [externalizeDependencies],
  logLevel: 'info',
});
