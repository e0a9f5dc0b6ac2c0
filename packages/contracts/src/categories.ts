import { z } from 'zod';

import { nameSchema } from './primitives';

export const TRANSACTION_TYPES = ['expense', 'income'] as const;
export const transactionTypeSchema = z.enum(TRANSACTION_TYPES);
export type TransactionType = z.infer<typeof transactionTypeSchema>;

export const DEFAULT_CATEGORY_KEYS = {
  expense: [
    'food',
    'groceries',
    'transport',
    'shopping',
    'bills',
    'housing',
    'health',
    'entertainment',
    'education',
    'gift',
    'transfer',
    'other',
  ],
  income: ['salary', 'gift', 'transfer', 'other'],
} as const satisfies Record<TransactionType, readonly string[]>;

export const categoryKeySchema = z.enum([
  ...DEFAULT_CATEGORY_KEYS.expense,
  ...DEFAULT_CATEGORY_KEYS.income,
]);
export type CategoryKey = z.infer<typeof categoryKeySchema>;

export const categorySchema = z.object({
  /** Null while a default category keeps its translated name. */
  name: nameSchema.nullable(),
  kind: transactionTypeSchema,
  /** An icon name. A default category starts with its `defaultKey`. */
  icon: nameSchema,
  defaultKey: categoryKeySchema.nullable(),
  archived: z.boolean(),
});

/** Default categories have the same id on every phone. */
export function getDefaultCategoryId(kind: TransactionType, key: CategoryKey): string {
  return `${kind}:${key}`;
}
