import { randomUUID } from 'node:crypto';

import { errorResponseSchema } from '@homnay/contracts';
import { describe, expect, it } from 'vitest';

import { createFakePurchase } from '../../dev/server/client';
import { buildForm } from '../support/server/client';
import { buildChatRequest, buildTransactionChange, CRASH_REPORT } from '../support/server/fixtures';
import { startServerForFile } from '../support/server/hooks';

const server = await startServerForFile();
const user = await server.signIn(undefined, {
  credits: 1000,
  consents: { ai: true, diagnostics: true },
});

const VALID_BODIES = {
  'POST /auth/link': { email: 'user@example.com', language: 'vi' },
  'POST /auth/verify': { token: 'token', email: 'user@example.com' },
  'POST /billing/verify': createFakePurchase('credits_100'),
  'POST /chat': buildChatRequest(),
  'POST /diagnostics/crashes': CRASH_REPORT,
  'POST /sync/push': { items: [buildTransactionChange()] },
  'PUT /account/consents/ai': { isGranted: true },
};

const MALFORMED_BODIES = [
  undefined,
  '{"items": [',
  'null',
  '{}',
  '['.repeat(20_000) + ']'.repeat(20_000),
  new Uint8Array([0xff, 0xfe, 0, 0xc3]),
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
  '--x\r\n invalid header\r\n\r\n1\r\n'.repeat(3) + '--x--\r\n',
  '--x\r\nContent-Disposition: form-data; name=""\r\n\r\n1\r\n'.repeat(1000) + '--x--\r\n',
  '--x\r\nContent-Disposition: form-data; name="id"\r\nContent-Type: text/plain; charset=unknown\r\n\r\n1\r\n--x--\r\n',
];

const CONTENT_TYPES = [
  'application/json',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
];

const UNEXPECTED_VALUES = [null, -1, 1e308, '', '\0\ud800', '__proto__', [[]]];

/** Yields copies of `value` in which one node, at any depth, is `replacement`. */
function* replaceEachNode(value: unknown, replacement: unknown): Generator<unknown> {
  yield replacement;
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) {
    for (const variant of replaceEachNode(child, replacement)) {
      yield Object.assign(structuredClone(value), { [key]: variant });
    }
  }
}

describe('answers 400 to', () => {
  it.each([...Object.keys(VALID_BODIES), 'POST /media'])('a malformed body on %s', async route => {
    for (const contentType of CONTENT_TYPES) {
      for (const body of MALFORMED_BODIES) {
        const headers = { 'content-type': contentType };
        const response = await user.send(route, undefined, { body, headers });
        expect(errorResponseSchema.parse(response.body).error.code).toBe('invalid_request');
      }
    }
  });

  const image = Buffer.from('image');
  const request = JSON.stringify(buildChatRequest());

  it.each([
    ['POST /chat', 'no image', buildForm({ request })],
    ['POST /chat', 'no request', buildForm({ image })],
    ['POST /chat', 'text as the image', buildForm({ request, image: 'text' })],
    ['POST /chat', 'invalid JSON as the request', buildForm({ request: '{', image })],
    ['POST /chat', 'a blank message', buildChatRequest({ text: ' \n' })],
    ['POST /media', 'no id', buildForm({ file: image })],
    ['POST /media', 'no file', buildForm({ id: randomUUID() })],
    ['PUT /account/consents/plan', 'an unknown consent', { isGranted: true }],
  ])('%s with %s', async (route, _name, body) => {
    expect((await user.send(route, body)).status).toBe(400);
  });

  it.each([
    'GET /auth/open',
    'GET /auth/open?token="><script>',
    'GET /media/%00',
    'GET /media/%E0%A4%A',
    'GET /sync/pull?since=-1',
    'GET /sync/pull?since=1e30',
    'GET /sync/pull?since=2027-01-01',
  ])('%s', async route => {
    expect((await user.send(route)).status).toBe(400);
  });
});

it.each(Object.entries(VALID_BODIES))(
  'never answers 5xx to one unexpected value on %s',
  async (route, validBody) => {
    for (const value of UNEXPECTED_VALUES) {
      for (const body of replaceEachNode(validBody, value)) {
        expect((await user.send(route, body)).status, JSON.stringify(body)).toBeLessThan(500);
      }
    }
  }
);

it('answers an unknown route with a JSON 404', async () => {
  expect((await user.send('PATCH /chat')).body.error.code).toBe('not_found');
});
