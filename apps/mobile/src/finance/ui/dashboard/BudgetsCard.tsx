import { Card, Text } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BudgetStatus } from '../../budgets';
import { BudgetBar } from '../BudgetBar';

interface BudgetsCardProps {
  budgets: BudgetStatus[];
  onPress: () => void;
}

export function BudgetsCard({ budgets, onPress }: BudgetsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      title={t('finance.budgets.title')}
      gap={budgets.length > 0 ? 'md' : 'xs'}
      chevron
      onPress={onPress}
    >
      {budgets.map(budget => (
        <BudgetBar key={budget.categoryId} budget={budget} />
      ))}
      {budgets.length === 0 && <Text tone="muted">{t('finance.budgets.invitation')}</Text>}
    </Card>
  );
}
