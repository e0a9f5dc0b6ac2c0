import type { DataQuery } from '@homnay/contracts';
import { addCalendarDays, getMonthRange, getYearMonth, type DateRange } from '@homnay/core';

import type { ClauseContext, Interpretation, ParserContext } from '../interpretation';
import {
  extractCategoryName,
  extractPayment,
  extractPeriod,
  extractWallet,
  findCategory,
  hasContent,
} from '../slots';
import { findValue, hasMatch, mergeLexicon, pattern, removeMatches, type Phrase } from '../text';
import {
  FOLLOW_UP,
  GENERAL_QUESTION,
  QUERY_FILLER,
  QUERY_TOPICS,
  SPEAKER,
  type QueryTopic,
} from '../vocabulary';
import { consistsOf } from './smallTalk';

/** How far a question about the schedule looks when it names no day. */
const UPCOMING_DAY_COUNT = 30;

const QUERY_WORD = pattern`${mergeLexicon(QUERY_TOPICS)}|${QUERY_FILLER}`;
const OWN_RECORDS = pattern`${SPEAKER}|my|our|me|§`;
/** `meeting tomorrow` states an event, while `meetings tomorrow` asks for them. */
const SINGLE_RECORD = pattern`(?<!next )(?:meeting|appointment|event)|remind|reminder|alarm|(?<!total )(?:spent|earned)|drank|họp|hẹn|uống`;
/** Asks for something that a total does not give, or about an item that has no category. */
const DETAIL_WORD = pattern`last|latest|biggest|largest|most|average|compare|than|nhất|so với|trung bình|(?:on|at|cho) \w+`;

function buildQuery(
  topic: QueryTopic,
  period: DateRange | null,
  subject: Phrase,
  context: ParserContext
): DataQuery {
  const { today, wallets } = context;
  switch (topic) {
    case 'expense':
    case 'income':
      return {
        type: 'transaction_total',
        transactionType: topic,
        categoryId: findCategory(subject, topic, context)?.id ?? null,
        ...(period ?? getMonthRange(getYearMonth(today))),
      };
    case 'budget':
      return {
        type: 'budget_remaining',
        categoryId: findCategory(subject, 'expense', context)?.id ?? null,
      };
    case 'balance': {
      const walletId =
        extractWallet(subject, wallets).value?.id ??
        extractPayment(subject, wallets).value?.walletId;
      return { type: 'wallet_balance', walletId: walletId ?? null };
    }
    case 'water':
      return { type: 'water_intake', date: period && period.to < today ? period.to : today };
    case 'schedule':
      return {
        type: 'schedule',
        ...(period ?? { from: today, to: addCalendarDays(today, UPCOMING_DAY_COUNT) }),
      };
    case 'relationship':
      return { type: 'days_together' };
  }
}

/** Reads a question about the user's own records. */
export function interpretQuery(clause: Phrase, context: ParserContext): Interpretation | null {
  const pastPeriod = extractPeriod(clause, context, -1);
  const topic = findValue(pastPeriod.rest, QUERY_TOPICS);
  if (!topic || hasMatch(pastPeriod.rest, GENERAL_QUESTION)) return null;

  const { value: period, rest } =
    topic === 'schedule' ? extractPeriod(clause, context, 1) : pastPeriod;
  const query = buildQuery(topic, period, rest, context);
  const isTooCoarse =
    query.type === 'transaction_total' && !query.categoryId && hasMatch(rest, DETAIL_WORD);
  const isAboutWorld = topic === 'schedule' && !hasMatch(rest, OWN_RECORDS);
  return { kind: 'query', query, isCertain: !isTooCoarse && !isAboutWorld };
}

/** True for a question without a question word, such as `spending this month` or `số dư`. */
export function isTerseQuery(clause: Phrase, context: ParserContext): boolean {
  if (!findValue(clause, QUERY_TOPICS) || hasMatch(clause, SINGLE_RECORD)) return false;
  const { rest } = extractPeriod(clause, context, -1);
  const withoutNames = extractCategoryName(
    extractWallet(rest, context.wallets).rest,
    context.categories
  ).rest;
  return !hasContent(removeMatches(withoutNames, QUERY_WORD));
}

export function interpretQueryFollowUp(
  clause: Phrase,
  context: ClauseContext
): Interpretation | null {
  if (
    !hasMatch(clause, FOLLOW_UP) ||
    !consistsOf(extractPeriod(clause, context, -1).rest, FOLLOW_UP)
  ) {
    return null;
  }
  const previous = context
    .getPreviousTurn()
    .find(interpretation => interpretation.kind === 'query');
  if (!previous) return null;

  const { query } = previous;
  const period = extractPeriod(clause, context, query.type === 'schedule' ? 1 : -1).value;
  if (period && 'from' in query) return { ...previous, query: { ...query, ...period } };
  return period && 'date' in query ? { ...previous, query: { ...query, date: period.to } } : null;
}
