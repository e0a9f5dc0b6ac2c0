import {
  DEFAULT_CATEGORY_KEYS,
  getDefaultCategoryId,
  type Category,
  type CategoryKey,
  type TransactionType,
} from '@homnay/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';

import { findRecord, selectRecords, type DatabaseReader } from '../database';
import { useStoreQuery } from '../state';

/** The user's own categories have no key, and so get -1. */
function getDefaultIndex({ kind, defaultKey }: Category): number {
  const keys: readonly (CategoryKey | null)[] = DEFAULT_CATEGORY_KEYS[kind];
  return keys.indexOf(defaultKey);
}

/** The user's own by name, and then the defaults. Includes archived categories. */
export async function listCategories(db: DatabaseReader): Promise<Category[]> {
  const categories = await selectRecords(db, 'category').execute();
  return categories.sort(
    (left, right) =>
      getDefaultIndex(left) - getDefaultIndex(right) ||
      (left.name ?? '').localeCompare(right.name ?? '')
  );
}

export function useCategories(): UseQueryResult<Category[]> {
  return useStoreQuery(['categories'], listCategories);
}

/** `category` is absent when another phone deleted it. */
export function getCategoryName(t: TFunction, category: Category | null | undefined): string {
  const defaultKey = category?.defaultKey;
  return (
    category?.name ?? t(defaultKey ? `finance.categoryNames.${defaultKey}` : 'finance.unassigned')
  );
}

/** Resolves with `categoryId` if it is an active category of `type`, and else with "other". */
export async function resolveCategoryId(
  db: DatabaseReader,
  type: TransactionType,
  categoryId: string | null
): Promise<string> {
  const category = categoryId === null ? null : await findRecord(db, 'category', categoryId);
  return category?.kind === type && !category.archived
    ? category.id
    : getDefaultCategoryId(type, 'other');
}
