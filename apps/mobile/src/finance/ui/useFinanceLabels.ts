import type { LucideIcon } from 'lucide-react-native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryName, useCategories } from '../categories';
import { useWallets } from '../wallets';
import { getCategoryIcon } from './categoryIcons';

/** A name is empty while it loads, and "Unassigned" for a deleted record. */
export interface FinanceLabels {
  getCategoryName: (categoryId: string) => string;
  getCategoryIcon: (categoryId: string) => LucideIcon;
  getWalletName: (walletId: string) => string;
}

export function useFinanceLabels(): FinanceLabels {
  const { t } = useTranslation();
  const { data: categories } = useCategories();
  const { data: wallets } = useWallets();
  return useMemo(() => {
    const categoriesById = new Map(categories?.map(category => [category.id, category]));
    const walletNames = new Map(wallets?.map(wallet => [wallet.id, wallet.name]));
    return {
      getCategoryName: id => (categories ? getCategoryName(t, categoriesById.get(id)) : ''),
      getCategoryIcon: id => getCategoryIcon(categoriesById.get(id)),
      getWalletName: id => (wallets ? (walletNames.get(id) ?? t('finance.unassigned')) : ''),
    };
  }, [t, categories, wallets]);
}
