import { LIMITS, type CalendarDate, type TransactionType } from '@homnay/contracts';

import {
  createQuestion,
  type ClauseContext,
  type Interpretation,
  type ParserContext,
} from '../interpretation';
import {
  PRICE_EVIDENCE,
  countWords,
  describePhrase,
  extractCategoryName,
  extractDate,
  extractPayment,
  extractPrice,
  findCategory,
  formatDescription,
  resolvePastDate,
  type DateResolver,
  type Payment,
  type Price,
} from '../slots';
import {
  findMatches,
  hasMatch,
  joinPhrases,
  pattern,
  removeMatches,
  type Extraction,
  type Phrase,
} from '../text';
import {
  ARITHMETIC_WORD,
  CONFIRMATION,
  COURTESY,
  DEFERRAL,
  EXPENSE_WORD,
  INCOME_WORD,
  LEADING_FILLER,
  LOG_VERB,
  PAST_EVENT,
  PREPAYMENT,
  REFUSAL,
  STATEMENT_WORD,
  TRAILING_REQUEST,
  TRANSACTION_WORD,
  UNIT_PRICE,
} from '../vocabulary';
import { consistsOf } from './smallTalk';

interface TransactionSlots {
  price: Price | null;
  resolveDate: DateResolver | null;
  payment: Payment | null;
  statedType: TransactionType | null;
  /** The words that give the category and the note. */
  subject: Phrase;
}

/** A longer note probably says more than the parser has understood. */
const MAX_NOTE_WORD_COUNT = 14;
/** The length of a note such as `lunch with Sam`, which needs no verb. */
const MAX_LABEL_WORD_COUNT = 6;

const NOTE_FILLER = pattern`${COURTESY}|${TRANSACTION_WORD}|${LEADING_FILLER}`;
const CLOCK_TIME = pattern`\d\d?(?:[:.]\d\d)? ?[ap]m|\d\d?:\d\d|lúc \d\d? ?(?:giờ|h) ?(?:\d\d)?`;
const NOT_FOR_NOTE = pattern`${DEFERRAL}.*|${TRAILING_REQUEST}|${UNIT_PRICE}`;
const LEADING_REFUSAL = pattern`^${REFUSAL}`;
const REPORT_WORD = pattern`${PAST_EVENT}|${LOG_VERB}`;
const POSSESSIVE_DAY = pattern`for (?:this |next )?(?!yester)\w+days \w+`;
const QUANTITY = pattern`[1-9]\d?`;

function describeSubject(subject: Phrase): string {
  return describePhrase(subject, NOTE_FILLER);
}

