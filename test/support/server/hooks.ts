import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

import { afterAll, onTestFinished } from 'vitest';

import type { DevServerOptions } from '../../../dev/server';
import { startTestServer } from './testServer';

/** Starts a server that closes after the last test of the file. */
export async function startServerForFile(options?: DevServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}

export async function startServerForTest(options?: DevServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** Listens on a free loopback port until the test ends, and returns the port. */
export async function listenForTest(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return (server.address() as AddressInfo).port;
}

/** Starts a stand-in for a model or a rate provider, and returns its URL. */
export async function startUpstreamForTest(listener: RequestListener) {
  return `http://127.0.0.1:${await listenForTest(createServer(listener))}`;
}
