import { LIMITS, type Transaction } from '@homnay/contracts';
import type { TFunction } from 'i18next';

import { undoAction } from '../actions';
import { buildEvent } from '../calendar';
import { buildUpsert, listRecordsById, type ScanResult } from '../database';
import { buildTransaction, resolveWallet } from '../finance';
import { getFullText } from './draft';
import { canAttachReceipt } from './duplicates';
import {
  readDraft,
  type DraftBlocker,
  type EventDraftView,
  type TransactionDraftView,
} from './readDraft';
import { updateScan, type Scan, type ScanTransaction } from './scans';

/** `closed` means that the draft was already saved or discarded. */
export type ConfirmOutcome = 'saved' | 'closed' | 'duplicate' | DraftBlocker;

interface ConfirmOptions {
  t: TFunction;
  /** The record of the duplicate warning that the user saw. Any other match prevents the save. */
  acknowledgedDuplicateId: string | undefined;
}

type SavedRecords = Omit<ScanResult, 'executedAt'>;

type ReceiptFields = Pick<
  Transaction,
  'imageHash' | 'lineItems' | 'receiptText' | 'receiptUrl' | 'scannedMerchant'
>;

function getReceiptFields({ items, reading, scan }: TransactionDraftView): ReceiptFields {
  return {
    imageHash: scan.imageHash,
    lineItems: items,
    receiptText: getFullText(reading).slice(0, LIMITS.receiptTextLength),
    receiptUrl: scan.mediaUrl,
    scannedMerchant: reading.merchant.value,
  };
}

async function saveTransactions(
  transaction: ScanTransaction,
  draft: TransactionDraftView,
  t: TFunction
): Promise<SavedRecords> {
  const { db, generateId, writeRecords } = transaction;
  const { wallet, isCreated } = await resolveWallet(
    transaction,
    { generateId, t },
    { walletId: draft.wallet?.id }
  );
  const sharedFields = {
    ...getReceiptFields(draft),
    type: draft.transactionType.value,
    currency: draft.currency.value,
    date: draft.date.value,
    merchant: draft.merchant.value,
    note: draft.note,
    rate: draft.scan.edits.rate,
    source: 'ocr' as const,
    splitId: draft.isSplit ? generateId() : null,
    walletId: wallet.id,
  };
  const records = await Promise.all(
    draft.parts.map(part => buildTransaction(db, transaction, { ...sharedFields, ...part }))
  );
  await writeRecords(records.map(record => buildUpsert('transaction', record)));
  return {
    entity: 'transaction',
    recordIds: records.map(record => record.id),
    createdWalletId: isCreated ? wallet.id : null,
  };
}

async function saveEvent(
  transaction: ScanTransaction,
  { start, time, title }: EventDraftView
): Promise<SavedRecords> {
  const event = buildEvent(transaction, {
    title: title.value ?? '',
    start,
    allDay: time.value === null,
  });
  await transaction.writeRecords([buildUpsert('event', event)]);
  return { entity: 'event', recordIds: [event.id], createdWalletId: null };
}

function markScanSaved(
  transaction: ScanTransaction,
  scan: Scan,
  records: SavedRecords
): Promise<void> {
  const result = { ...records, executedAt: transaction.clock.now().getTime() };
  return updateScan(transaction, scan, { status: 'saved', result });
}

export async function confirmDraft(
  transaction: ScanTransaction,
  scan: Scan,
  { t, acknowledgedDuplicateId }: ConfirmOptions
): Promise<ConfirmOutcome> {
  const draft = await readDraft(transaction.db, scan);
  if (!draft) return 'closed';
  if (draft.blocker) return draft.blocker;
  if (draft.duplicate && draft.duplicate.id !== acknowledgedDuplicateId) return 'duplicate';

  const records = await (draft.kind === 'event'
    ? saveEvent(transaction, draft)
    : saveTransactions(transaction, draft, t));
  await markScanSaved(transaction, scan, records);
  return 'saved';
}

/** Adds the photo, items and text to the draft's duplicate. Every value that the user typed stays. */
export async function attachToDuplicate(transaction: ScanTransaction, scan: Scan): Promise<void> {
  const draft = await readDraft(transaction.db, scan);
  if (draft?.kind !== 'transaction') return;
  const { duplicate } = draft;
  if (!duplicate || !canAttachReceipt(duplicate)) return;

  const { imageHash, lineItems, merchant, receiptText, receiptUrl, scannedMerchant } = duplicate;
  await transaction.writeRecords([
    buildUpsert('transaction', {
      ...duplicate,
      ...getReceiptFields(draft),
      merchant: merchant ?? draft.merchant.value,
    }),
  ]);
  await markScanSaved(transaction, scan, {
    entity: 'transaction',
    recordIds: [duplicate.id],
    createdWalletId: null,
    replacedFields: { imageHash, lineItems, merchant, receiptText, receiptUrl, scannedMerchant },
  });
}

async function detachReceipt(
  { db, writeRecords }: ScanTransaction,
  { recordIds, replacedFields }: ScanResult
): Promise<void> {
  const records = await listRecordsById(db, 'transaction', recordIds);
  await writeRecords(
    records.map(record => buildUpsert('transaction', { ...record, ...replacedFields }))
  );
}

/** Reverts Confirm or an attachment. The draft returns with its edits. */
export async function undoSave(transaction: ScanTransaction, scan: Scan): Promise<void> {
  const { result } = scan;
  if (!result) return;
  await (result.replacedFields ? detachReceipt : undoAction)(transaction, result);
  await updateScan(transaction, scan, { status: 'scanned', result: null });
}
