import type { CalendarDate, DataQuery } from '@homnay/contracts';
import {
  addTotals,
  getMonthRange,
  getYearMonth,
  negateTotal,
  type DateRange,
  type Total,
} from '@homnay/core';
import type { TFunction } from 'i18next';

import { createEventFormatters, listOccurrences } from '../calendar';
import { findRecord, type DatabaseReader } from '../database';
import {
  formatTotal,
  getCategoryName,
  listBudgetStatuses,
  listCategories,
  listWalletBalances,
  readSummary,
} from '../finance';
import { readWaterProgress } from '../hydration';
import type { Formatters } from '../i18n';
import { readLoveCounter } from '../relationship';

const MAX_LISTED_EVENT_COUNT = 10;

interface AnswerContext {
  db: DatabaseReader;
  t: TFunction;
  formatters: Formatters;
  today: CalendarDate;
}

type QueryOf<Type extends DataQuery['type']> = Extract<DataQuery, { type: Type }>;

/** Avoids "today", which would be wrong when the stored answer is read on a later day. */
function formatPeriod({ formatDate, formatMonth }: Formatters, { from, to }: DateRange): string {
  if (from === to) return formatDate(from);
  const month = getYearMonth(from);
  const monthRange = getMonthRange(month);
  return from === monthRange.from && to === monthRange.to
    ? formatMonth(month)
    : `${formatDate(from)} – ${formatDate(to)}`;
}

function appendRateWarning(t: TFunction, answer: string, totals: readonly Total[]): string {
  const isIncomplete = totals.some(({ hasMissingRate }) => hasMissingRate);
  return isIncomplete ? `${answer}\n${t('finance.rate.incompleteTotals')}` : answer;
}

async function describeTotal(
  { db, t, formatters }: AnswerContext,
  { transactionType, categoryId, ...range }: QueryOf<'transaction_total'>
): Promise<string> {
  const { currency, [transactionType]: total } = await readSummary(db, range);
  const period = formatPeriod(formatters, range);
  if (categoryId === null) {
    const amount = formatTotal(formatters, total, currency);
    return appendRateWarning(t, t(`chat.answers.${transactionType}`, { period, amount }), [total]);
  }
  const categoryTotal = addTotals(total.categories.filter(item => item.categoryId === categoryId));
  const answer = t(`chat.answers.${transactionType}InCategory`, {
    period,
    amount: formatTotal(formatters, categoryTotal, currency),
    category: getCategoryName(t, await findRecord(db, 'category', categoryId)),
  });
  return appendRateWarning(t, answer, [categoryTotal]);
}

async function describeBudgets(
  { db, t, formatters, today }: AnswerContext,
  query: QueryOf<'budget_remaining'>
): Promise<string> {
  const categories = await listCategories(db);
  const budgets = (await listBudgetStatuses(db, getYearMonth(today))).filter(
    ({ categoryId }) => query.categoryId === null || categoryId === query.categoryId
  );
  const lines = budgets.map(({ categoryId, currency, limitMinor, remaining }) => {
    const isExceeded = remaining.amountMinor < 0;
    return t(isExceeded ? 'chat.answers.budgetExceeded' : 'chat.answers.budgetLeft', {
      category: getCategoryName(
        t,
        categories.find(({ id }) => id === categoryId)
      ),
      amount: formatTotal(formatters, isExceeded ? negateTotal(remaining) : remaining, currency),
      limit: formatters.formatMoney(limitMinor, currency),
    });
  });
  const totals = budgets.map(({ remaining }) => remaining);
  return appendRateWarning(t, lines.join('\n') || t('chat.answers.noBudget'), totals);
}

async function describeBalances(
  { db, t, formatters }: AnswerContext,
  { walletId }: QueryOf<'wallet_balance'>
): Promise<string> {
  const balances = (await listWalletBalances(db)).filter(({ wallet }) =>
    walletId === null ? !wallet.archived : wallet.id === walletId
  );
  const lines = balances.map(({ wallet, balance }) =>
    t('chat.answers.labelledValue', {
      label: wallet.name,
      value: formatTotal(formatters, balance, wallet.currency),
    })
  );
  const totals = balances.map(({ balance }) => balance);
  return appendRateWarning(t, lines.join('\n') || t('chat.answers.noWallet'), totals);
}

async function describeWaterIntake(
  { db, t, formatters }: AnswerContext,
  { date }: QueryOf<'water_intake'>
): Promise<string> {
  const { hydrationMl, goalMl } = await readWaterProgress(db, date);
  return t('chat.answers.water', { period: formatters.formatDate(date), hydrationMl, goalMl });
}

async function describeSchedule(
  { db, t, formatters }: AnswerContext,
  range: DateRange
): Promise<string> {
  const { formatEventTime } = createEventFormatters(t, formatters);
  const events = await listOccurrences(db, range);
  const lines: string[] = events
    .slice(0, MAX_LISTED_EVENT_COUNT)
    .map(event =>
      t('chat.answers.labelledValue', { label: event.title, value: formatEventTime(event) })
    );
  if (events.length > lines.length) {
    lines.push(t('chat.answers.moreEvents', { count: events.length - lines.length }));
  }
  return (
    lines.join('\n') || t('chat.answers.noEvents', { period: formatPeriod(formatters, range) })
  );
}

async function describeDaysTogether({ db, t, today }: AnswerContext): Promise<string> {
  const counter = await readLoveCounter(db, today);
  return counter
    ? t('chat.answers.daysTogether', { name: counter.partnerName, count: counter.dayCount })
    : t('chat.answers.noLoveCounter');
}

/** Answers from the queries that the screens use, so that both show the same figures. */
export function answerQuery(context: AnswerContext, query: DataQuery): Promise<string> {
  switch (query.type) {
    case 'transaction_total':
      return describeTotal(context, query);
    case 'budget_remaining':
      return describeBudgets(context, query);
    case 'wallet_balance':
      return describeBalances(context, query);
    case 'water_intake':
      return describeWaterIntake(context, query);
    case 'schedule':
      return describeSchedule(context, query);
    case 'days_together':
      return describeDaysTogether(context);
  }
}
