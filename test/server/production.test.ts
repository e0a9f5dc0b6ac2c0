import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { renderReceipt } from '../../dev/samples';
import { replaceDatabaseName } from '../../dev/server';
import { createFakePurchase } from '../../dev/server/client';
import { createApiClient } from '../support/server/client';
import { buildList, buildTransactionChange } from '../support/server/fixtures';
import { startServerForFile } from '../support/server/hooks';
import { queueOnUserLock } from '../support/server/locks';
import {
  buildBundle,
  buildEnvironment,
  SERVER_DIRECTORY,
  spawnBundle,
  startServerProcess,
} from '../support/server/process';
import { buildRefusedRequests, getRefusalCode } from '../support/server/refusals';
import { generateEmail, type TestUser } from '../support/server/testServer';

const MAX_HEAP_MIB = 256;
const MAX_RSS_MIB = 1024;
const RSS_REPORTER_URL = new URL('fixtures/reportMaxRss.js', import.meta.url);

const server = await startServerForFile();
// At low priority a scan would wait for the test files that run in parallel.
const environment = { ...buildEnvironment(server), OCR_LOW_PRIORITY: 'false' };
const image = await renderReceipt(['CORNER SHOP', ['Milk', '$12.50'], ['TOTAL', '$12.50']]);

beforeAll(buildBundle);

async function startProcessFor(user: TestUser, overrides: NodeJS.ProcessEnv = {}) {
  const serverProcess = await startServerProcess({ ...environment, ...overrides });
  onTestFinished(() => serverProcess.kill());
  return { ...serverProcess, ...createApiClient(serverProcess.url, user.sessionToken) };
}

describe('the production bundle', () => {
  it('holds only the source of apps/server and packages', async () => {
    const directory = path.join(SERVER_DIRECTORY, 'dist');
    const sources = [];
    for (const fileName of (await readdir(directory)).filter(name => name.endsWith('.map'))) {
      sources.push(...JSON.parse(await readFile(path.join(directory, fileName), 'utf8')).sources);
    }
    expect(sources).toContain('../src/main.ts');
    expect(sources.filter(source => /\/(dev|test|evals|mobile)\/|\.test\./.test(source))).toEqual(
      []
    );
  });

  it('signs in by mail and serves a scan, with no test login and no fake purchase', async () => {
    const { url, kill } = await startServerProcess({ ...environment, TZ: 'Asia/Ho_Chi_Minh' });
    onTestFinished(() => kill());
    const { send } = createApiClient(url);
    const email = generateEmail();
    await send('POST /auth/link', { email });
    const [{ link, token }] = server.inbox.listMails(email);
    const user = createApiClient(
      url,
      (await send('POST /auth/verify', { token })).body.sessionToken
    );
    await user.send('PUT /account/consents/ai', { isGranted: true });

    expect(link).toBe(`https://homnay.test/auth/open?token=${token}`);
    expect((await send('POST /dev/test-login', { email })).status).toBe(404);
    expect(
      (await user.send('POST /billing/verify', createFakePurchase('credits_100'))).status
    ).toBe(422);
    expect((await user.sendChat({ image })).body).toMatchObject({
      draft: { total: { value: 1250 } },
      account: { credits: 28 },
    });
  });

  it(`refuses concurrent oversized requests within a heap of ${MAX_HEAP_MIB} MiB`, async () => {
    const client = await startProcessFor(await server.signIn(), {
      NODE_OPTIONS: `--max-old-space-size=${MAX_HEAP_MIB} --import=${RSS_REPORTER_URL}`,
      OCR_WORKER_COUNT: '1',
    });
    for (const [name, expectedCode, sendRequest] of await buildRefusedRequests(client)) {
      const responses = await Promise.all(buildList(4, sendRequest));
      expect(responses.map(getRefusalCode), name).toEqual(Array(4).fill(expectedCode));
    }
    expect((await client.getAccount()).credits).toBe(30);

    const { output } = await client.kill('SIGTERM');
    expect(Number(/maxRssKib=(\d+)/.exec(output)?.[1]) / 1024).toBeLessThan(MAX_RSS_MIB);
  });

  it.each([
    [{ DATABASE_URL: '', SMTP_URL: 'mail' }, /DATABASE_URL: must be a URL.*\n.*SMTP_URL: must be/],
    [{ LLM_MODEL: 'qwen' }, /together with LLM_BASE_URL/],
    [
      { DATABASE_URL: `postgresql://user@/homnay?host=${server.mediaDirectory}` },
      /Start PostgreSQL/,
    ],
    [
      { DATABASE_URL: replaceDatabaseName(server.databaseUrl, 'homnay_missing') },
      /createdb homnay_missing/,
    ],
    [{ PORT: new URL(server.url).port }, /Port \d+ is in use.* set PORT/],
    [{ MEDIA_DIRECTORY: import.meta.filename }, /MEDIA_DIRECTORY must be a writable directory/],
  ])('exits with a short message that matches $1', async (overrides, expectedMessage) => {
    const { exitCode, output } = await spawnBundle('main.js', { ...environment, ...overrides })
      .exit;
    expect(output).toMatch(expectedMessage);
    expect(output.trim().split('\n').length).toBeLessThanOrEqual(3);
    expect(exitCode).toBe(1);
  });

  it('lets the operator set a plan and add credits', async () => {
    const user = await server.signIn();
    const runGrant = (...args: string[]) =>
      spawnBundle('grant.js', { DATABASE_URL: server.databaseUrl }, args).exit;

    await runGrant(user.email, '--plan', 'pro', '--credits', '50');
    expect(await user.getAccount()).toMatchObject({ plan: 'pro', credits: 550 });
    expect((await runGrant(user.email, '--plan', 'free')).output).toContain(
      'plan free, 80 credits'
    );
    expect((await runGrant(user.email, '--credits', '1.5')).output).toContain('Usage');
    expect((await runGrant(generateEmail())).output).toContain('has no account');
  });
});

