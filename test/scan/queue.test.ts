import {
  ERROR_STATUSES,
  type ChatRequest,
  type ChatResponse,
  type ErrorCode,
} from '@homnay/contracts';
import { expect, it, vi } from 'vitest';

import { readAccount } from '../../apps/mobile/src/profile';
import { findOpenDraft } from '../../apps/mobile/src/scan';
import { enqueueScans } from '../../apps/mobile/src/scan/batches';
import { processNextScan } from '../../apps/mobile/src/scan/queue';
import { cancelScan, retryScan } from '../../apps/mobile/src/scan/scans';
import { buildTestReading } from '../support/scan';
import { buildTestPhoto, createScanPhone, TEST_ACCOUNT } from './scanPhone';

const DAY_MS = 86_400_000;

function buildScanResponse(overrides: Partial<ChatResponse> = {}) {
  return Response.json({
    reply: { messageKey: 'imageScanned', parameters: {} },
    actions: [],
    query: null,
    summary: null,
    draftUpdate: null,
    draft: buildTestReading(),
    account: { ...TEST_ACCOUNT, credits: 8 },
    ...overrides,
  } satisfies ChatResponse);
}

function buildErrorResponse(code: ErrorCode) {
  return Response.json({ error: { code, message: code } }, { status: ERROR_STATUSES[code] });
}

async function createQueue() {
  const respond = vi.fn<(request: ChatRequest, signal: AbortSignal) => Promise<Response>>(
    async () => buildScanResponse()
  );
  const phone = await createScanPhone({
    fetch: async (_url, init) =>
      init?.body instanceof FormData
        ? respond(JSON.parse(init.body.get('request') as string), init.signal as AbortSignal)
        : buildErrorResponse('upstream_failed'),
  });
  const stopController = new AbortController();
  return {
    ...phone,
    respond,
    stopQueue: () => stopController.abort(),
    processScan: () => processNextScan(phone.session, stopController.signal),
  };
}

it('sends nothing offline, without consent or below 2 credits, and keeps the photo queued', async () => {
  const queue = await createQueue();
  const scanId = await queue.enqueuePhoto();
  queue.session.isOnline.setValue(false);
  await queue.processScan();
  queue.session.isOnline.setValue(true);
  for (const account of [{ consents: { ai: false, diagnostics: true } }, { credits: 1 }]) {
    await queue.setAccount(account);
    await queue.processScan();
  }
  expect(queue.respond).not.toHaveBeenCalled();

  await queue.setAccount({ credits: 2 });
  await queue.processScan();
  expect(await queue.findScan(scanId)).toMatchObject({ status: 'scanned' });
  expect(await readAccount(queue.store.db)).toMatchObject({ credits: 8 });
});

it('starts with the last photo, continues after a failure, and retries with the same requestId', async () => {
  const queue = await createQueue();
  const [firstId, lastId = ''] = await enqueueScans(queue.session, {
    photos: [buildTestPhoto(), buildTestPhoto()],
    caption: '',
  });
  queue.respond.mockResolvedValueOnce(buildErrorResponse('timeout'));
  await queue.processScan();
  await queue.processScan();
  expect(await queue.findScan(lastId)).toMatchObject({
    status: 'failed',
    failure: { reason: 'timeout' },
  });

  await queue.runCommand(lastId, retryScan);
  await queue.processScan();
  expect(queue.respond.mock.calls.map(([request]) => request.requestId)).toEqual([
    lastId,
    firstId,
    lastId,
  ]);
  expect(await queue.findScan(lastId)).toMatchObject({ status: 'scanned', failure: null });
});

it('opens no draft until the last photo is read, and keeps it open as others arrive', async () => {
  const queue = await createQueue();
  await queue.addDraft();
  const photos = [buildTestPhoto(), buildTestPhoto()];
  const [, lastId] = await enqueueScans(queue.session, { photos, caption: '' });
  expect(await findOpenDraft(queue.store.db)).toBeNull();
  await queue.processScan();
  queue.session.clock.advance(1000);
  await queue.processScan();
  expect(await findOpenDraft(queue.store.db)).toMatchObject({ scanId: lastId });
});

it('keeps a photo queued when the connection drops during its request', async () => {
  const queue = await createQueue();
  const scanId = await queue.enqueuePhoto();
  queue.respond.mockImplementationOnce(async () => {
    queue.session.isOnline.setValue(false);
    throw new TypeError('Network request failed');
  });
  await queue.processScan();
  expect(await queue.findScan(scanId)).toMatchObject({ status: 'queued' });
});

