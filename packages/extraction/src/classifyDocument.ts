import type { ScanDraft } from '@homnay/contracts';

import type { Analysis } from './analysis';
import {
  countLetters,
  countTaggedRows,
  hasTag,
  isStatusBar,
  measureTermCoverage,
  type Row,
} from './document';
import { findPrintedDates } from './fields';
import { getNotation } from './locale';
import { hasCertainRole, hasRole, TOTAL_ROLES, type Price, type Role } from './prices';
import { scoreFeatures, sortByScore } from './ranking';
import type { Tag } from './vocabulary';

const RECEIPT_WEIGHTS = {
  hasMoney: 2,
  hasTotal: 3,
  hasFadedTotal: 1.2,
  tillRoleCount: 1,
  receiptRowCount: 0.7,
  menuHeadingCount: -2.5,
  isPriceList: -2,
  isBareScreen: -2,
};
const PAYMENT_WEIGHTS = {
  hasMoney: 1,
  hasStatusBar: 4,
  screenRowCount: 2,
  hasSignedMoney: 1.5,
  hasChange: -4,
  isLong: -3,
};
const EVENT_WEIGHTS = {
  eventRowCount: 1.2,
  isUpcoming: 2,
  isUpcomingEvent: 4,
  hasTime: 0.5,
  isPastPurchase: -3,
  isDatedReceipt: -3,
  tillRoleCount: -1,
};
/** The score that another kind has to exceed. */
const TEXT_SCORE = 1.5;

const MAX_KEYWORD_ROW_COUNT = 3;
const MIN_HEADING_COVERAGE = 0.3;
const MIN_LIST_LENGTH = 5;
const MAX_SCREEN_ROW_COUNT = 30;
const TILL_ROLES: readonly Role[] = ['subtotal', 'tax', 'cash', 'paid', 'change', 'rounding'];
const QUANTITY_OR_TAX_CLASS = /^1 ?x? ?\p{L}|\d[ *]?[A-JL-Z]$/u;

function countKeywordRows({ document }: Analysis, tags: readonly Tag[]): number {
  return Math.min(MAX_KEYWORD_ROW_COUNT, countTaggedRows(document.rows, tags));
}

function countTillRoles(prices: readonly Price[]): number {
  return TILL_ROLES.filter(role => prices.some(price => hasCertainRole(price, [role]))).length;
}

function hasCurrency({ number, role }: Price): boolean {
  return number.currencies.length > 0 && role !== 'informational';
}

function isLabelled(price: Price): boolean {
  return price.isRoleCertain && !hasRole(price, ['informational', 'quantity', 'discount']);
}

/** True for prices that are labelled or stand apart, as opposed to one inside a sentence. */
function hasMoney(prices: readonly Price[]): boolean {
  const startsCell = ({ row, number }: Price): boolean =>
    row.cells.some(
      ({ start }) =>
        start <= number.start && countLetters(row.text.slice(start, number.start)) === 0
    );
  const column = prices.filter(
    ({ row, number }) =>
      getNotation(number.literal) !== 'plain' && !/\p{Ll}/u.test(row.text.slice(number.end))
  );
  return (
    column.length >= 2 ||
    prices.some(price => isLabelled(price) || (hasCurrency(price) && startsCell(price)))
  );
}

function hasPastDate(analysis: Analysis): boolean {
  return findPrintedDates(analysis).some(
    ({ readings, hasYear }) => !hasYear || readings.some(({ date }) => date <= analysis.today)
  );
}

function hasTotal(prices: readonly Price[]): boolean {
  return prices.some(price => hasCertainRole(price, TOTAL_ROLES));
}

function hasReceiptTitle({ document }: Analysis): boolean {
  return document.rows.some(row => hasTag(row, ['receiptTitle']));
}

function isMenuHeading(row: Row): boolean {
  return (
    hasTag(row, ['menu']) &&
    row.numbers.length === 0 &&
    measureTermCoverage(row) >= MIN_HEADING_COVERAGE
  );
}

