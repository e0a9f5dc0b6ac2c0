import type { ScanEdits, ScanFailure } from '../database';
import type { ImportedPhoto } from '../media';
import {
  discardScan,
  findScan,
  runScanTransaction,
  type ScanSession,
  type ScanTransaction,
} from './scans';

export interface ScanBatch {
  photos: ImportedPhoto[];
  caption: string;
  /** The scan that the batch is a retake of. It is discarded, and its edits carry over. */
  replacedScanId?: string;
}

const OVERSIZED_FAILURE: ScanFailure = { reason: 'tooLarge', defects: [] };

/** Resolves with the edits that carry over. Items belong to one reading, so they do not. */
async function discardReplacedScan(
  transaction: ScanTransaction,
  scanId: string | undefined
): Promise<ScanEdits> {
  const scan = scanId && (await findScan(transaction.db, scanId));
  if (!scan) return {};
  await discardScan(transaction, scan);
  const { itemList, ...edits } = scan.edits;
  return edits;
}

/** Resolves with one scan id per photo. An oversized photo fails at once, without an upload. */
export function enqueueScans(
  session: ScanSession,
  { photos, caption, replacedScanId }: ScanBatch
): Promise<string[]> {
  return runScanTransaction(session, async transaction => {
    const now = session.clock.now().getTime();
    const edits = await discardReplacedScan(transaction, replacedScanId);
    const rows = photos.map(({ mediaUrl, sha256, isOversized }, photoIndex) => ({
      id: session.generateId(),
      mediaUrl,
      imageHash: sha256,
      caption: caption.trim(),
      createdAt: now,
      // Distinct timestamps keep the photos in the order in which they were picked.
      updatedAt: now + photoIndex,
      postedAt: now + photoIndex,
      status: isOversized ? ('failed' as const) : ('queued' as const),
      failureJson: isOversized ? JSON.stringify(OVERSIZED_FAILURE) : null,
      editsJson: JSON.stringify(edits),
    }));
    await transaction.db.insertInto('scan').values(rows).execute();
    return rows.map(row => row.id);
  });
}
