import { getDefaultCategoryId, TRANSACTION_TYPES, type CurrencyCode } from '@homnay/contracts';

import type { RateContext } from './rates';
import { addTotals, convertSum, negateTotal, type Total, type TransactionSum } from './totals';

export interface CategorySum extends TransactionSum {
  categoryId: string;
}

export interface CategoryTotal extends Total {
  categoryId: string;
}

interface TypeTotal extends Total {
  /** Largest first. */
  categories: CategoryTotal[];
}

/** Income and spending without transfers. Every amount is in `currency`. */
export interface MoneySummary {
  currency: CurrencyCode;
  income: TypeTotal;
  expense: TypeTotal;
  net: Total;
}

/** A transfer moves wallet balances, and is neither income nor spending. */
export function isTransferCategory(categoryId: string): boolean {
  return TRANSACTION_TYPES.some(type => getDefaultCategoryId(type, 'transfer') === categoryId);
}

function sumByCategory(sums: CategorySum[], { baseCurrency, rateTable }: RateContext): TypeTotal {
  const categoryIds = new Set(sums.map(sum => sum.categoryId));
  const categories = [...categoryIds].map(categoryId => {
    const categorySums = sums.filter(sum => sum.categoryId === categoryId);
    return {
      categoryId,
      ...addTotals(categorySums.map(sum => convertSum(sum, baseCurrency, rateTable))),
    };
  });
  categories.sort((left, right) => right.amountMinor - left.amountMinor);
  return { ...addTotals(categories), categories };
}

/** Each of `sums` is rounded once, so the totals of any partition of them add up to the whole. */
export function summarizeSums(sums: readonly CategorySum[], context: RateContext): MoneySummary {
  const countedSums = sums.filter(sum => !isTransferCategory(sum.categoryId));
  const income = sumByCategory(
    countedSums.filter(sum => sum.type === 'income'),
    context
  );
  const expense = sumByCategory(
    countedSums.filter(sum => sum.type === 'expense'),
    context
  );
  const net = addTotals([income, negateTotal(expense)]);
  return { currency: context.baseCurrency, income, expense, net };
}
