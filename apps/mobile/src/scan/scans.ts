import type { ActionResult, ScanDraft } from '@homnay/contracts';
import type { SelectQueryBuilder } from 'kysely';

import type {
  Database,
  DatabaseReader,
  ScanEdits,
  ScanFailure,
  StoreTransaction,
  Tables,
} from '../database';
import type { ImportedPhoto } from '../media';
import type { Services } from '../native';
import type { Session } from '../state';

interface ScanState extends Pick<Tables['scan'], 'status'> {
  reading: ScanDraft | null;
  edits: ScanEdits;
  failure: ScanFailure | null;
  result: ActionResult | null;
}

export type Scan = ScanState &
  Pick<Tables['scan'], 'id' | 'mediaUrl' | 'imageHash' | 'caption' | 'createdAt' | 'updatedAt'>;

/** A store transaction with the services that a change to a scan needs. */
export type ScanTransaction = StoreTransaction &
  Pick<Services, 'clock' | 'generateId' | 'isOnline'>;

/** Receives the scan as stored, and does nothing if its status has changed since the user's tap. */
export type ScanCommand<Result = unknown> = (
  transaction: ScanTransaction,
  scan: Scan
) => Promise<Result>;

export type ScanSession = Pick<Session, 'clock' | 'generateId' | 'isOnline' | 'store'>;

export interface ScanBatch {
  photos: ImportedPhoto[];
  caption: string;
  /** The scan that the batch is a retake of. It is discarded, and its edits carry over. */
  replacedScan?: Scan;
}

type ScanQuery = SelectQueryBuilder<Tables, 'scan', object>;

export async function findFirstScan(query: ScanQuery): Promise<Scan | null> {
  const row = await query.selectAll().limit(1).executeTakeFirst();
  if (!row) return null;
  const { readingJson, editsJson, failureJson, resultJson, ...columns } = row;
  return {
    ...columns,
    reading: readingJson,
    edits: editsJson,
    failure: failureJson,
    result: resultJson,
  };
}

export function findScan(db: DatabaseReader, scanId: string): Promise<Scan | null> {
  return findFirstScan(db.selectFrom('scan').where('id', '=', scanId));
}

export async function updateScan(
  { db, clock }: ScanTransaction,
  scan: Scan,
  { status, reading, edits, failure, result }: Partial<ScanState>
): Promise<void> {
  await db
    .updateTable('scan')
    .set({
      status,
      updatedAt: clock.now().getTime(),
      readingJson: reading && JSON.stringify(reading),
      editsJson: edits && JSON.stringify(edits),
      failureJson: failure && JSON.stringify(failure),
      resultJson: result && JSON.stringify(result),
    })
    .where('id', '=', scan.id)
    .execute();
}

export function runScanCommand<Result>(
  session: ScanSession,
  scanId: string,
  command: ScanCommand<Result>
): Promise<Result> {
  return session.store.runTransaction(async transaction => {
    const scan = await findScan(transaction.db, scanId);
    if (!scan) throw new Error(`No scan has id ${scanId}`);
    return command({ ...session, ...transaction }, scan);
  });
}

export async function editScan(
  transaction: ScanTransaction,
  scan: Scan,
  edits: ScanEdits
): Promise<void> {
  if (scan.status !== 'scanned') return;
  await updateScan(transaction, scan, { edits: { ...scan.edits, ...edits } });
}

export async function failScan(
  transaction: ScanTransaction,
  scan: Scan,
  failure: ScanFailure
): Promise<void> {
  if (scan.status !== 'queued') return;
  await updateScan(transaction, scan, { status: 'failed', failure });
}

export function cancelScan(transaction: ScanTransaction, scan: Scan): Promise<void> {
  return failScan(transaction, scan, { reason: 'cancelled', defects: [] });
}

export async function retryScan(transaction: ScanTransaction, scan: Scan): Promise<void> {
  if (scan.status !== 'failed') return;
  await updateScan(transaction, scan, { status: 'queued', failure: null });
}

export async function discardScan(transaction: ScanTransaction, scan: Scan): Promise<void> {
  if (scan.status !== 'failed' && scan.status !== 'scanned') return;
  await updateScan(transaction, scan, { status: 'discarded' });
}

export async function restoreScan(transaction: ScanTransaction, scan: Scan): Promise<void> {
  if (scan.status !== 'discarded') return;
  await updateScan(transaction, scan, { status: scan.reading ? 'scanned' : 'failed' });
}

export async function deleteDiscardedScans(db: Database): Promise<void> {
  await db.deleteFrom('scan').where('status', '=', 'discarded').execute();
}

/** Resolves with one scan id per photo. */
export function enqueueScans(
  session: ScanSession,
  { photos, caption, replacedScan }: ScanBatch
): Promise<string[]> {
  const now = session.clock.now().getTime();
  // Items belong to one reading, so they do not carry over.
  const { itemList, ...edits } = replacedScan?.edits ?? {};
  const rows = photos.map(({ mediaUrl, sha256 }, photoIndex) => ({
    id: session.generateId(),
    mediaUrl,
    imageHash: sha256,
    caption: caption.trim(),
    // Distinct timestamps keep the photos in the order in which they were picked.
    createdAt: now + photoIndex,
    updatedAt: now,
    status: 'queued' as const,
    editsJson: JSON.stringify(edits),
  }));
  return session.store.runTransaction(async transaction => {
    await transaction.db.insertInto('scan').values(rows).execute();
    if (replacedScan) await discardScan({ ...session, ...transaction }, replacedScan);
    return rows.map(row => row.id);
  });
}
