import type { ScanDraft } from '@homnay/contracts';

import type { Analysis } from './analysis';
import { countTaggedRows, isStatusBar } from './document';
import { findPrintedDates } from './fields';
import { getNotation } from './locale';
import { hasRole, TOTAL_ROLES, type Price, type Role } from './prices';
import { scoreFeatures, sortByScore } from './ranking';
import type { Tag } from './vocabulary';

const RECEIPT_WEIGHTS = {
  hasMoney: 2,
  hasTotal: 3,
  tillRoleCount: 1,
  receiptWordCount: 0.7,
  menuWordCount: -2,
  isBareList: -2,
};
const PAYMENT_WEIGHTS = {
  hasMoney: 1,
  hasStatusBar: 4,
  screenWordCount: 2,
  hasSignedMoney: 1.5,
  hasCashRole: -4,
  isLong: -3,
};
const EVENT_WEIGHTS = {
  eventWordCount: 1.2,
  isUpcoming: 2,
  isUpcomingEvent: 4,
  hasTime: 0.5,
  isPastPurchase: -3,
  tillRoleCount: -1,
};
/** The score that another kind has to exceed. */
const TEXT_SCORE = 1.5;

const MAX_WORD_COUNT = 3;
const MIN_LIST_LENGTH = 5;
const MAX_SCREEN_ROW_COUNT = 30;
const TILL_ROLES: readonly Role[] = ['subtotal', 'tax', 'cash', 'paid', 'change', 'rounding'];

function hasCurrency({ number, role }: Price): boolean {
  return number.currencies.length > 0 && role !== 'informational';
}

/** True for a price that has a label or stands apart, as opposed to one inside a sentence. */
function isStatedPrice(price: Price): boolean {
  if (price.isRoleCertain) return !hasRole(price, ['informational', 'quantity', 'discount']);
  return hasCurrency(price) && price.row.cells.some(({ start }) => start === price.number.start);
}

/** Formatted numbers at the ends of rows, as in a column of prices. */
function countColumnPrices(prices: readonly Price[]): number {
  return prices.filter(
    ({ row, number }) =>
      getNotation(number.literal) !== 'plain' && !/\p{Ll}/u.test(row.text.slice(number.end))
  ).length;
}

/** A till adds quantities or tax classes to its rows, and a menu does not. */
function isPlainList(prices: readonly Price[]): boolean {
  const tillRowCount = prices.filter(({ row }) =>
    /^1 ?x? ?\p{L}|\d[ *]?[A-JL-Z]$/u.test(row.text)
  ).length;
  return prices.length >= MIN_LIST_LENGTH && tillRowCount < 2;
}

export function classifyDocument(analysis: Analysis): ScanDraft['kind'] {
  const {
    document: { rows },
    prices,
    today,
  } = analysis;
  const dates = findPrintedDates(analysis);
  const countWords = (...tags: Tag[]): number =>
    Math.min(MAX_WORD_COUNT, countTaggedRows(rows, tags));
  const hasCertainRole = (...roles: readonly Role[]): boolean =>
    prices.some(price => price.isRoleCertain && hasRole(price, roles));
  const hasMoney = prices.some(isStatedPrice) || countColumnPrices(prices) >= 2;
  const hasTotal = hasCertainRole(...TOTAL_ROLES);
  const tillRoleCount = TILL_ROLES.filter(role => hasCertainRole(role)).length;
  const receiptWordCount = countWords('receiptTitle', 'reference', 'itemHeading', 'quantity');
  const eventWordCount = countWords('event');
  const screenWordCount = countWords('paymentScreen', 'sent', 'received');
  const isUpcoming = dates.some(
    date => !date.hasOtherLabel && (date.localReading?.date ?? '') > today
  );
  const isSettled = hasTotal || tillRoleCount > 0;

  const receiptScore = scoreFeatures(RECEIPT_WEIGHTS, {
    hasMoney,
    hasTotal,
    tillRoleCount,
    receiptWordCount: prices.length > 0 || countWords('receiptTitle') > 0 ? receiptWordCount : 0,
    menuWordCount: isSettled ? 0 : countWords('menu'),
    isBareList: !isSettled && dates.length + receiptWordCount === 0 && isPlainList(prices),
  });
  const paymentScore = scoreFeatures(PAYMENT_WEIGHTS, {
    hasMoney,
    hasStatusBar: rows.some(isStatusBar),
    screenWordCount,
    hasSignedMoney: prices.some(
      ({ number, role }) =>
        number.sign !== null && number.currencies.length > 0 && role !== 'discount'
    ),
    hasCashRole: hasCertainRole('change'),
    isLong: rows.length > MAX_SCREEN_ROW_COUNT,
  });
  const eventScore = scoreFeatures(EVENT_WEIGHTS, {
    eventWordCount,
    isUpcoming,
    isUpcomingEvent: isUpcoming && eventWordCount > 0,
    hasTime: rows.some(row => row.times.length > 0),
    isPastPurchase: hasMoney && !isUpcoming,
    tillRoleCount,
  });

  const [best] = sortByScore([
    { kind: 'text', score: TEXT_SCORE },
    { kind: 'receipt', score: receiptScore },
    { kind: 'payment', score: hasMoney || prices.some(hasCurrency) ? paymentScore : 0 },
    { kind: 'event', score: dates.length > 0 ? eventScore : 0 },
  ] as const);
  return best?.kind ?? 'text';
}
