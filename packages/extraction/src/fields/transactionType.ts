import type { DraftField, TransactionType } from '@homnay/contracts';

import { hasTag, measureTermCoverage, type Row } from '../document';
import { getBoxes } from '../layout';
import { hasRole, TOTAL_ROLES, type Price } from '../prices';
import { scoreFeatures } from '../ranking';

/** A positive score means income. */
const WEIGHTS = {
  isReceipt: -2,
  saysRefund: 3,
  isNegativeReceiptTotal: 3,
  hasPlusSign: 5,
  hasMinusSign: -5,
  saysReceived: 3,
  saysSent: -2,
};
const MIN_CONFIDENT_SCORE = 2;
const MIN_HEADING_COVERAGE = 0.9;

/** The word also occurs in returns policies: `No cash refund`, `Refund within 30 days`. */
function isRefundHeading(row: Row, totalRow: Row | undefined, isScreenshot: boolean): boolean {
  if (!hasTag(row, ['refund']) || row.index > (totalRow?.index ?? 0)) return false;
  if (isScreenshot) return hasTag(row, ['refund'], { start: 0, end: 1 });
  const isTitle = row.terms.every(term => hasTag(row, ['refund', 'receiptTitle'], term));
  return isTitle && measureTermCoverage(row) >= MIN_HEADING_COVERAGE;
}

/** Above the total the word names an item, and in some languages it also labels the change. */
function isRefundPayment({ row, role }: Price, total: Price | undefined): boolean {
  return hasTag(row, ['refund']) && role !== 'change' && row.index >= (total?.row.index ?? 0);
}

export function extractTransactionType(
  rows: readonly Row[],
  totalPrintings: readonly Price[],
  isScreenshot: boolean
): DraftField<TransactionType> {
  const [total] = totalPrintings;
  const refundRow =
    totalPrintings.find(printing => isRefundPayment(printing, total))?.row ??
    rows.find(row => isRefundHeading(row, total?.row, isScreenshot));
  // Further down, an app announces the rewards that the user received.
  const receivedRow = rows.find(
    row => isScreenshot && row.index <= (total?.row.index ?? 0) + 1 && hasTag(row, ['received'])
  );
  const score = scoreFeatures(WEIGHTS, {
    isReceipt: !isScreenshot,
    saysRefund: refundRow !== undefined,
    isNegativeReceiptTotal:
      !isScreenshot && total?.isNegative === true && hasRole(total, TOTAL_ROLES),
    hasPlusSign: isScreenshot && total?.number.sign === '+',
    hasMinusSign: isScreenshot && total?.isNegative === true,
    saysReceived: receivedRow !== undefined,
    saysSent:
      isScreenshot && rows.some(row => hasTag(row, ['sent', 'payee', 'total', 'amountDue'])),
  });
  const isIncome = score > 0;
  const sourceRow = isIncome ? (refundRow ?? receivedRow) : undefined;
  return {
    value: isIncome ? 'income' : 'expense',
    boxes: sourceRow ? getBoxes(sourceRow) : [],
    isConfident: Math.abs(score) >= MIN_CONFIDENT_SCORE,
    alternatives: [{ value: isIncome ? 'expense' : 'income', boxes: [] }],
  };
}
