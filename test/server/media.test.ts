import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { deleteExpiredData } from '@homnay/server';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import {
  buildList,
  buildTombstone,
  buildTransactionChange,
  createBlankImage,
} from '../support/server/fixtures';
import { startServerForFile } from '../support/server/hooks';
import { queueOnUserLock } from '../support/server/locks';
import type { TestUser } from '../support/server/testServer';

const server = await startServerForFile();
const photo = await createBlankImage().png().toBuffer();

function listFiles(user: TestUser) {
  return readdir(path.join(server.mediaDirectory, user.id));
}

async function runCleanupAfterDays(dayCount: number) {
  server.clock.advance(dayCount * 24 * 60 * 60_000);
  await deleteExpiredData(server.services);
}

describe('upload', () => {
  it('stores an upright JPEG without location metadata', async () => {
    const user = await server.signIn();
    const sidewaysPhoto = await createBlankImage(200, 200)
      .extend({ left: 100, background: 'black' })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '21/1 1/1 42/1' } })
      .jpeg()
      .toBuffer();

    const { body } = await user.uploadPhoto(sidewaysPhoto);
    const { bytes, headers } = await user.send(`GET ${body.url}`);

    const { format, width, height, exif } = await sharp(bytes).metadata();
    expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 200, height: 300 });
    expect(headers.get('content-type')).toBe('image/jpeg');
    const pixels = await sharp(bytes).greyscale().raw().toBuffer();
    expect({ topRight: pixels[199], bottomRight: pixels.at(-1) }).toEqual({
      topRight: 0,
      bottomRight: 255,
    });
  });

  it('keeps the first file of an id that is uploaded again', async () => {
    const user = await server.signIn();
    const id = randomUUID();
    const responses = await Promise.all(buildList(3, () => user.uploadPhoto(photo, id)));
    responses.push(await user.uploadPhoto(await createBlankImage(50, 50).png().toBuffer(), id));

    expect(responses.map(({ body }) => body.url)).toEqual(Array(4).fill(`/media/${id}`));
    expect(await listFiles(user)).toHaveLength(1);
    expect((await sharp((await user.send(`GET /media/${id}`)).bytes).metadata()).width).toBe(300);
  });

  it('answers 404 for a file that is missing from the store, and accepts it again', async () => {
    const user = await server.signIn();
    const id = randomUUID();
    await user.uploadPhoto(photo, id);
    await server.services.mediaStore.deleteFile({ userId: user.id, id });
    expect((await user.send(`GET /media/${id}`)).status).toBe(404);

    await user.uploadPhoto(photo, id);
    expect((await user.send(`GET /media/${id}`)).status).toBe(200);
  });

  it.each([
    ['HTML', '<script>alert(1)</script>'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['an empty file', ''],
  ])('refuses %s and stores nothing', async (_name, content) => {
    const user = await server.signIn();
    const id = randomUUID();
    expect((await user.uploadPhoto(Buffer.from(content), id)).status).toBe(415);
    expect((await user.send(`GET /media/${id}`)).status).toBe(404);
  });

  it('refuses an id that is a path', async () => {
    const user = await server.signIn();
    expect((await user.uploadPhoto(photo, '../outside')).status).toBe(400);
    expect((await user.send('GET /media/..%2Foutside')).status).toBe(400);
  });
});

describe('clean-up', () => {
  it('deletes a file 30 days after its last reference', async () => {
    const user = await server.signIn();
    const receiptUrl = (await user.uploadPhoto(photo)).body.url;
    const [first, second] = buildList(2, () => buildTransactionChange({ receiptUrl }));
    await user.pushItems([first, second]);
    await user.pushItems([buildTombstone(first)]);
    await runCleanupAfterDays(0);
    await runCleanupAfterDays(40);

    await user.pushItems([buildTombstone(second)]);
    await runCleanupAfterDays(0);
    await runCleanupAfterDays(29);
    expect((await user.send(`GET ${receiptUrl}`)).status).toBe(200);

    await runCleanupAfterDays(2);
    expect((await user.send(`GET ${receiptUrl}`)).status).toBe(404);
    expect(await listFiles(user)).toEqual([]);
  });

  it('keeps a file whose first reference arrives late, and deletes one that gets none', async () => {
    const user = await server.signIn();
    const photoUrl = (await user.uploadPhoto(photo)).body.url;
    await user.uploadPhoto(photo);
    await runCleanupAfterDays(0);
    await runCleanupAfterDays(29);

    const payload = {
      relationshipId: 'relationship',
      title: 'Trip',
      date: '2027-01-01',
      note: '',
      photoUrl,
      milestone: false,
    };
    await user.pushItems([{ entity: 'memory', id: 'a', updatedAt: 1, deletedAt: null, payload }]);
    await runCleanupAfterDays(40);

    expect((await user.send(`GET ${photoUrl}`)).status).toBe(200);
    expect(await listFiles(user)).toHaveLength(1);
  });

  it.each([
    ['an upload', (user: TestUser, id: string) => user.uploadPhoto(photo, id)],
    [
      'a push',
      (user: TestUser, id: string) =>
        user.pushItems([buildTransactionChange({ receiptUrl: `/media/${id}` })]),
    ],
  ])('keeps an expired file when %s commits during the run', async (_name, sendRequest) => {
    const user = await server.signIn();
    const id = randomUUID();
    await user.uploadPhoto(photo, id);
    await runCleanupAfterDays(0);

    await queueOnUserLock<unknown>(server, user.id, [
      () => sendRequest(user, id),
      () => runCleanupAfterDays(31),
    ]);

    expect((await user.send(`GET /media/${id}`)).status).toBe(200);
  });

  it('continues after a file that cannot be deleted, and retries it on the next run', async () => {
    const user = await server.signIn();
    await Promise.all(buildList(3, () => user.uploadPhoto(photo)));
    await runCleanupAfterDays(0);
    const { mediaStore } = server.services;
    const deleteFile = vi.spyOn(mediaStore, 'deleteFile').mockRejectedValue(new Error('EIO'));
    onTestFinished(() => deleteFile.mockRestore());

    await runCleanupAfterDays(31);
    expect(deleteFile.mock.calls.filter(([key]) => key.userId === user.id)).toHaveLength(3);

    deleteFile.mockRestore();
    await runCleanupAfterDays(0);
    expect(await listFiles(user)).toEqual([]);
  });
});
