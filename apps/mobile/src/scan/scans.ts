import type { ScanDraft } from '@homnay/contracts';
import { sql, type SelectQueryBuilder } from 'kysely';

import type {
  Database,
  DatabaseReader,
  ScanEdits,
  ScanFailure,
  ScanResult,
  StoreTransaction,
  Tables,
} from '../database';
import type { Services } from '../native';
import type { Session } from '../state';

interface ScanState extends Pick<Tables['scan'], 'status' | 'updatedAt' | 'postedAt' | 'sentAt'> {
  reading: ScanDraft | null;
  edits: ScanEdits;
  failure: ScanFailure | null;
  result: ScanResult | null;
}

export type Scan = ScanState &
  Pick<Tables['scan'], 'id' | 'mediaUrl' | 'imageHash' | 'caption' | 'createdAt'>;

/** A store transaction with the services that a change to a scan needs. */
export type ScanTransaction = StoreTransaction &
  Pick<Services, 'clock' | 'generateId' | 'isOnline'>;

/** Receives the scan as stored, and does nothing if its status has changed since the user's tap. */
export type ScanCommand<Result = unknown> = (
  transaction: ScanTransaction,
  scan: Scan
) => Promise<Result>;

export type ScanSession = Pick<Session, 'clock' | 'generateId' | 'isOnline' | 'store'>;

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

export async function writeScanState(
  { db }: ScanTransaction,
  scan: Scan,
  { reading, edits, failure, result, ...columns }: Partial<ScanState>
): Promise<void> {
  await db
    .updateTable('scan')
    .set({
      ...columns,
      readingJson: reading && JSON.stringify(reading),
      editsJson: edits && JSON.stringify(edits),
      failureJson: failure && JSON.stringify(failure),
      resultJson: result && JSON.stringify(result),
    })
    .where('id', '=', scan.id)
    .execute();
}

/** Writes a change that the user made. */
export function updateScan(
  transaction: ScanTransaction,
  scan: Scan,
  state: Partial<ScanState>
): Promise<void> {
  const updatedAt = transaction.clock.now().getTime();
  return writeScanState(transaction, scan, { ...state, updatedAt });
}

export function runScanTransaction<Result>(
  session: ScanSession,
  run: (transaction: ScanTransaction) => Promise<Result>
): Promise<Result> {
  return session.store.runTransaction(transaction => run({ ...session, ...transaction }));
}

export function runScanCommand<Result>(
  session: ScanSession,
  scanId: string,
  command: ScanCommand<Result>
): Promise<Result> {
  return runScanTransaction(session, async transaction => {
    const scan = await findScan(transaction.db, scanId);
    if (!scan) throw new Error(`No scan has id ${scanId}`);
    return command(transaction, scan);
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

/** Deletes the discarded scans, and the saved ones whose records have all been deleted. */
export async function deleteObsoleteScans(db: Database): Promise<void> {
  const hasRecord = sql<boolean>`exists (
    select 1 from json_each(resultJson, '$.recordIds')
    where value in (select id from "transaction") or value in (select id from event)
  )`;
  await db
    .deleteFrom('scan')
    .where(eb =>
      eb('status', '=', 'discarded').or(eb('status', '=', 'saved').and(eb.not(hasRecord)))
    )
    .execute();
}
