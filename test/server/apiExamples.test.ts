import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { startServerForTest } from '../support/server/hooks';

it('accepts the example requests of docs/api.md from a new user', async () => {
  const page = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');
  const server = await startServerForTest();
  const user = await server.signIn(undefined, { consents: {} });

  const responses: Record<string, unknown> = {};
  for (const [, route, body] of page.matchAll(/```http\n(.+)\n([^`]+)```/g)) {
    responses[route] = await user.send(route, JSON.parse(body));
  }

  expect(responses).toMatchObject({
    'POST /auth/link': { status: 204 },
    'POST /sync/push': { body: { rejected: [] } },
    'PUT /account/consents/ai': { body: { consents: { ai: true } } },
    'POST /chat': { body: { actions: [{ amountMinor: 30_000, categoryId: 'expense:food' }] } },
  });
});
