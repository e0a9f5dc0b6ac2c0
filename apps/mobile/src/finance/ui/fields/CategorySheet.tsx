import type { Category, TransactionType } from '@homnay/contracts';
import { isTransferCategory } from '@homnay/core';
import { OptionSheet, type Option } from '@homnay/design';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryName, useCategories } from '../../categories';
import { getCategoryIcon } from '../categoryIcons';
import type { OverlayProps } from '../overlayProps';

interface CategorySheetProps extends OverlayProps {
  type: TransactionType;
  value: string | null;
  onSelect: (categoryId: string) => void;
}

export function buildCategoryOption(t: TFunction, category: Category): Option<string> {
  return {
    value: category.id,
    label: getCategoryName(t, category),
    description: isTransferCategory(category.id) ? t('finance.categories.transferHint') : undefined,
    icon: getCategoryIcon(category),
  };
}

/** An archived category is an option only while it is selected. */
export function useCategoryOptions(
  type: TransactionType,
  selectedId: string | null
): Option<string>[] {
  const { t } = useTranslation();
  const { data: categories = [] } = useCategories();
  return categories
    .filter(({ id, kind, archived }) => kind === type && (!archived || id === selectedId))
    .map(category => buildCategoryOption(t, category));
}

export function CategorySheet({ type, ...sheetProps }: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const options = useCategoryOptions(type, sheetProps.value);
  return <OptionSheet {...sheetProps} title={t('finance.fields.category')} options={options} />;
}
