import type {
  CalendarDate,
  CurrencyCode,
  LineItem,
  LocalDateTime,
  ScanDraft,
  TransactionType,
} from '@homnay/contracts';
import { joinDateTime } from '@homnay/core';

export interface Prediction {
  file: string;
  kind: ScanDraft['kind'];
  transactionType: TransactionType | null;
  totalMinor: number | null;
  isTotalConfident: boolean;
  currency: CurrencyCode | null;
  date: CalendarDate | null;
  merchant: string | null;
  eventStart: LocalDateTime | null;
  lineItems: Pick<LineItem, 'name' | 'amountMinor'>[];
  rows: string[];
  durationMs: number;
}

function getDraftFields(draft: ScanDraft): Partial<Prediction> {
  if (draft.kind === 'text') return {};
  const date = draft.date.value;
  if (draft.kind === 'event')
    return { date, eventStart: joinDateTime(date, draft.time.value ?? '00:00') };
  return {
    transactionType: draft.transactionType.value,
    totalMinor: draft.total.value,
    isTotalConfident: draft.total.isConfident,
    currency: draft.currency.value,
    date,
    merchant: draft.merchant.value,
    lineItems: draft.lineItems.map(({ name, amountMinor }) => ({ name, amountMinor })),
  };
}

/** `draft` is null for a scan that failed, which counts as an image without text. */
export function buildPrediction(
  file: string,
  draft: ScanDraft | null,
  durationMs: number
): Prediction {
  return {
    file,
    kind: draft?.kind ?? 'text',
    transactionType: null,
    totalMinor: null,
    isTotalConfident: false,
    currency: null,
    date: null,
    merchant: null,
    eventStart: null,
    lineItems: [],
    rows: draft?.rows.map(({ value }) => value) ?? [],
    durationMs: Math.round(durationMs),
    ...(draft && getDraftFields(draft)),
  };
}
