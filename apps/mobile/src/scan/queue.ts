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
import { runSteps, type Session } from '../state';
import { synchronizeRecords } from '../sync';
import { toScanEdits } from './draft';
import {
  failScan,
  findFirstScan,
  findScan,
  runScanCommand,
  runScanTransaction,
  writeScanState,
  type Scan,
  type ScanSession,
  type ScanTransaction,
} from './scans';

interface QueueSession extends ScanSession, Pick<Session, 'api' | 'appInfo' | 'photoStore'> {
  readContext: () => Promise<ChatContext>;
}

type QueueBlocker = 'offline' | 'consent' | 'credits';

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

export function getQueueBlocker(
  { sentAt }: Pick<Scan, 'sentAt'>,
  account: Account | null,
  isOnline: boolean
): QueueBlocker | null {
  if (!isOnline) return 'offline';
  if (!account?.consents.ai) return 'consent';
  // A lost reply may have used the last credits, and the server repeats it whatever the balance.
  return sentAt === null && account.credits < CREDIT_COSTS.ocr ? 'credits' : null;
}

/**
 * Scans that were sent come first, so that one that waits for credits does not block them. Then comes
 * the newest: it is on screen, and the drafts that later appear above it do not move it.
 */
export function findNextScan(db: DatabaseReader): Promise<Scan | null> {
  return findFirstScan(
    db
      .selectFrom('scan')
      .where('status', '=', 'queued')
      .orderBy('sentAt', 'desc')
      .orderBy('postedAt', 'desc')
  );
}

async function isScanBlocked(
  { db, isOnline }: ScanTransaction,
  scan: Pick<Scan, 'sentAt'>
): Promise<boolean> {
  return getQueueBlocker(scan, await readAccount(db), isOnline.getValue()) !== null;
}

/** Sets `sentAt` before the request, since the app can be terminated during it. */
async function claimNextScan(transaction: ScanTransaction): Promise<Scan | null> {
  const scan = await findNextScan(transaction.db);
  if (!scan || (await isScanBlocked(transaction, scan))) return null;
  await writeScanState(transaction, scan, { sentAt: transaction.clock.now().getTime() });
  return scan;
}

function toScanFailure(error: unknown): ScanFailure {
  if (!(error instanceof ApiError)) return { reason: 'server', defects: [] };
  return { reason: FAILURE_REASONS[error.code] ?? 'server', defects: error.defects };
}

/** Aborts the request as soon as the scan leaves the queue, or `stopSignal` aborts. */
async function sendScan(
  { api, photoStore, readContext, store }: QueueSession,
  scan: Scan,
  stopSignal: AbortSignal
): Promise<ChatResponse> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  async function abortIfCancelled(): Promise<void> {
    if (stopSignal.aborted || (await findScan(store.db, scan.id))?.status !== 'queued') {
      abortRequest();
    }
  }
  stopSignal.addEventListener('abort', abortRequest);
  const unsubscribe = store.commits.subscribe(({ tables }) => {
    if (tables.has('scan')) void abortIfCancelled();
  });
  try {
    // "Yesterday" in a caption counts from the day of the photo, however long it has been queued.
    const context = { ...(await readContext()), now: toLocalDateTime(new Date(scan.createdAt)) };
    await abortIfCancelled();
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
    stopSignal.removeEventListener('abort', abortRequest);
  }
}

/**
 * A response is paid for, so it is kept even if Cancel came just before it. A caption only edits the
 * draft: its command is ignored, since the user has not seen the draft.
 */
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
  await writeScanState(transaction, scan, {
    status: 'scanned',
    reading: draft,
    edits: { ...captionEdits, ...scan.edits },
    failure: null,
  });
}

async function saveFailure(
  transaction: ScanTransaction,
  scan: Scan,
  error: unknown
): Promise<void> {
  // The server checks the balance only for a photo that it has not charged for.
  const sentAt = hasErrorCode(error, 'insufficient_credits') ? null : scan.sentAt;
  await writeScanState(transaction, scan, { sentAt });
  if (!(await isScanBlocked(transaction, { sentAt }))) {
    await failScan(transaction, scan, toScanFailure(error));
  }
}

/** Sends the first queued photo. It stays queued for as long as there is a `QueueBlocker`. */
export async function processNextScan(
  session: QueueSession,
  stopSignal: AbortSignal
): Promise<void> {
  const scan = await runScanTransaction(session, claimNextScan);
  if (!scan) return;
  try {
    const response = await sendScan(session, scan, stopSignal);
    await runScanCommand(session, scan.id, (...target) => saveResponse(...target, response));
  } catch (error) {
    if (hasErrorCode(error, 'cancelled')) return;
    const isAccountOutdated = hasErrorCode(error, 'insufficient_credits', 'consent_required');
    // The failure is saved even if the pull fails, or the photo would be uploaded again at once.
    await runSteps([
      async () => {
        if (isAccountOutdated) await synchronizeRecords(session);
      },
      () => runScanCommand(session, scan.id, (...target) => saveFailure(...target, error)),
    ]);
    if (!(error instanceof ApiError)) throw error;
  }
}
