import { existsSync } from 'node:fs';

import { StartupError } from './errors';

const ENVIRONMENT_FILE = '.env';

/** Runs an entry point with the variables of `.env`, which the environment overrides. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
