import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { chatResponseSchema, LIMITS } from '@homnay/contracts';
import { expect, it } from 'vitest';

import { renderReceipt } from '../../dev/samples';
import { buildList, createBlankImage } from '../support/server/fixtures';
import { startServerForFile } from '../support/server/hooks';

const server = await startServerForFile({ ocr: { workerCount: 1, maxQueueSize: 1 } });
const image = await renderReceipt(['CORNER SHOP', ['Milk', '$12.50'], ['TOTAL', '$12.50']]);

it('returns one draft and charges once for a requestId that is sent twice', async () => {
  const user = await server.signIn(undefined, { credits: 10 });
  const request = { requestId: randomUUID(), image };
  const { body } = await user.sendChat(request);

  expect(chatResponseSchema.parse(body)).toMatchObject({
    reply: { messageKey: 'imageScanned' },
    actions: [],
    draft: { kind: 'receipt', total: { value: 1250 } },
    account: { credits: 8 },
  });
  expect((await user.sendChat(request)).body).toEqual(body);
  expect(await readdir(server.mediaDirectory)).toEqual([]);
});

it.each([
  ['a PDF', 'image_unsupported', () => Buffer.from('%PDF-1.7')],
  ['a truncated image', 'image_corrupt', () => image.subarray(0, image.length / 2)],
  ['an image above 20 MiB', 'image_too_large', () => Buffer.alloc(LIMITS.imageBytes + 1, image)],
  [
    'an image above 64 megapixels',
    'image_too_large',
    () => createBlankImage(8001, 8000).png({ compressionLevel: 1 }).toBuffer(),
  ],
  ['a blank image', 'image_without_text', () => createBlankImage().jpeg().toBuffer()],
])('refuses %s with %s, free of charge', async (_name, expectedCode, createImage) => {
  const user = await server.signIn();
  expect((await user.sendChat({ image: await createImage() })).body.error.code).toBe(expectedCode);
  expect((await user.getAccount()).credits).toBe(30);
});

it('answers 503 with Retry-After when the queue is full, and charges only the replies', async () => {
  const user = await server.signIn();
  const responses = await Promise.all(buildList(12, () => user.sendChat({ image })));
  const refusals = responses.filter(({ status }) => status !== 200);

  expect(refusals).not.toEqual([]);
  for (const { status, headers } of refusals) {
    expect([status, headers.get('retry-after')]).toEqual([503, '5']);
  }
  expect((await user.getAccount()).credits).toBe(30 - 2 * (12 - refusals.length));
});