/** `3 coffees at $4 each` costs $12. */
function applyQuantity(price: Price | null, subject: Phrase): Price | null {
  if (!price?.amountMinor || !hasMatch(subject, UNIT_PRICE)) return price;
  const quantity = Number(findMatches(subject, QUANTITY)[0]?.[0] ?? 1);
  return { ...price, amountMinor: price.amountMinor * quantity };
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

function extractSlots(clause: Phrase, context: ParserContext): TransactionSlots {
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

/** The first verb decides, so that `paid the maid's salary` is an expense. */
function findStatedType(subject: Phrase, price: Price | null): TransactionType | null {
  const [income] = findMatches(subject, INCOME_WORD);
  const [expense] = findMatches(subject, EXPENSE_WORD);
  if (income && income.index <= (expense?.index ?? Infinity)) return 'income';
  if (expense || price?.match.sign === '-') return 'expense';
  return price?.match.sign === '+' ? 'income' : null;
}

function findType(slots: TransactionSlots, { categories }: ParserContext): TransactionType {
  const ownCategories = categories.filter(({ defaultKey }) => defaultKey === null);
  return (
    slots.statedType ?? extractCategoryName(slots.subject, ownCategories).value?.kind ?? 'expense'
  );
}

function findDate({ resolveDate }: TransactionSlots, context: ClauseContext): CalendarDate | null {
  if (resolveDate) return resolvePastDate(resolveDate, context.today);
  return (
    context.earlierActions.findLast(action => action.type === 'add_transaction')?.date ??
    context.today
  );
}

/** `taxi 50k` does not answer how much lunch was, while `lunch was 50k` does. */
function isSameSubject(pending: Phrase, answer: Phrase): boolean {
  const [pendingNote, answerNote] = [describeSubject(pending), describeSubject(answer)];
  return (
    countWords(answerNote) === 0 || pendingNote.toLowerCase().includes(answerNote.toLowerCase())
  );
}

function readAnswer(
  pending: TransactionSlots,
  answer: Phrase,
  context: ClauseContext
): Interpretation | null {
  const slots = extractSlots(removeMatches(answer, LEADING_REFUSAL), context);
  const needsSubject = describeSubject(pending.subject) === '';
  const isAnswer = needsSubject
    ? (slots.price === null) !== (pending.price?.needsConfirmation !== false)
    : (slots.price ?? slots.resolveDate) !== null && isSameSubject(pending.subject, slots.subject);
  if (!isAnswer) return null;

  const mergedSlots = {
    price: slots.price ?? pending.price,
    resolveDate: slots.resolveDate ?? pending.resolveDate,
    payment: slots.payment ?? pending.payment,
    statedType: pending.statedType ?? slots.statedType,
    subject: needsSubject ? joinPhrases(pending.subject, slots.subject) : pending.subject,
  };
  return completeTransaction(mergedSlots, context);
}

function completeTransaction(slots: TransactionSlots, context: ClauseContext): Interpretation {
  const { price, subject, payment } = slots;
  const continueWith = (answer: Phrase): Interpretation | null =>
    readAnswer(slots, answer, context);
  const date = findDate(slots, context);
  if (date && date > context.today)
    return { kind: 'reply', messageKey: 'nothingLogged', isCertain: false };
  if (!price?.amountMinor) return createQuestion('askAmount', continueWith);

  const amount = { amountMinor: price.amountMinor, currency: price.currency };
  if (price.needsConfirmation) {
    const confirmedSlots = { ...slots, price: { ...price, needsConfirmation: false } };
    const readConfirmation = (answer: Phrase): Interpretation | null =>
      consistsOf(answer, CONFIRMATION)
        ? completeTransaction(confirmedSlots, context)
        : continueWith(answer);
    return createQuestion('askAmountConfirmation', readConfirmation, { amount });
  }

  const note = formatDescription(describeSubject(subject), LIMITS.noteLength);
  if (note === '' && !slots.statedType) return createQuestion('askPurpose', continueWith);
  if (!date) return createQuestion('askDate', continueWith);

  const transactionType = findType(slots, context);
  const categoryId = findCategory(subject, transactionType, context)?.id ?? null;
  const { walletId = null, paymentMethod = null } = payment ?? {};
  return {
    kind: 'actions',
    actions: [
      {
        type: 'add_transaction',
        transactionType,
        ...amount,
        date,
        categoryId,
        walletId,
        paymentMethod,
        note,
      },
    ],
  };
}

/** Returns how sure it is that the clause reports a transaction, or null if nothing suggests so. */
function assessIntent(
  slots: TransactionSlots,
  context: ParserContext
): 'certain' | 'possible' | null {
  const { price, subject } = slots;
  const wordCount = countWords(describeSubject(subject));
  const isPlain = wordCount <= MAX_NOTE_WORD_COUNT && !hasMatch(subject, ARITHMETIC_WORD);
  if (slots.statedType) return isPlain ? 'certain' : 'possible';
  if (hasMatch(subject, STATEMENT_WORD)) return null;

  const hasCategory = findCategory(subject, findType(slots, context), context) !== null;
  const isLabel = wordCount <= MAX_LABEL_WORD_COUNT;
  if (!price) {
    const isReport = slots.resolveDate !== null || hasMatch(subject, REPORT_WORD);
    return hasCategory && (wordCount <= 2 || (isLabel && isReport)) ? 'possible' : null;
  }
  const isMoney = price.match.evidence >= PRICE_EVIDENCE.format;
  const signCount = [hasCategory, isLabel, isMoney].filter(Boolean).length;
  if (signCount >= 2 && isPlain && (wordCount > 0 || hasCategory)) return 'certain';
  return isMoney || wordCount <= 2 ? 'possible' : null;
}

export function interpretTransaction(
  clause: Phrase,
  context: ClauseContext
): Interpretation | null {
  const slots = extractSlots(clause, context);
  const intent = assessIntent(slots, context);
  if (intent === null) return null;
  if (intent === 'certain') return completeTransaction(slots, context);

  // A guess is never written. An amount alone is asked about anyway, for its purpose.
  const needsConfirmation = describeSubject(slots.subject) !== '';
  const price =
    slots.price && needsConfirmation ? { ...slots.price, needsConfirmation } : slots.price;
  const question = completeTransaction({ ...slots, price }, context);
  return question.kind === 'question' ? { ...question, isCertain: false } : question;
}

export interface Purchase {
  hasPrice: boolean;
  hasNote: boolean;
  hasVerb: boolean;
}

/** Tells what a clause, or a part of one, says about money. */
export function outlinePurchase(phrase: Phrase, context: ParserContext): Purchase {
  const slots = extractSlots(phrase, context);
  return {
    hasPrice: slots.price !== null,
    hasNote: countWords(describeSubject(slots.subject)) > 0,
    hasVerb: slots.statedType !== null,
  };
}
