import { hasTag, type Row } from '../document';
import type { Item } from '../items';
import {
  ADJUSTMENT_ROLES,
  hasCertainRole,
  hasRole,
  PAYMENT_ROLES,
  TOTAL_ROLES,
  type Price,
  type Role,
} from '../prices';
import { sumValues } from '../ranking';

/** `baseValue` plus or minus each of `adjustments` is `value`. */
export interface AdjustedSum {
  baseValue: number;
  adjustments: Price[];
  value: number;
}

/** `tenderedValue` minus `changeValue` is `value`. */
export interface Settlement {
  tenderedValue: number;
  changeValue: number;
  value: number;
  isPrinted: boolean;
}

const BASE_ROLES: readonly Role[] = [...TOTAL_ROLES, 'subtotal', 'amount', 'paid'];
const MAX_BASE_COUNT = 12;
const MAX_ADJUSTMENT_COUNT = 6;
const MAX_ADJUSTMENT_DISTANCE = 8;
const MAX_PAYMENT_ROW_COUNT = 3;

/** Returns what `price` can add to a sum, the likelier first. */
function listSignedValues({ role, value, isNegative }: Price): number[] {
  if (role === 'rounding') return isNegative ? [-value] : [value, -value];
  return role === 'discount' || isNegative ? [-value] : [value];
}

/** Tries every subset of the rows below the base, since prices may already include a tax. */
function listSums(
  baseValue: number,
  baseRowIndex: number,
  column: readonly Price[]
): AdjustedSum[] {
  const adjustments = column
    .filter(
      ({ row }) => row.index > baseRowIndex && row.index <= baseRowIndex + MAX_ADJUSTMENT_DISTANCE
    )
    .filter(
      price =>
        (price.role === null || hasRole(price, ADJUSTMENT_ROLES)) &&
        price.value > 0 &&
        price.value < baseValue
    )
    .slice(0, MAX_ADJUSTMENT_COUNT);
  const sums: AdjustedSum[] = [{ baseValue, adjustments: [], value: baseValue }];
  for (const adjustment of adjustments) {
    sums.push(
      ...sums.flatMap(sum =>
        listSignedValues(adjustment).map(value => ({
          baseValue,
          adjustments: [...sum.adjustments, adjustment],
          value: sum.value + value,
        }))
      )
    );
  }
  return sums.filter(({ value }) => value !== baseValue);
}

/** `column` holds the last price of each row. */
export function findAdjustedSums(column: readonly Price[], items: readonly Item[]): AdjustedSum[] {
  const bases = column.filter(price => hasRole(price, BASE_ROLES)).slice(0, MAX_BASE_COUNT);
  const itemSum = sumValues(items.map(item => item.amountMinor));
  return [
    ...bases.flatMap(base => listSums(base.value, base.row.index, column)),
    ...items.slice(-1).flatMap(({ price }) => listSums(itemSum, price.row.index, column)),
  ];
}

/** Returns the factor by which a row such as `Discount 10%` changes a sum, or 1. */
function readPercentageFactor(row: Row): number {
  const rate = Number(/(?<![\d.,])\d\d?(?= ?%)/.exec(row.text)?.[0] ?? 0) / 100;
  if (hasTag(row, ['discount'])) return 1 - rate;
  return hasTag(row, ['tax', 'tip', 'fee']) ? 1 + rate : 1;
}

/** Finds two consecutive sums whose adjustments are printed as percentages, without amounts. */
export function findPercentageSums(column: readonly Price[], rows: readonly Row[]): AdjustedSum[] {
  return column.flatMap((base, index) => {
    const result = column[index + 1];
    if (!result || !hasRole(base, BASE_ROLES) || !hasRole(result, BASE_ROLES)) return [];
    const expectedValue = rows
      .slice(base.row.index + 1, result.row.index)
      .reduce((value, row) => value * readPercentageFactor(row), base.value);
    return result.value !== base.value && Math.abs(result.value - expectedValue) < 1
      ? [{ baseValue: base.value, adjustments: [], value: result.value }]
      : [];
  });
}

/** True for values such as 20.00 or 150.000, which people pay with banknotes. */
function isRound(value: number): boolean {
  return /^\d{1,2}00+$/.test(String(value));
}

/** Without a label, change is what remains of a round amount after the amount above that. */
function isChange(price: Price, [tendered, total]: readonly Price[]): boolean {
  if (!tendered) return false;
  if (price.role === null)
    return isRound(tendered.value) && total?.value === tendered.value - price.value;
  return price.role === 'change' || (price.role === 'balance' && tendered.role === 'cash');
}

export function findSettlements(column: readonly Price[]): Settlement[] {
  const nonZeroColumn = column.filter(price => price.value > 0 || price.role === 'change');
  const printedValues = new Set(column.map(({ value }) => value));
  return nonZeroColumn.flatMap((change, index) => {
    const pricesAbove = nonZeroColumn
      .slice(Math.max(0, index - MAX_PAYMENT_ROW_COUNT), index)
      .reverse();
    if (!isChange(change, pricesAbove)) return [];

    // The change comes from the last payment, or from several that together pay the total.
    const payments = pricesAbove.filter(price => hasRole(price, PAYMENT_ROLES));
    const paymentValues = (payments.length > 0 ? payments : pricesAbove.slice(0, 1)).map(
      ({ value }) => value
    );
    const settlements = [...paymentValues.slice(0, 1), sumValues([...new Set(paymentValues)])]
      .filter(tenderedValue => tenderedValue > change.value)
      .map(tenderedValue => {
        const value = tenderedValue - change.value;
        return {
          tenderedValue,
          changeValue: change.value,
          value,
          isPrinted: printedValues.has(value),
        };
      });
    return settlements.find(({ isPrinted }) => isPrinted) ?? settlements.slice(0, 1);
  });
}

/** Finds three unlabelled rows that are a column's sum, a discount and their difference. */
export function findDiscountedSums(
  column: readonly Price[],
  columnSums: readonly Price[]
): AdjustedSum[] {
  return columnSums.flatMap(base => {
    const [discount, result] = column.slice(column.indexOf(base) + 1);
    if (!discount || !result || [base, discount, result].some(({ role }) => role !== null))
      return [];
    const isDiscounted =
      discount.value < result.value && base.value - discount.value === result.value;
    return isDiscounted && discount.value > 0
      ? [{ baseValue: base.value, adjustments: [discount], value: result.value }]
      : [];
  });
}

/** Finds the prices that equal the sum of the two or more rows directly above them. */
export function findColumnSums(column: readonly Price[]): Price[] {
  const sums: Price[] = [];
  let runningSums = [0];
  for (const price of column.filter(({ value }) => value > 0)) {
    const sumAbove = runningSums.at(-1) ?? 0;
    if (runningSums.slice(0, -2).includes(sumAbove - price.value)) sums.push(price);
    // A labelled sum can start a run, and is never added to the rows above it.
    if (hasCertainRole(price, BASE_ROLES)) runningSums = [sumAbove];
    runningSums.push(sumAbove + (listSignedValues(price)[0] ?? 0));
  }
  return sums;
}