describe('two processes', () => {
  it('share records, media, credits, replies, sessions and rate limits', async () => {
    const user = await server.signIn(undefined, { credits: 2 });
    const replicas = await Promise.all([startProcessFor(user), startProcessFor(user)]);
    const [first, second] = replicas;

    const change = buildTransactionChange({
      receiptUrl: (await first.uploadPhoto(image)).body.url,
    });
    await first.pushItems([change]);
    expect(await second.pullChanges()).toEqual([change]);
    expect((await second.send(`GET ${change.payload.receiptUrl}`)).status).toBe(200);

    const requestId = randomUUID();
    expect((await first.sendChat({ requestId })).body.account.credits).toBe(1);
    expect((await second.sendChat({ requestId })).body.account.credits).toBe(1);
    const replies = await Promise.all(buildList(20, index => replicas[index % 2].sendChat()));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);

    const { email } = user;
    await Promise.all(
      buildList(8, index => replicas[index % 2].send('POST /auth/link', { email }))
    );
    expect(server.inbox.listMails(email)).toHaveLength(5);

    await first.send('POST /auth/sign-out');
    expect((await second.send('GET /sync/pull')).status).toBe(401);
  });

  it('charge once for a scan that is retried after SIGKILL and finished during SIGTERM', async () => {
    const user = await server.signIn();
    const [first, second] = await Promise.all([startProcessFor(user), startProcessFor(user)]);
    const request = { requestId: randomUUID(), image };

    const killedScan = queueOnUserLock(
      server,
      user.id,
      [() => first.sendChat(request)],
      first.kill
    );
    await expect(killedScan).rejects.toThrow('fetch failed');
    expect((await second.getAccount()).credits).toBe(30);

    const [drainedScan] = await queueOnUserLock(
      server,
      user.id,
      [() => second.sendChat(request)],
      () => {
        second.kill('SIGTERM');
        return vi.waitFor(() => expect(second.send('GET /health')).rejects.toThrow(), 10_000);
      }
    );
    expect(drainedScan).toMatchObject({ status: 200, body: { account: { credits: 28 } } });
    expect((await second.exit).exitCode).toBe(0);
  });
});
