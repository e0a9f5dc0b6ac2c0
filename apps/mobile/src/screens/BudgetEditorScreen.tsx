import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../components';
import { listBudgetStatuses } from '../finance';
import { BudgetEditor, useFinanceLabels } from '../finance/ui';
import type { RootScreenProps } from '../routes';
import { useStoreQuery } from '../state';

export function BudgetEditorScreen({ route }: RootScreenProps<'BudgetEditor'>): ReactElement {
  const { t } = useTranslation();
  const { getCategoryName } = useFinanceLabels();
  const { month, categoryId } = route.params;
  const query = useStoreQuery(['budgets', month], db => listBudgetStatuses(db, month));
  const title = categoryId
    ? t('finance.budgets.editTitle', { category: getCategoryName(categoryId) })
    : t('finance.budgets.newTitle');
  return (
    <QueryScreen title={title} query={query}>
      {budgets => <BudgetEditor {...route.params} title={title} budgets={budgets} />}
    </QueryScreen>
  );
}
