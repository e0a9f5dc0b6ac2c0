import {
  getDefaultCategoryId,
  type CalendarDate,
  type Category,
  type CurrencyCode,
  type Transaction,
  type TransactionDraft,
  type TransactionType,
} from '@homnay/contracts';

import type { DraftItem, ScanEdits } from '../../database';
import { resolveTotal } from './amounts';
import { addSuggestions, resolveField, type Field } from './field';
import { calculateBreakdown, listAdjustments, resolveItems, type Breakdown } from './items';
import { splitTotal, type SplitPart } from './split';
import { resolveName } from './text';

/** How the user saved the merchant's previous receipt. */
export interface MerchantPreference extends Pick<Transaction, 'merchant'> {
  categoryId: string | null;
  walletId: string | null;
}

interface TransactionContext {
  categories: Category[];
  preference: MerchantPreference | null;
}

/** All amounts are minor units of `currency.value`. */
export interface TransactionValues {
  kind: 'transaction';
  reading: TransactionDraft;
  transactionType: Field<TransactionType>;
  currency: Field<CurrencyCode>;
  total: Field<number | null>;
  date: Field<CalendarDate>;
  merchant: Field<string | null>;
  categoryId: string;
  note: string;
  items: DraftItem[];
  breakdown: Breakdown;
  /** True when an item is excluded or has a category of its own. */
  isSplit: boolean;
  /** One per transaction that Confirm saves. */
  parts: SplitPart[];
}

function resolveMerchant(
  reading: TransactionDraft,
  edits: ScanEdits,
  preference: MerchantPreference | null
): Field<string | null> {
  const { merchant } = reading;
  const preferredName = preference?.merchant;
  // An uncertain reading can be a line that other merchants print too, so a renamed one stays marked.
  const field = preferredName
    ? {
        ...merchant,
        value: preferredName,
        isConfident: merchant.isConfident || preferredName === merchant.value,
      }
    : merchant;
  return resolveName(reading, field, edits.merchant);
}

/** An edit takes precedence over the merchant preference, and that over the reading. */
export function resolveTransactionValues(
  reading: TransactionDraft,
  edits: ScanEdits,
  { categories, preference }: TransactionContext
): TransactionValues {
  const transactionType = resolveField(reading.transactionType, edits.transactionType);
  const currency = resolveField(reading.currency, edits.currency);
  const total = resolveTotal(reading, edits.total, currency.value);

  const type = transactionType.value;
  const findUsableCategoryId = (id?: string | null): string | null =>
    categories.find(category => category.id === id && category.kind === type && !category.archived)
      ?.id ?? null;
  const categoryId =
    findUsableCategoryId(edits.categoryId) ??
    findUsableCategoryId(preference?.categoryId) ??
    findUsableCategoryId(getDefaultCategoryId(type, reading.categoryKey)) ??
    getDefaultCategoryId(type, 'other');
  const items = resolveItems(reading, edits, currency.value).map(item => ({
    ...item,
    categoryId: findUsableCategoryId(item.categoryId),
  }));
  const breakdown = calculateBreakdown(
    items,
    listAdjustments(reading, currency.value),
    total.value
  );
  const canSuggestSum = total.value === null && items.length > 0 && breakdown.sumMinor > 0;

  return {
    kind: 'transaction',
    reading,
    transactionType,
    currency,
    total: canSuggestSum ? addSuggestions(total, [breakdown.sumMinor]) : total,
    date: resolveField(reading.date, edits.date, reading.dates),
    merchant: resolveMerchant(reading, edits, preference),
    categoryId,
    note: edits.note ?? '',
    items,
    breakdown,
    isSplit: items.some(item => item.isExcluded || (item.categoryId ?? categoryId) !== categoryId),
    parts: total.value === null ? [] : splitTotal(total.value, items, categoryId),
  };
}
