import { once } from 'node:events';
import { request as createRequest, type IncomingMessage } from 'node:http';

import { LIMITS } from '@homnay/contracts';
import { expect, it, onTestFinished } from 'vitest';

import { buildList, buildTransactionChange, TEXT_ANSWER } from '../support/server/fixtures';
import { startServerForFile } from '../support/server/hooks';

const MIB = 1024 * 1024;
const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=x';

const BODY_LIMITS = [
  ['POST /auth/link', JSON_TYPE, 64 * 1024],
  ['POST /auth/verify', JSON_TYPE, 64 * 1024],
  ['POST /billing/verify', JSON_TYPE, 64 * 1024],
  ['POST /diagnostics/crashes', JSON_TYPE, 64 * 1024],
  ['PUT /account/consents/ai', JSON_TYPE, 64 * 1024],
  ['POST /sync/push', JSON_TYPE, LIMITS.pushBytes],
  ['POST /chat', JSON_TYPE, MIB],
  ['POST /chat', MULTIPART_TYPE, LIMITS.imageBytes + MIB],
  ['POST /media', MULTIPART_TYPE, LIMITS.imageBytes + MIB],
] as const;

const server = await startServerForFile({ answerChatTurn: async () => TEXT_ANSWER });
const user = await server.signIn();

/** Sends the headers of a request whose body never ends. */
function openRequest(route: string, contentType: string, contentLength?: number) {
  const [method, path] = route.split(' ');
  const request = createRequest(server.url + path, {
    method,
    headers: {
      authorization: `Bearer ${user.sessionToken}`,
      'content-type': contentType,
      ...(contentLength && { 'content-length': contentLength }),
    },
  });
  // Either side may reset the unfinished request.
  request.on('error', () => {}).flushHeaders();
  onTestFinished(() => void request.destroy());
  return request;
}

async function readStatus(request: ReturnType<typeof openRequest>) {
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return response.statusCode;
}

it.each(BODY_LIMITS)(
  '%s refuses %s declared above %i bytes before it is sent',
  async (route, contentType, maxBytes) => {
    expect(await readStatus(openRequest(route, contentType, maxBytes + 1))).toBe(413);
  }
);

it.each(BODY_LIMITS)(
  '%s refuses chunked %s as soon as it passes %i bytes',
  async (route, contentType, maxBytes) => {
    const request = openRequest(route, contentType);
    request.write(Buffer.alloc(maxBytes + 1));
    expect(await readStatus(request)).toBe(413);
  }
);

it('refuses an upload while six of the maximum size are buffered, and still answers text', async () => {
  const image = Buffer.from('image');
  const getScanStatus = async () => (await user.sendChat({ image })).status;
  const uploads = buildList(7, () => openRequest('POST /chat', MULTIPART_TYPE));

  expect(await Promise.any(uploads.map(readStatus))).toBe(503);
  expect((await user.sendChat()).status).toBe(200);

  for (const upload of uploads) upload.destroy();
  await expect.poll(getScanStatus, { timeout: 20_000 }).toBe(200);
});

it('refuses a push while 31 of the maximum size are buffered', async () => {
  const pushes = buildList(32, () => openRequest('POST /sync/push', JSON_TYPE, LIMITS.pushBytes));
  expect(await Promise.any(pushes.map(readStatus))).toBe(503);

  for (const push of pushes) push.destroy();
  const getPushStatus = async () => (await user.pushItems(['x'.repeat(3 * MIB)])).status;
  await expect.poll(getPushStatus, { timeout: 20_000 }).toBe(200);
});

it.each([
  [LIMITS.imageBytes, 200],
  [LIMITS.imageBytes + 1, 413],
])('answers an image of %i bytes with %i', async (byteCount, expectedStatus) => {
  expect((await user.sendChat({ image: Buffer.alloc(byteCount) })).status).toBe(expectedStatus);
});

it.each([
  [LIMITS.messageLength, 200],
  [LIMITS.messageLength + 1, 400],
])('answers a message of %i characters with %i', async (length, expectedStatus) => {
  const history = buildList(LIMITS.contextMessageCount, () => ({
    role: 'user' as const,
    text: 'ở'.repeat(LIMITS.messageLength),
    template: null,
  }));
  expect((await user.sendChat({ text: 'ở'.repeat(length), history })).status).toBe(expectedStatus);
});

it('cuts a run of a million combining marks before normalizing it', async () => {
  const note = 'x' + '\u0301\u0323'.repeat(500_000);
  const author = await server.signIn();
  await author.pushItems([buildTransactionChange({ note })]);
  expect((await author.pullChanges())[0].payload.note).toHaveLength(31);
});

it.each([
  [LIMITS.pushItemCount, 200],
  [LIMITS.pushItemCount + 1, 400],
])('answers a push of %i items with %i', async (itemCount, expectedStatus) => {
  const items = buildList(itemCount, () => buildTransactionChange());
  expect((await user.pushItems(items)).status).toBe(expectedStatus);
});
