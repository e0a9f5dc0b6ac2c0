import type { TransactionType } from '@homnay/contracts';

import type { ParserContext } from '../interpretation';
import {
  countWords,
  describePhrase,
  extractDate,
  extractPayment,
  extractPrice,
  resolvePastDate,
  type DateResolver,
  type Payment,
  type Price,
} from '../slots';
import {
  findMatches,
  hasMatch,
  pattern,
  removeMatches,
  type Extraction,
  type Phrase,
} from '../text';
import {
  COURTESY,
  DEFERRAL,
  EXPENSE_WORD,
  INCOME_WORD,
  LEADING_FILLER,
  PREPAYMENT,
  TRAILING_REQUEST,
  TRANSACTION_WORD,
  UNIT_PRICE,
} from '../vocabulary';

export interface TransactionSlots {
  price: Price | null;
  resolveDate: DateResolver | null;
  payment: Payment | null;
  statedType: TransactionType | null;
  /** The words that give the category and the note. */
  subject: Phrase;
}

export interface Purchase {
  hasPrice: boolean;
  hasNote: boolean;
  hasVerb: boolean;
}

const NOTE_FILLER = pattern`${COURTESY}|${TRANSACTION_WORD}|${LEADING_FILLER}`;
const CLOCK_TIME = pattern`\d\d?(?:[:.]\d\d)? ?[ap]m|\d\d?:\d\d|lúc \d\d? ?(?:giờ|h) ?(?:\d\d)?`;
const NOT_FOR_NOTE = pattern`${DEFERRAL}.*|${TRAILING_REQUEST}|${UNIT_PRICE}`;
const POSSESSIVE_DAY = pattern`for (?:this |next )?(?!yester)\w+days \w+`;
const QUANTITY = pattern`(?<![\d.,])x?(?!1 )(?<count>\d{1,3}(?:[.,]\d\d?)?)(?:x|kg|l)?`;

export function describeSubject(subject: Phrase): string {
  return describePhrase(subject, NOTE_FILLER);
}

/** `3 coffees at $4 each` costs $12. */
function applyQuantity(price: Price | null, subject: Phrase): Price | null {
  if (!price?.amountMinor || !hasMatch(subject, UNIT_PRICE)) return price;
  const count = findMatches(subject, QUANTITY)[0]?.groups?.count ?? '1';
  return { ...price, amountMinor: Math.round(price.amountMinor * Number(count.replace(',', '.'))) };
}

/** In `bought a cake for tomorrow's party`, the day describes the cake and not the payment. */
function extractPaymentDate(clause: Phrase, context: ParserContext): Extraction<DateResolver> {
  const date = extractDate(clause, context);
  const isFuture =
    ((date.value && resolvePastDate(date.value, context.today)) ?? '') > context.today;
  const describesItem =
    hasMatch(clause, POSSESSIVE_DAY) || (isFuture && hasMatch(date.rest, PREPAYMENT));
  return describesItem ? { value: null, rest: clause } : date;
}

/** The first verb decides, so that `paid the maid's salary` is an expense. */
function findStatedType(subject: Phrase, price: Price | null): TransactionType | null {
  const [income] = findMatches(subject, INCOME_WORD);
  const [expense] = findMatches(subject, EXPENSE_WORD);
  if (income && income.index <= (expense?.index ?? Infinity)) return 'income';
  if (expense || price?.match.sign === '-') return 'expense';
  return price?.match.sign === '+' ? 'income' : null;
}

export function extractTransactionSlots(clause: Phrase, context: ParserContext): TransactionSlots {
  const date = extractPaymentDate(removeMatches(clause, CLOCK_TIME), context);
  const price = extractPrice(date.rest, context.baseCurrency);
  const payment = extractPayment(price.rest, context.wallets);
  return {
    price: applyQuantity(price.value, price.rest),
    resolveDate: date.value,
    payment: payment.value,
    statedType: findStatedType(price.rest, price.value),
    subject: removeMatches(payment.rest, NOT_FOR_NOTE),
  };
}

/** Tells what a clause, or a part of one, says about money. */
export function outlinePurchase(phrase: Phrase, context: ParserContext): Purchase {
  const slots = extractTransactionSlots(phrase, context);
  return {
    hasPrice: slots.price !== null,
    hasNote: countWords(describeSubject(slots.subject)) > 0,
    hasVerb: slots.statedType !== null,
  };
}
