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
  extractCategoryName,
  findCategory,
  formatDescription,
  resolvePastDate,
} from '../slots';
import { hasMatch, joinPhrases, pattern, removeMatches, type Phrase } from '../text';
import {
  ARITHMETIC_WORD,
  CONFIRMATION,
  FILLER_HOMOGRAPHS,
  LOG_VERB,
  PAST_EVENT,
  REFUSAL,
  STATEMENT_WORD,
} from '../vocabulary';
import { consistsOf } from './smallTalk';
import {
  describeSubject,
  extractTransactionSlots,
  type TransactionSlots,
} from './transactionSlots';

/** A longer note probably says more than the parser has understood. */
const MAX_NOTE_WORD_COUNT = 14;
/** The length of a note such as `lunch with Sam`, which needs no verb. */
const MAX_LABEL_WORD_COUNT = 6;

const LEADING_REFUSAL = pattern`^${REFUSAL}`;
const REPORT_WORD = pattern`${PAST_EVENT}|${LOG_VERB}`;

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
  const pendingWords = describeSubject(pending).toLowerCase().split(' ');
  return describeSubject(answer)
    .toLowerCase()
    .split(' ')
    .every(
      word => countWords(word) === 0 || FILLER_HOMOGRAPHS.has(word) || pendingWords.includes(word)
    );
}

function readAnswer(
  pending: TransactionSlots,
  answer: Phrase,
  context: ClauseContext
): Interpretation | null {
  const slots = extractTransactionSlots(removeMatches(answer, LEADING_REFUSAL), context);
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
  const handleAnswer = (answer: Phrase): Interpretation | null =>
    readAnswer(slots, answer, context);
  const date = findDate(slots, context);
  if (date && date > context.today) {
    return { kind: 'reply', messageKey: 'nothingLogged', isCertain: false };
  }
  if (!price?.amountMinor) return createQuestion('askAmount', handleAnswer);

  const amount = { amountMinor: price.amountMinor, currency: price.currency };
  if (price.needsConfirmation) {
    const confirmedSlots = { ...slots, price: { ...price, needsConfirmation: false } };
    const readConfirmation = (answer: Phrase): Interpretation | null =>
      consistsOf(answer, CONFIRMATION)
        ? completeTransaction(confirmedSlots, context)
        : handleAnswer(answer);
    return createQuestion('askAmountConfirmation', readConfirmation, { amount });
  }

  const note = formatDescription(describeSubject(subject), LIMITS.noteLength);
  if (note === '' && !slots.statedType) return createQuestion('askPurpose', handleAnswer);
  if (!date) return createQuestion('askDate', handleAnswer);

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

/** Returns the confidence that the clause reports a transaction, or null without evidence. */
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
  const slots = extractTransactionSlots(clause, context);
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
