import { toOpenDraft, type DraftUpdate } from '@homnay/contracts';
import type { TFunction } from 'i18next';

import type { DatabaseReader, DraftTarget, StoreTransaction } from '../database';
import { toScanEdits } from './draft';
import { readDraft } from './readDraft';
import { confirmDraft, type ConfirmOutcome } from './saveDraft';
import { discardScan, findFirstScan, findScan, updateScan, type ScanSession } from './scans';

/** `scan.outcomes.<outcome>` is the reply for every outcome but `updated`. */
type DraftUpdateOutcome = ConfirmOutcome | 'updated' | 'discarded';

async function hasActionSince(db: DatabaseReader, timestamp: number): Promise<boolean> {
  const message = await db
    .selectFrom('chatMessage')
    .select('id')
    .where('createdAt', '>', timestamp)
    .where(({ eb, fn }) => eb(fn('json_array_length', ['actions']), '>', 0))
    .limit(1)
    .executeTakeFirst();
  return message !== undefined;
}

/**
 * Finds the draft of the photo that the user last sent or edited. Once anything else has been saved,
 * "it was 54k" could mean that record instead, so no draft is open.
 */
export async function findOpenDraft(db: DatabaseReader): Promise<DraftTarget | null> {
  const scan = await findFirstScan(
    db
      .selectFrom('scan')
      .where('status', 'not in', ['failed', 'discarded'])
      .orderBy('updatedAt', 'desc')
  );
  if (!scan || (await hasActionSince(db, scan.updatedAt))) return null;
  const draft = await readDraft(db, scan);
  return draft && { scanId: scan.id, openDraft: toOpenDraft(draft) };
}

/** Also moves the draft to the end of the chat, where the user sees what the message changed. */
export async function applyDraftUpdate(
  storeTransaction: StoreTransaction,
  { t, ...services }: Omit<ScanSession, 'store'> & { t: TFunction },
  { scanId, openDraft }: DraftTarget,
  update: DraftUpdate
): Promise<DraftUpdateOutcome> {
  const transaction = { ...services, ...storeTransaction };
  const scan = await findScan(transaction.db, scanId);
  const draft = scan && (await readDraft(transaction.db, scan));
  if (!draft) return 'closed';

  // The amount is in the currency of the request, which the user may have changed since.
  const currency = openDraft.kind === 'transaction' ? openDraft.currency : null;
  const edits = { ...scan.edits, ...toScanEdits(update.edits, currency) };
  await updateScan(transaction, scan, { edits, postedAt: services.clock.now().getTime() });
  if (update.command === null) return 'updated';
  if (update.command === 'discard') {
    await discardScan(transaction, scan);
    return 'discarded';
  }
  // The card has shown the duplicate of the draft as it was before these edits.
  return confirmDraft(
    transaction,
    { ...scan, edits },
    { t, acknowledgedDuplicateId: draft.duplicate?.id }
  );
}
