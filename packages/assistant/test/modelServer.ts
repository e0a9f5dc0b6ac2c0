import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

export interface ModelRequest {
  url: string | undefined;
  headers: IncomingHttpHeaders;
  body: unknown;
}

/** Starts a loopback chat completions endpoint that stops when the test ends. */
export async function startModelServer(
  respond: (response: ServerResponse, request: ModelRequest) => void
): Promise<{ baseUrl: string; requests: ModelRequest[] }> {
  const requests: ModelRequest[] = [];
  const server = createServer((incoming, response) => {
    void json(incoming).then(body => {
      const request = { url: incoming.url, headers: incoming.headers, body };
      requests.push(request);
      response.setHeader('Content-Type', 'application/json');
      respond(response, request);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`, requests };
}

export function formatCompletion(message: object, finishReason = 'stop'): string {
  return JSON.stringify({ choices: [{ finish_reason: finishReason, message }] });
}
