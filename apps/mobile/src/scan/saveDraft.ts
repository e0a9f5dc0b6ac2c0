import { LIMITS, type ActionResult, type Transaction } from '@homnay/contracts';
import type { TFunction } from 'i18next';

import { undoAction } from '../actions';
import { buildEvent } from '../calendar';
import { buildUpsert, findRecord } from '../database';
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

type SavedRecords = Omit<ActionResult, 'executedAt'>;

type ReceiptFields = Pick<
  Transaction,
  'imageHash' | 'lineItems' | 'receiptText' | 'receiptUrl' | 'scannedMerchant'
>;

const EMPTY_RECEIPT_FIELDS: ReceiptFields = {
  imageHash: null,
  lineItems: [],
  receiptText: null,
  receiptUrl: null,
  scannedMerchant: null,
};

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
  const result = { ...records, executedAt: transaction.clock.now().getTime() };
  await updateScan(transaction, scan, { status: 'saved', result });
  return 'saved';
}

/** Adds the photo, items and text to the draft's duplicate. Every value that the user typed stays. */
export async function attachToDuplicate(transaction: ScanTransaction, scan: Scan): Promise<void> {
  const draft = await readDraft(transaction.db, scan);
  if (draft?.kind !== 'transaction' || !draft.duplicate || !canAttachReceipt(draft.duplicate))
    return;
  await transaction.writeRecords([
    buildUpsert('transaction', { ...draft.duplicate, ...getReceiptFields(draft) }),
  ]);
  await updateScan(transaction, scan, {
    status: 'attached',
    result: {
      entity: 'transaction',
      recordIds: [draft.duplicate.id],
      createdWalletId: null,
      executedAt: transaction.clock.now().getTime(),
    },
  });
}

async function detachReceipt(
  { db, writeRecords }: ScanTransaction,
  { recordIds }: ActionResult
): Promise<void> {
  for (const recordId of recordIds) {
    const record = await findRecord(db, 'transaction', recordId);
    if (record)
      await writeRecords([buildUpsert('transaction', { ...record, ...EMPTY_RECEIPT_FIELDS })]);
  }
}

/** Reverts Confirm or an attachment. The draft returns with its edits. */
export async function undoSave(transaction: ScanTransaction, scan: Scan): Promise<void> {
  if (!scan.result) return;
  await (scan.status === 'attached' ? detachReceipt : undoAction)(transaction, scan.result);
  await updateScan(transaction, scan, { status: 'scanned', result: null });
}
