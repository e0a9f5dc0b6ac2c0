import { IconButton } from '@homnay/design';
import { Plus } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthStepper, QueryContent, StackScreen } from '../components';
import { listBudgetStatuses } from '../finance';
import { BudgetList } from '../finance/ui';
import type { RootScreenProps } from '../routes';
import { useStoreQuery } from '../state';

export function BudgetsScreen({ navigation, route }: RootScreenProps<'Budgets'>): ReactElement {
  const { t } = useTranslation();
  const { month } = route.params;
  const query = useStoreQuery(['budgets', month], db => listBudgetStatuses(db, month), {
    keepsPreviousResult: true,
  });
  const addBudget = (): void => navigation.navigate('BudgetEditor', { month });
  return (
    <StackScreen
      title={t('finance.budgets.title')}
      actions={
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('finance.budgets.newTitle')}
          onPress={addBudget}
        />
      }
    >
      <MonthStepper month={month} onChange={value => navigation.setParams({ month: value })} />
      <QueryContent query={query}>
        {budgets => <BudgetList budgets={budgets} onAdd={addBudget} />}
      </QueryContent>
    </StackScreen>
  );
}
