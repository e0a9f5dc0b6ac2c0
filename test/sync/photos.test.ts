import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getMediaId, LIMITS } from '@homnay/contracts';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { buildDelete, buildUpsert } from '../../apps/mobile/src/database';
import { deleteUnusedPhotos, uploadPendingPhotos } from '../../apps/mobile/src/media';
import { importPhoto, resolvePhotoUri } from '../../apps/mobile/src/media/photos';
import { readSyncBacklog } from '../../apps/mobile/src/sync';
import { renderReceipt } from '../../dev/samples';
import { connectPhone, type ConnectedPhone, type Interceptor } from '../support/connectPhone';
import { createTestSession, dropRequest } from '../support/phone';
import { buildTestTransaction } from '../support/records';
import { generateEmail, startTestServer, type TestServer } from '../support/server/testServer';

let server: TestServer;
let image: Buffer;
let email: string;
let phone: ConnectedPhone;

beforeAll(async () => {
  server = await startTestServer();
  image = await renderReceipt([['Total', '1.00']]);
});
afterAll(() => server.close());
beforeEach(async () => {
  email = generateEmail();
  phone = await connectPhone(server, email);
});

/** Imports `bytes` from a temporary file, and deletes that file as the system would. */
async function pickPhoto(bytes: Buffer) {
  const directory = await mkdtemp(path.join(tmpdir(), 'homnay-picker-'));
  const uri = path.join(directory, 'photo.jpg');
  await writeFile(uri, bytes);
  return importPhoto(phone, { uri }).finally(() => rm(directory, { recursive: true }));
}

async function attachPhoto(bytes: Buffer) {
  const { mediaUrl: receiptUrl } = await pickPhoto(bytes);
  const transaction = buildTestTransaction({ id: phone.generateId(), receiptUrl });
  await phone.store.writeRecords([buildUpsert('transaction', transaction)]);
  return receiptUrl;
}

it('uploads a photo once after it was attached offline and the app restarted', async () => {
  const mediaUrl = await attachPhoto(image);
  phone.interceptors.set('/media', dropRequest);
  await expect(uploadPendingPhotos(phone)).rejects.toMatchObject({ code: 'unreachable' });
  await phone.store.close();

  const restartedPhone = await createTestSession(phone);
  await deleteUnusedPhotos(restartedPhone);
  await uploadPendingPhotos(restartedPhone);
  const secondUpload = vi.fn<Interceptor>();
  phone.interceptors.set('/media', secondUpload);
  await uploadPendingPhotos(restartedPhone);

  expect(secondUpload).not.toHaveBeenCalled();
  expect(await resolvePhotoUri(await connectPhone(server, email), mediaUrl)).not.toBeNull();
});

it('never uploads a photo that no record shows, and deletes it at launch', async () => {
  const { mediaUrl: unusedUrl } = await pickPhoto(image);
  const attachedUrl = await attachPhoto(image);

  await uploadPendingPhotos(phone);
  await deleteUnusedPhotos(phone);

  expect(await phone.photoStore.listMediaIds()).toEqual([getMediaId(attachedUrl)]);
  await expect(resolvePhotoUri(phone, unusedUrl)).rejects.toThrow('404');
});

it('keeps a photo that is imported during the clean-up', async () => {
  const { listMediaIds } = phone.photoStore;
  let importedUrl = '';
  phone.photoStore.listMediaIds = () =>
    listMediaIds().finally(async () => (importedUrl = (await pickPhoto(image)).mediaUrl));

  await deleteUnusedPhotos(phone);

  expect(await listMediaIds()).toEqual([getMediaId(importedUrl)]);
});

it('serves a photo whose record is undone during the upload and then saved again', async () => {
  const { mediaUrl: receiptUrl } = await pickPhoto(image);
  const saveTransaction = (id: string) =>
    phone.store.writeRecords([
      buildUpsert('transaction', buildTestTransaction({ id, receiptUrl })),
    ]);
  await saveTransaction('undone');
  phone.interceptors.set('/media', async forwardRequest => {
    await phone.store.writeRecords([buildDelete('transaction', 'undone')]);
    return dropRequest(forwardRequest);
  });
  await expect(uploadPendingPhotos(phone)).rejects.toMatchObject({ code: 'unreachable' });

  await saveTransaction('confirmed');
  await uploadPendingPhotos(phone);

  expect(await resolvePhotoUri(await connectPhone(server, email), receiptUrl)).not.toBeNull();
});

it('reports a file that the server refuses and uploads the others', async () => {
  const refusedUrl = await attachPhoto(Buffer.from('not an image'));
  await attachPhoto(image);

  await uploadPendingPhotos(phone);

  const queuedTransactionCount = 2;
  expect(await readSyncBacklog(phone.store.db)).toMatchObject({
    unsyncedCount: queuedTransactionCount + 1,
    rejectedMediaUrls: [refusedUrl],
  });
});

it.each([
  [LIMITS.imageBytes, false],
  [LIMITS.imageBytes + 1, true],
])('imports a photo of %d bytes with isOversized %s', async (sizeBytes, isOversized) => {
  expect(await pickPhoto(Buffer.alloc(sizeBytes))).toMatchObject({ isOversized });
});
