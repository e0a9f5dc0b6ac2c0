import type {
  CalendarDate,
  Candidate,
  CurrencyCode,
  DraftField,
  ScanDraft,
  TransactionDraft,
} from '@homnay/contracts';
import { findAmounts, resolveAmount } from '@homnay/core';

function buildDefaultField<Value>(value: Value, isConfident: boolean): DraftField<Value> {
  return { value, boxes: [], isConfident, alternatives: [] };
}

/** A row has no boxes per word, so it offers only its last number. */
function listRowAmounts({ rows }: ScanDraft, currency: CurrencyCode): Candidate<number>[] {
  return rows.flatMap(({ value: text, boxes }) => {
    const match = findAmounts(text).at(-1);
    const amount = match && resolveAmount(match, currency);
    return amount?.isValid && amount.value > 0 ? { value: amount.value, boxes } : [];
  });
}

/** Gives text or an event the fields of a receipt, for the user to complete. */
export function toTransactionReading(
  reading: ScanDraft,
  currency: CurrencyCode,
  date: CalendarDate
): TransactionDraft {
  if (reading.kind !== 'text' && reading.kind !== 'event') return reading;
  const event = reading.kind === 'event' ? reading : null;
  const emptyField = buildDefaultField(null, false);
  return {
    ...reading,
    kind: 'receipt',
    transactionType: buildDefaultField('expense', true),
    currency: buildDefaultField(currency, true),
    date: event?.date ?? buildDefaultField(date, false),
    merchant: event?.title ?? emptyField,
    total: emptyField,
    subtotal: emptyField,
    discount: emptyField,
    tax: emptyField,
    tip: emptyField,
    paymentMethod: null,
    categoryKey: 'other',
    lineItems: [],
    amounts: listRowAmounts(reading, currency),
    dates: event?.dates ?? [],
  };
}
