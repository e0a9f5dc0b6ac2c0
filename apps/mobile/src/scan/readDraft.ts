import type { CalendarEvent, ScanDraft, Transaction, Wallet } from '@homnay/contracts';
import {
  isConvertible,
  quoteRate,
  toCalendarDate,
  type RateContext,
  type RateQuote,
} from '@homnay/core';

import type { DatabaseReader } from '../database';
import { listCategories, readRateContext, suggestWallet } from '../finance';
import {
  resolveEventValues,
  resolveTransactionValues,
  toTransactionReading,
  type EventValues,
  type TransactionValues,
} from './draft';
import { findDuplicateEvent, findDuplicateTransaction } from './duplicates';
import { findMerchantPreference } from './merchantPreference';
import type { Scan } from './scans';

/** Why a draft cannot be confirmed yet. */
export type DraftBlocker = 'missingAmount' | 'missingRate' | 'missingTitle' | 'invalidSplit';

interface DraftState<Duplicate> {
  scan: Scan;
  blocker: DraftBlocker | null;
  duplicate: Duplicate | null;
}

export interface TransactionDraftView extends TransactionValues, DraftState<Transaction> {
  /** Null when Confirm will create the first wallet. */
  wallet: Wallet | null;
}

export type EventDraftView = EventValues & DraftState<CalendarEvent>;

/** What a draft shows, and what Confirm saves. */
export type DraftView = TransactionDraftView | EventDraftView;

function getTransactionBlocker(
  { currency, date, parts, total }: TransactionValues,
  rate: RateQuote | undefined,
  rateContext: RateContext
): DraftBlocker | null {
  if (total.value === null) return 'missingAmount';
  if (parts.length === 0) return 'invalidSplit';
  const quote = quoteRate({ currency: currency.value, date: date.value, rate }, rateContext, true);
  return quote && isConvertible(total.value, quote) ? null : 'missingRate';
}

async function readTransactionDraft(
  db: DatabaseReader,
  scan: Scan,
  anyReading: ScanDraft
): Promise<TransactionDraftView> {
  const rateContext = await readRateContext(db);
  const reading = toTransactionReading(
    anyReading,
    rateContext.baseCurrency,
    toCalendarDate(new Date(scan.createdAt))
  );
  const preference = await findMerchantPreference(db, reading);
  const values = resolveTransactionValues(reading, scan.edits, {
    categories: await listCategories(db),
    preference,
  });
  return {
    ...values,
    scan,
    blocker: getTransactionBlocker(values, scan.edits.rate, rateContext),
    duplicate: await findDuplicateTransaction(db, scan.imageHash, values),
    wallet: await suggestWallet(db, {
      walletId: scan.edits.walletId ?? preference?.walletId,
      paymentMethod: reading.paymentMethod,
      scannedMerchant: reading.merchant.value,
    }),
  };
}

/** Resolves with null unless `scan` has a transaction or an event to confirm. */
export async function readDraft(db: DatabaseReader, scan: Scan): Promise<DraftView | null> {
  const { status, reading, edits } = scan;
  if (status !== 'scanned' || !reading) return null;
  if (edits.isTransaction || 'total' in reading) return readTransactionDraft(db, scan, reading);
  if (reading.kind === 'text') return null;

  const values = resolveEventValues(reading, edits);
  const blocker = values.title.value === null ? 'missingTitle' : null;
  return { ...values, scan, blocker, duplicate: await findDuplicateEvent(db, values) };
}
