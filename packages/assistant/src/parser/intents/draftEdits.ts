import { LIMITS, type DraftEdits, type OpenDraft } from '@homnay/contracts';
import { findCurrencyMarkers } from '@homnay/core';

import { omitNulls, truncateText } from '../../output';
import type { ParserContext } from '../interpretation';
import {
  PRICE_EVIDENCE,
  countWords,
  describePhrase,
  extractCategoryName,
  extractDate,
  extractPayment,
  extractPrice,
  extractTiming,
  extractWallet,
  findCategory,
  rankStartTimes,
  resolvePastDate,
  selectCurrency,
} from '../slots';
import {
  extractWord,
  findMatches,
  getSourceText,
  mergeLexicon,
  pattern,
  removeMatches,
  removeSpans,
  slicePhrase,
  type Extraction,
  type Pattern,
  type Phrase,
} from '../text';
import {
  AFFIRMATION,
  CORRECTION_FILLER,
  COURTESY,
  DRAFT_COMMANDS,
  TEXT_FIELD_LABELS,
  TRANSACTION_TYPE_NAMES,
} from '../vocabulary';

type TransactionDraft = Extract<OpenDraft, { kind: 'transaction' }>;

export interface DraftReading {
  edits: DraftEdits;
  /** The words that set no field. */
  rest: Phrase;
}

const FILLER = pattern`${CORRECTION_FILLER}|${AFFIRMATION}|${COURTESY}|${mergeLexicon(DRAFT_COMMANDS)}`;

/** Returns the words of `rest` that are neither a value nor a part of asking for a correction. */
export function describeLeftover(rest: Phrase): string {
  const leftover = describePhrase(removeMatches(rest, FILLER));
  return countWords(leftover) > 0 ? leftover : '';
}

/** A labelled value, as in `the shop is Highlands`, runs to the next comma. */
function extractTextField(phrase: Phrase, label: Pattern, maxLength: number): Extraction<string> {
  const [match] = findMatches(phrase, label);
  if (!match) return { value: null, rest: phrase };
  const start = match.index + match[0].length;
  const end =
    start +
    phrase.text.slice(start).search(/[,;§\n]| and (?:it|the) |(?: nh[ée]| nha| please)?[.!]*$/);
  const value = getSourceText(slicePhrase(phrase, start, end)).replace(/["“”]/g, '');
  return {
    value: truncateText(value, maxLength) || null,
    rest: removeSpans(phrase, [{ start: match.index, end }]),
  };
}

/** Among other words, a name is a part of the note: `gift for mom`, `đồng nghiệp`. */
function requireFullMatch<Value>(phrase: Phrase, extraction: Extraction<Value>): Extraction<Value> {
  return describeLeftover(extraction.rest) === '' ? extraction : { value: null, rest: phrase };
}

function extractCurrency(phrase: Phrase, { baseCurrency }: ParserContext): Extraction<string> {
  const [marker] = findCurrencyMarkers(phrase.text);
  if (!marker) return { value: null, rest: phrase };
  return {
    value: selectCurrency(marker.currencies, baseCurrency),
    rest: removeSpans(phrase, [marker]),
  };
}

function extractAmount(phrase: Phrase, draft: TransactionDraft): DraftReading {
  const { value: price, rest } = extractPrice(phrase, draft.currency);
  // A bare number among other words is no total, as in `dinner for 4`.
  const isTotal =
    price && (price.match.evidence >= PRICE_EVIDENCE.format || describeLeftover(rest) === '');
  if (!isTotal || price.amountMinor === null) return { edits: {}, rest: phrase };
  const currency = price.match.currencies.length > 0 ? price.currency : null;
  return { edits: omitNulls({ amountMinor: price.amountMinor, currency }), rest };
}

function readTransactionEdits(
  phrase: Phrase,
  draft: TransactionDraft,
  context: ParserContext
): DraftReading {
  const note = extractTextField(phrase, TEXT_FIELD_LABELS.note, LIMITS.noteLength);
  const merchant = extractTextField(note.rest, TEXT_FIELD_LABELS.merchant, LIMITS.titleLength);
  const date = extractDate(merchant.rest, context);
  const payment = extractPayment(date.rest, context.wallets);
  const type = extractWord(payment.rest, TRANSACTION_TYPE_NAMES);
  const amount = extractAmount(type.rest, draft);
  const kind = type.value ?? draft.transactionType;
  const categories = context.categories.filter(category => category.kind === kind);
  const wallet = requireFullMatch(amount.rest, extractWallet(amount.rest, context.wallets));
  const category = requireFullMatch(wallet.rest, extractCategoryName(wallet.rest, categories));
  const currency = requireFullMatch(category.rest, extractCurrency(category.rest, context));

  const keywordCategory =
    describeLeftover(currency.rest) === '' ? null : findCategory(currency.rest, kind, context);

  const edits = omitNulls({
    note: note.value,
    merchant: merchant.value,
    date: date.value && resolvePastDate(date.value, context.today),
    walletId: payment.value?.walletId ?? wallet.value?.id ?? null,
    transactionType: type.value,
    categoryId: (category.value ?? keywordCategory)?.id ?? null,
    currency: currency.value,
  });
  return { edits: { ...edits, ...amount.edits }, rest: currency.rest };
}

function readEventEdits(phrase: Phrase, context: ParserContext): DraftReading {
  const { today } = context;
  const title = extractTextField(phrase, TEXT_FIELD_LABELS.title, LIMITS.titleLength);
  const { timing, rest } = extractTiming(title.rest, context);
  const edits = omitNulls({
    title: title.value,
    date: timing.days?.[0]?.({ today, direction: 1, searchStart: today }) ?? null,
    time: rankStartTimes(timing)[0] ?? null,
  });
  return { edits, rest };
}

export function readDraftEdits(
  phrase: Phrase,
  draft: OpenDraft,
  context: ParserContext
): DraftReading {
  return draft.kind === 'event'
    ? readEventEdits(phrase, context)
    : readTransactionEdits(phrase, draft, context);
}
