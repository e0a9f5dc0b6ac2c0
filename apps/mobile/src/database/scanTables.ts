import type {
  ActionResult,
  CurrencyCode,
  DraftEdits,
  ImageDefect,
  LineItem,
  OpenDraft,
  ScanDraft,
  TimeOfDay,
  Transaction,
} from '@homnay/contracts';
import type { Money, RateQuote } from '@homnay/core';

import type { JsonColumn } from './rowCodec';

export interface DraftItem extends LineItem {
  /** Null follows the draft's category. */
  categoryId: string | null;
  /** True for an item that is not the user's own. */
  isExcluded: boolean;
}

/** What the user set on a draft. Amounts keep the currency in which they were entered. */
export interface ScanEdits extends Omit<DraftEdits, 'amountMinor' | 'time'> {
  total?: Money;
  itemList?: { currency: CurrencyCode; items: DraftItem[] };
  rate?: RateQuote;
  /** Null makes an all-day event. */
  time?: TimeOfDay | null;
  /** Makes a transaction draft of an image that was classified as text or as an event. */
  isTransaction?: boolean;
}

export interface ScanFailure {
  reason:
    | 'cancelled'
    | 'corrupt'
    | 'credits'
    | 'noText'
    | 'server'
    | 'timeout'
    | 'tooLarge'
    | 'unreachable'
    | 'unsupported';
  defects: ImageDefect[];
}

export interface ScanResult extends ActionResult {
  /** Present when the receipt was attached to an existing transaction. Undo restores them. */
  replacedFields?: Partial<Transaction>;
}

/** The draft to which a message refers, as it was when the user wrote that message. */
export interface DraftTarget {
  scanId: string;
  openDraft: OpenDraft;
}

export interface ScanTables {
  scan: {
    /** Also the `requestId` of every attempt, so that the server charges a photo once. */
    id: string;
    mediaUrl: string;
    imageHash: string;
    caption: string;
    createdAt: number;
    /** The time of the user's last change. The queue leaves it as it is. */
    updatedAt: number;
    /** Orders the scan in the chat. A correction by message moves it below the reply. */
    postedAt: number;
    /** The time of the last request. Null when the server cannot have charged for the photo. */
    sentAt: number | null;
    status: 'queued' | 'failed' | 'scanned' | 'saved' | 'discarded';
    failureJson: JsonColumn<ScanFailure | null>;
    resultJson: JsonColumn<ScanResult | null>;
    editsJson: JsonColumn<ScanEdits>;
    /** What the server read. It is written once. */
    readingJson: JsonColumn<ScanDraft | null>;
  };
}
