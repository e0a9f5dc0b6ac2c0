import type { TextDraft, TransactionDraft } from '@homnay/contracts';

import type { Analysis } from './analysis';
import {
  extractCategoryKey,
  extractDates,
  extractPaymentMethod,
  extractTransactionType,
} from './fields';
import { extractLineItems, reconcileItems } from './items';
import { detectNotation } from './locale';
import { extractCounterparty, extractMerchant } from './merchant';
import { hasRole, toCandidate, TOTAL_ROLES } from './prices';
import { extractBreakdown, listItemSums, selectTotal } from './total';

export function buildTransactionDraft(
  kind: TransactionDraft['kind'],
  textDraft: TextDraft,
  analysis: Analysis
): TransactionDraft {
  const { document, locale, prices } = analysis;
  const { rows } = document;
  const isScreenshot = kind === 'payment';
  // Of screens, only orders and rides list items, and those end in a total.
  const hasItems = !isScreenshot || prices.some(price => hasRole(price, TOTAL_ROLES));
  const listedItems = hasItems ? extractLineItems(rows, prices) : [];
  const total = selectTotal({
    document,
    prices,
    items: listedItems,
    currency: locale.currency.value,
    isScreenshot,
  });
  const totalPrice = total.candidate?.price;
  const items =
    totalPrice && hasItems
      ? reconcileItems(rows, listedItems, totalPrice, listItemSums(prices, total.candidate))
      : listedItems;
  const transactionType = extractTransactionType(
    rows,
    total.candidate?.printings ?? [],
    isScreenshot
  );
  const merchant = isScreenshot
    ? extractCounterparty(document, transactionType.value, totalPrice?.row)
    : extractMerchant(document, prices);
  // Without cents, the size of the minor unit depends on the currency.
  const isScaleCertain = locale.currency.isConfident || detectNotation(document) === 'cents';
  const { date, dates } = extractDates(analysis, 'past');

  return {
    ...textDraft,
    kind,
    defects: total.isCropped
      ? [...new Set([...textDraft.defects, 'cropped' as const])]
      : textDraft.defects,
    transactionType,
    currency: locale.currency,
    total: { ...total.field, isConfident: total.field.isConfident && isScaleCertain },
    date,
    merchant,
    ...extractBreakdown(prices, items, total.candidate),
    paymentMethod: extractPaymentMethod(rows, prices),
    categoryKey: extractCategoryKey(rows, merchant.value, transactionType.value),
    lineItems: items.map(({ price, ...item }) => item),
    amounts: prices.filter(({ value }) => value > 0).map(toCandidate),
    dates,
  };
}