function scoreReceipt(analysis: Analysis): number {
  const { document, prices } = analysis;
  const tillRoleCount = countTillRoles(prices);
  const isSettled = hasTotal(prices) || tillRoleCount > 0;
  const keywordRowCount = countKeywordRows(analysis, [
    'receiptTitle',
    'reference',
    'dining',
    'itemHeading',
    'quantity',
  ]);
  const isDated = findPrintedDates(analysis).length > 0;
  const isFromTill =
    isSettled ||
    isDated ||
    hasReceiptTitle(analysis) ||
    keywordRowCount > 1 ||
    prices.filter(({ row }) => QUANTITY_OR_TAX_CLASS.test(row.text)).length >= 2;
  return scoreFeatures(RECEIPT_WEIGHTS, {
    hasMoney: hasMoney(prices),
    hasTotal: hasTotal(prices),
    hasFadedTotal:
      !hasTotal(prices) && isDated && countKeywordRows(analysis, ['total', 'amountDue']) > 0,
    tillRoleCount,
    receiptRowCount: prices.length > 0 || hasReceiptTitle(analysis) ? keywordRowCount : 0,
    menuHeadingCount: isSettled ? 0 : document.rows.filter(isMenuHeading).length,
    isPriceList: !isFromTill && prices.length >= MIN_LIST_LENGTH,
    isBareScreen: !isSettled && keywordRowCount === 0 && document.rows.some(isStatusBar),
  });
}

function scorePayment(analysis: Analysis): number {
  const { document, prices } = analysis;
  const screenRowCount = countKeywordRows(analysis, [
    'paymentScreen',
    'sent',
    'received',
    'failure',
  ]);
  const hasSignedMoney = prices.some(
    price => hasCurrency(price) && price.number.sign !== null && price.role !== 'discount'
  );
  // A chat or a product page has a status bar and a price too.
  const isTransaction =
    screenRowCount > 0 ||
    (hasPastDate(analysis) && hasMoney(prices) && prices.some(hasCurrency)) ||
    hasSignedMoney ||
    prices.some(isLabelled);
  if (!isTransaction || !(hasMoney(prices) || prices.some(hasCurrency))) return 0;
  return scoreFeatures(PAYMENT_WEIGHTS, {
    hasMoney: hasMoney(prices),
    hasStatusBar: document.rows.some(isStatusBar),
    screenRowCount,
    hasSignedMoney,
    hasChange: prices.some(price => hasCertainRole(price, ['change'])),
    isLong: document.rows.length > MAX_SCREEN_ROW_COUNT,
  });
}

function scoreEvent(analysis: Analysis): number {
  const { document, prices, today } = analysis;
  const dates = findPrintedDates(analysis);
  if (dates.length === 0) return 0;
  const eventRowCount = countKeywordRows(analysis, ['event']);
  const isUpcoming = dates.some(
    ({ hasOtherLabel, hasYear, localReading }) =>
      !hasOtherLabel &&
      ((localReading?.date ?? '') > today || (!hasYear && eventRowCount > 0 && !hasMoney(prices)))
  );
  return scoreFeatures(EVENT_WEIGHTS, {
    eventRowCount,
    isUpcoming,
    isUpcomingEvent: isUpcoming && eventRowCount > 0,
    hasTime: document.rows.some(row => row.times.length > 0),
    isPastPurchase: hasMoney(prices) && !isUpcoming,
    isDatedReceipt: hasTotal(prices) && hasPastDate(analysis) && hasReceiptTitle(analysis),
    tillRoleCount: countTillRoles(prices),
  });
}

export function classifyDocument(analysis: Analysis): ScanDraft['kind'] {
  // The refund of a cancelled order does move money.
  const hasFailed = analysis.document.rows.some(
    row => hasTag(row, ['failure']) && !hasTag(row, ['refund'])
  );
  const [best] = sortByScore([
    { kind: 'text', score: TEXT_SCORE },
    { kind: 'receipt', score: scoreReceipt(analysis) },
    { kind: hasFailed ? 'text' : 'payment', score: scorePayment(analysis) },
    { kind: 'event', score: scoreEvent(analysis) },
  ] as const);
  return best?.kind ?? 'text';
}
