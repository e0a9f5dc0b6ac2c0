import {
  CREDIT_COSTS,
  getMediaId,
  type Account,
  type ChatContext,
  type ChatResponse,
} from '@homnay/contracts';
import { toLocalDateTime } from '@homnay/core';

import { ApiError, hasErrorCode, type ApiErrorCode } from '../api';
import type { DatabaseReader, ScanFailure } from '../database';
import { readAccount, saveAccount } from '../profile';
import type { Session } from '../state';
import { synchronizeRecords } from '../sync';
import { toScanEdits } from './draft';
import {
  failScan,
  findFirstScan,
  findScan,
  runScanCommand,
  updateScan,
  type Scan,
  type ScanSession,
  type ScanTransaction,
} from './scans';

export interface QueueSession extends ScanSession, Pick<Session, 'api' | 'appInfo' | 'photoStore'> {
  readContext: () => Promise<ChatContext>;
}

export type QueueBlocker = 'offline' | 'consent' | 'credits';

const FAILURE_REASONS: Partial<Record<ApiErrorCode, ScanFailure['reason']>> = {
  image_corrupt: 'corrupt',
  image_too_large: 'tooLarge',
  image_unsupported: 'unsupported',
  image_without_text: 'noText',
  insufficient_credits: 'credits',
  payload_too_large: 'tooLarge',
  timeout: 'timeout',
  unreachable: 'unreachable',
};

export function getQueueBlocker(account: Account | null, isOnline: boolean): QueueBlocker | null {
  if (!isOnline) return 'offline';
  if (!account?.consents.ai) return 'consent';
  return account.credits < CREDIT_COSTS.ocr ? 'credits' : null;
}

export function findNextScan(db: DatabaseReader): Promise<Scan | null> {
  return findFirstScan(
    db.selectFrom('scan').where('status', '=', 'queued').orderBy('updatedAt').orderBy('createdAt')
  );
}

async function isQueueBlocked({ isOnline, store }: QueueSession): Promise<boolean> {
  return getQueueBlocker(await readAccount(store.db), isOnline.getValue()) !== null;
}

function toScanFailure(error: unknown): ScanFailure {
  if (!(error instanceof ApiError)) return { reason: 'server', defects: [] };
  return { reason: FAILURE_REASONS[error.code] ?? 'server', defects: error.defects };
}

/** Aborts the request as soon as the scan leaves the queue. */
async function sendScan(
  { api, photoStore, readContext, store }: QueueSession,
  scan: Scan
): Promise<ChatResponse> {
  const controller = new AbortController();
  async function abortIfDequeued(): Promise<void> {
    if ((await findScan(store.db, scan.id))?.status !== 'queued') controller.abort();
  }
  const unsubscribe = store.commits.subscribe(({ tables }) => {
    if (tables.has('scan')) void abortIfDequeued();
  });
  try {
    // "Yesterday" in a caption counts from the day of the photo, however long it has been queued.
    const context = { ...(await readContext()), now: toLocalDateTime(new Date(scan.createdAt)) };
    await abortIfDequeued();
    return await api.sendChatRequest(
      {
        requestId: scan.id,
        text: scan.caption,
        inputMode: 'typed',
        history: [],
        summary: '',
        shouldRefreshSummary: false,
        context,
      },
      {
        appendImage: (form, field) =>
          photoStore.appendPhoto(form, field, getMediaId(scan.mediaUrl)),
        signal: controller.signal,
      }
    );
  } finally {
    unsubscribe();
  }
}

/** A caption only edits the draft. Its command is ignored, since the user has not seen the draft. */
async function saveResponse(
  transaction: ScanTransaction,
  scan: Scan,
  { account, draft, draftUpdate }: ChatResponse
): Promise<void> {
  if (!draft) throw new TypeError('The response to an image must have a draft');
  const captionEdits = toScanEdits(
    draftUpdate?.edits ?? {},
    'currency' in draft ? draft.currency.value : null
  );
  await saveAccount(transaction.db, account);
  await updateScan(transaction, scan, {
    status: 'scanned',
    reading: draft,
    edits: { ...captionEdits, ...scan.edits },
    failure: null,
  });
}

/** Sends the first queued photo. It stays queued for as long as there is a `QueueBlocker`. */
export async function processNextScan(session: QueueSession): Promise<void> {
  const scan = await findNextScan(session.store.db);
  if (!scan || (await isQueueBlocked(session))) return;
  try {
    const response = await sendScan(session, scan);
    await runScanCommand(session, scan.id, (...target) => saveResponse(...target, response));
  } catch (error) {
    // The cached account is outdated, and a pull refreshes it.
    if (hasErrorCode(error, 'insufficient_credits', 'consent_required'))
      await synchronizeRecords(session);
    if (hasErrorCode(error, 'cancelled') || (await isQueueBlocked(session))) return;
    await runScanCommand(session, scan.id, (...target) =>
      failScan(...target, toScanFailure(error))
    );
    if (!(error instanceof ApiError)) throw error;
  }
}
