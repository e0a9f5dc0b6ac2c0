import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { TestServer } from './testServer';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../../apps/server');

export function buildBundle() {
  execSync('npm run build', { stdio: 'pipe' });
}

/** The settings of a production process that shares the database, inbox and media of `server`. */
export function buildEnvironment(server: TestServer) {
  return {
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.inbox.smtpUrl,
    MAIL_FROM: 'hello@homnay.test',
    PUBLIC_URL: 'https://homnay.test/',
    MEDIA_DIRECTORY: server.mediaDirectory,
    PORT: '0',
  };
}

/** Runs a file of the production bundle with only `environment`, away from any .env file. */
export function spawnBundle(fileName: string, environment: NodeJS.ProcessEnv, args: string[] = []) {
  const child = spawn(process.execPath, [path.join(SERVER_DIRECTORY, 'dist', fileName), ...args], {
    cwd: tmpdir(),
    env: environment,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  function kill(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return exit;
  }

  return { child, exit, kill };
}

export async function startServerProcess(environment: NodeJS.ProcessEnv) {
  const { child, exit, kill } = spawnBundle('main.js', environment);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', chunk => {
      const listeningUrl = /"url":"(.+?)"/.exec(chunk)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    exit.then(({ output }) => reject(new Error(`The server exited: ${output}`)));
  });
  return { url, exit, kill };
}
