import { Column, EmptyState } from '@homnay/design';
import { ReceiptText } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components';
import { useRootNavigation } from '../../../routes';
import { useStoreQuery } from '../../../state';
import { readDashboard, type DashboardFilter } from '../../transactionList';
import { useWallets } from '../../wallets';
import { NoWallets } from '../management';
import { BudgetsCard } from './BudgetsCard';
import { SummaryCard } from './SummaryCard';
import { TransactionList } from './TransactionList';

export function MonthOverview({ month, walletId }: DashboardFilter): ReactElement {
  const navigation = useRootNavigation();
  const dashboard = useStoreQuery(
    ['dashboard', month, walletId],
    db => readDashboard(db, { month, walletId }),
    { keepsPreviousResult: true }
  );
  return (
    <QueryContent query={dashboard}>
      {({ summary, budgets, transactions }) => (
        <TransactionList
          transactions={transactions}
          ListHeaderComponent={
            <Column gap="md">
              <SummaryCard summary={summary} />
              <BudgetsCard
                budgets={budgets}
                onPress={() => navigation.navigate('Budgets', { month })}
              />
            </Column>
          }
          ListEmptyComponent={EmptyMonth}
        />
      )}
    </QueryContent>
  );
}

function EmptyMonth(): ReactElement {
  const { t } = useTranslation();
  const { data: wallets } = useWallets();
  if (wallets?.length === 0) return <NoWallets />;
  return (
    <EmptyState
      icon={ReceiptText}
      title={t('finance.dashboard.emptyTitle')}
      message={t('finance.dashboard.emptyMessage')}
    />
  );
}