it('aborts the request of a cancelled scan', async () => {
  const queue = await createQueue();
  const scanId = await queue.enqueuePhoto();
  queue.respond.mockImplementationOnce((_request, signal) => {
    void queue.runCommand(scanId, cancelScan);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
  await queue.processScan();
  expect(await queue.findScan(scanId)).toMatchObject({
    status: 'failed',
    failure: { reason: 'cancelled' },
  });
});

it('aborts the request when the queue stops, and keeps the photo queued', async () => {
  const queue = await createQueue();
  const scanId = await queue.enqueuePhoto();
  queue.respond.mockImplementationOnce(async (_request, signal) => {
    queue.stopQueue();
    signal.throwIfAborted();
    return buildScanResponse();
  });
  await queue.processScan();
  expect(await queue.findScan(scanId)).toMatchObject({ status: 'queued' });
});

it('fetches a lost reply that used the last credits, ahead of a photo that needs more', async () => {
  const queue = await createQueue();
  const chargedId = await queue.enqueuePhoto();
  queue.respond.mockRejectedValueOnce(new TypeError('Network request failed'));
  await queue.processScan();
  await queue.setAccount({ credits: 0 });
  await queue.runCommand(chargedId, retryScan);
  const unsentId = await queue.enqueuePhoto();
  await queue.processScan();
  expect(await queue.findScan(chargedId)).toMatchObject({ status: 'scanned' });
  expect(await queue.findScan(unsentId)).toMatchObject({ status: 'queued' });
});

it.each([
  [0, 'queued'],
  [10, 'failed'],
])(
  'does not resend after a 402 and a failed pull, with %d cached credits',
  async (credits, expectedStatus) => {
    const queue = await createQueue();
    const scanId = await queue.enqueuePhoto();
    queue.respond.mockImplementation(async () => {
      await queue.setAccount({ credits });
      return buildErrorResponse('insufficient_credits');
    });
    await expect(queue.processScan()).rejects.toMatchObject({ code: 'upstream_failed' });
    await queue.processScan();
    expect(queue.respond).toHaveBeenCalledOnce();
    expect(await queue.findScan(scanId)).toMatchObject({ status: expectedStatus });
  }
);

it('fails an oversized photo without sending it', async () => {
  const queue = await createQueue();
  const scanId = await queue.enqueuePhoto('', { ...buildTestPhoto(), isOversized: true });
  await queue.processScan();
  expect(queue.respond).not.toHaveBeenCalled();
  expect(await queue.findScan(scanId)).toMatchObject({ failure: { reason: 'tooLarge' } });
});

it('reads a caption as of the day of the photo, and ignores its command', async () => {
  const queue = await createQueue();
  const scanId = await queue.enqueuePhoto('50k yesterday, save it');
  queue.session.clock.advance(3 * DAY_MS);
  queue.respond.mockResolvedValueOnce(
    buildScanResponse({ draftUpdate: { edits: { amountMinor: 50_000 }, command: 'confirm' } })
  );
  await queue.processScan();
  expect(queue.respond.mock.calls[0]?.[0].context.now).toBe('2027-03-10T14:30');
  expect(await queue.readDraft(scanId)).toMatchObject({ total: { value: 50_000 } });
  expect(await queue.listTransactions()).toEqual([]);
});

it('carries typed values over to a retake', async () => {
  const queue = await createQueue();
  const scanId = await queue.addDraft();
  await queue.editDraft(scanId, { total: { amountMinor: 50_000, currency: 'VND' } });
  const [retakeId = ''] = await enqueueScans(queue.session, {
    photos: [buildTestPhoto()],
    caption: '',
    replacedScanId: scanId,
  });
  await queue.processScan();
  expect(await queue.findScan(scanId)).toMatchObject({ status: 'discarded' });
  expect(await queue.readDraft(retakeId)).toMatchObject({ total: { value: 50_000 } });
});

it('keeps a draft that was saved while its retake was being taken', async () => {
  const queue = await createQueue();
  const replacedScanId = await queue.addDraft();
  await queue.confirmDraft(replacedScanId);
  await enqueueScans(queue.session, { photos: [buildTestPhoto()], caption: '', replacedScanId });
  expect(await queue.findScan(replacedScanId)).toMatchObject({ status: 'saved' });
});
