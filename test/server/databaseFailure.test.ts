import { randomUUID } from 'node:crypto';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';

import type { ApiResponse } from '../support/server/client';
import { createTestDatabase } from '../support/server/database';
import { buildList, buildTransactionChange, TEXT_ANSWER } from '../support/server/fixtures';
import { listenForTest, startServerForTest } from '../support/server/hooks';

/** Starts a server that reaches PostgreSQL through a TCP proxy, which a test can make fail. */
async function startServerBehindProxy() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const target = new pg.Client(database.url);
  const sockets = new Set<Socket>();
  const proxy = {
    isRefusing: false,
    /** Called after the proxy has forwarded `message` to PostgreSQL. */
    onMessage: vi.fn<(message: Buffer) => void>(),
    dropConnections: () => sockets.forEach(socket => socket.destroy()),
  };

  const port = await listenForTest(
    createServer({ noDelay: true }, socket => {
      if (proxy.isRefusing) return socket.destroy();
      const upstream = target.host.startsWith('/')
        ? connect(`${target.host}/.s.PGSQL.${target.port}`)
        : connect(target.port, target.host);
      sockets.add(socket);
      pipeline(socket, upstream, socket, () => sockets.delete(socket));
      socket.on('data', proxy.onMessage);
    })
  );

  const credentials = [target.user, target.password].map(part => encodeURIComponent(part ?? ''));
  const server = await startServerForTest({
    databaseUrl: `postgresql://${credentials.join(':')}@127.0.0.1:${port}/${target.database}`,
    answerChatTurn: async () => TEXT_ANSWER,
  });
  return { server, proxy };
}

it('reports an outage on /health, keeps sessions, and recovers without a restart', async () => {
  const { server, proxy } = await startServerBehindProxy();
  const user = await server.signIn();

  proxy.isRefusing = true;
  proxy.dropConnections();
  expect((await user.send('GET /health')).status).toBe(503);
  expect((await user.sendChat()).status).toBe(500);

  proxy.isRefusing = false;
  expect((await user.send('GET /health')).status).toBe(200);
  expect((await user.getAccount()).credits).toBe(30);
});

it('charges once when the connection is lost before the COMMIT is acknowledged', async () => {
  const { server, proxy } = await startServerBehindProxy();
  const user = await server.signIn();
  const requestId = randomUUID();

  proxy.onMessage.mockImplementation(
    message => message.includes('COMMIT') && proxy.dropConnections()
  );
  expect((await user.sendChat({ requestId })).status).toBe(500);

  proxy.onMessage.mockReset();
  expect((await user.sendChat({ requestId })).body.account.credits).toBe(29);
});

it('loses and duplicates nothing when connections drop repeatedly under load', async () => {
  const { server, proxy } = await startServerBehindProxy();
  const users = await Promise.all(buildList(6, () => server.signIn()));
  let failureCount = 0;

  function retryUntilAccepted(sendRequest: () => Promise<ApiResponse>) {
    return vi.waitUntil(
      async () => {
        const { status } = await sendRequest();
        expect(status).toBeOneOf([200, 500]);
        if (status === 500) failureCount++;
        return status === 200;
      },
      { timeout: 30_000, interval: 10 }
    );
  }

  proxy.onMessage.mockImplementation(() => {
    if (proxy.onMessage.mock.calls.length % 101 === 0) proxy.dropConnections();
  });
  await Promise.all(
    users.map(async user => {
      for (const id of buildList(8, () => randomUUID())) {
        await retryUntilAccepted(() => user.sendChat({ requestId: id }));
        await retryUntilAccepted(() => user.pushItems([buildTransactionChange({ id })]));
      }
    })
  );
  proxy.onMessage.mockReset();

  expect(failureCount).toBeGreaterThan(0);
  for (const user of users) {
    expect((await user.getAccount()).credits).toBe(30 - 8);
    expect(await user.pullChanges()).toHaveLength(8);
  }
});
