import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { format } from 'node:url';

import { CHAT_TIMEOUTS_MS } from '@homnay/contracts';

import { getErrorCode, StartupError } from '../errors';

const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the 60 s for which common proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export async function bindHttpServer(
  host: string,
  port: number
): Promise<{ httpServer: Server; url: string }> {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(
      getErrorCode(error) === 'EADDRINUSE'
        ? `Port ${port} is in use on ${host}. Stop the process that holds it, or set PORT.`
        : `Cannot listen on ${host}:${port} (${String(error)}). Check HOST and PORT.`
    );
  }
  const address = httpServer.address() as AddressInfo;
  return { httpServer, url: format({ protocol: 'http', hostname: host, port: address.port }) };
}

/** Stops accepting connections, and lets requests finish for as long as a phone waits for one. */
export async function drainHttpServer(httpServer: Server): Promise<void> {
  // close() leaves a busy keep-alive connection open after its response.
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), CHAT_TIMEOUTS_MS.client);
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
