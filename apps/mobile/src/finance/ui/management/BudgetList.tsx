import { Card, EmptyState, Text } from '@homnay/design';
import { Gauge } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n';
import { useRootNavigation } from '../../../routes';
import type { BudgetStatus } from '../../budgets';
import { BudgetBar } from '../BudgetBar';
import { RateNotice } from '../RateNotice';

interface BudgetListProps {
  budgets: BudgetStatus[];
  onAdd: () => void;
}

export function BudgetList({ budgets, onAdd }: BudgetListProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useRootNavigation();
  if (budgets.length === 0) {
    return (
      <EmptyState
        icon={Gauge}
        title={t('finance.budgets.emptyTitle')}
        message={t('finance.budgets.emptyMessage')}
        action={{ label: t('finance.budgets.add'), onPress: onAdd }}
      />
    );
  }

  function renderCard(budget: BudgetStatus): ReactElement {
    const { categoryId, currency, month } = budget;
    return (
      <Card
        key={categoryId}
        onPress={() => navigation.navigate('BudgetEditor', { month, categoryId })}
      >
        <BudgetBar budget={budget} />
        {!budget.remaining.hasMissingRate && (
          <Text tone="muted" tabular>
            {t('finance.budgets.spentOfLimit', {
              spent: formatMoney(budget.spentMinor, currency),
              limit: formatMoney(budget.limitMinor, currency),
            })}
          </Text>
        )}
      </Card>
    );
  }

  return (
    <>
      {budgets.map(renderCard)}
      <RateNotice totals={budgets.map(budget => budget.remaining)} />
    </>
  );
}
