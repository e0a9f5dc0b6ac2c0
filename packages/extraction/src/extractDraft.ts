import type {
  EventDraft,
  OcrResult,
  ScanContext,
  ScanDraft,
  TextDraft,
  TransactionDraft,
} from '@homnay/contracts';

import { classifyDocument } from './classifyDocument';
import { hasTag, parseDocument, type Document } from './document';
import {
  extractCategoryKey,
  extractCounterparty,
  extractEventTitle,
  extractMerchant,
  extractPaymentMethod,
  extractStartTime,
  extractTransactionType,
  listDates,
  scoreDates,
  selectDate,
  type DateQuery,
} from './fields';
import { extractLineItems } from './items';
import { getBoxes } from './layout';
import { inferLocale, type Locale } from './locale';
import { findPrices, type Price } from './prices';
import { sortByScore } from './ranking';
import { extractBreakdown, selectTotal } from './total';

/** What every kind of draft is built from. */
interface Scan {
  textDraft: TextDraft;
  document: Document;
  locale: Locale;
  prices: Price[];
  context: ScanContext;
}

function buildTransactionDraft(scan: Scan, kind: TransactionDraft['kind']): TransactionDraft {
  const { textDraft, document, locale, prices, context } = scan;
  const { rows } = document;
  const isScreenshot = kind === 'payment';
  const currency = locale.currency.value;
  const total = selectTotal({
    document,
    prices,
    items: extractLineItems(rows, prices),
    currency,
    isScreenshot,
  });
  const totalPrice = total.candidate?.price;
  // The total's row ends the items even where its label could not be read.
  const items = extractLineItems(
    rows,
    prices.filter(
      price =>
        !totalPrice ||
        price.row.index < totalPrice.row.index ||
        (price === totalPrice && price.role === 'amount' && !isScreenshot)
    )
  );
  const transactionType = extractTransactionType(rows, totalPrice, isScreenshot);
  const merchant = isScreenshot
    ? extractCounterparty(document, transactionType.value, totalPrice?.row)
    : extractMerchant(document, prices);
  const dateQuery: DateQuery = { locale, today: context.today, tense: 'past' };
  const dates = scoreDates(rows, dateQuery);

  return {
    ...textDraft,
    kind,
    defects: total.isCropped
      ? [...new Set([...textDraft.defects, 'cropped' as const])]
      : textDraft.defects,
    transactionType,
    currency: locale.currency,
    total: total.field,
    date: selectDate(rows, dates, dateQuery),
    merchant,
    ...extractBreakdown(prices, items, total.candidate),
    paymentMethod: extractPaymentMethod(rows, prices),
    categoryKey: extractCategoryKey(rows, merchant.value, transactionType.value),
    lineItems: items.map(({ price, ...item }) => item),
    amounts: prices
      .filter(({ value }) => value > 0)
      .map(({ row, number, value }) => ({ value, boxes: getBoxes(row, number) })),
    dates: listDates(dates),
  };
}

function buildEventDraft({ textDraft, document, locale, context }: Scan): EventDraft {
  const dateQuery: DateQuery = { locale, today: context.today, tense: 'future' };
  const dates = scoreDates(document.rows, dateQuery);
  return {
    ...textDraft,
    kind: 'event',
    title: extractEventTitle(document),
    date: selectDate(document.rows, dates, dateQuery),
    time: extractStartTime(document.rows, sortByScore(dates)[0]?.row),
    dates: listDates(dates),
  };
}

/** Turns the text of an image into a draft for the user to confirm. */
export function extractDraft(ocr: OcrResult, context: ScanContext): ScanDraft {
  const document = parseDocument(ocr.lines, context.today);
  const locale = inferLocale(document, context);
  const prices = findPrices(document, locale.currency.value);
  const textDraft: TextDraft = {
    kind: 'text',
    image: ocr.image,
    defects: ocr.defects,
    rows: document.rows.map(row => ({ value: row.text, boxes: getBoxes(row) })),
  };
  const scan = { textDraft, document, locale, prices, context };

  const dates = listDates(
    scoreDates(document.rows, { locale, today: context.today, tense: 'past' }).filter(
      ({ row }) => !hasTag(row, ['otherDate']) || hasTag(row, ['event'])
    )
  );
  const kind = classifyDocument(
    document.rows,
    prices,
    dates.map(({ value }) => value),
    context.today
  );
  if (kind === 'text') return textDraft;
  return kind === 'event' ? buildEventDraft(scan) : buildTransactionDraft(scan, kind);
}
