// Plain JavaScript, because `npm ci --omit=dev` runs it without tsx.
import { execSync } from 'node:child_process';
import process from 'node:process';

execSync('prisma generate --no-hints', {
  stdio: 'inherit',
  env: {
    ...process.env,
    CHECKPOINT_DISABLE: '1',
    // The CLI downloads the schema engine, which `generate` never runs, unless this names a file.
    PRISMA_SCHEMA_ENGINE_BINARY: process.execPath,
  },
});
