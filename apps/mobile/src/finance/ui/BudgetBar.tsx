import { getUsedPercent, negateTotal, type BudgetThreshold } from '@homnay/core';
import { Column, ProgressBar, Row, Text, type StatusTone } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import type { BudgetStatus } from '../budgets';
import { formatTotal } from '../formatTotal';
import { useFinanceLabels } from './useFinanceLabels';

const BAR_TONES: Record<BudgetThreshold, StatusTone> = {
  0: 'success',
  80: 'warning',
  100: 'danger',
};

interface BudgetBarProps {
  budget: BudgetStatus;
}

export function BudgetBar({ budget }: BudgetBarProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { categoryId, currency, remaining, threshold } = budget;
  const name = useFinanceLabels().getCategoryName(categoryId);
  const progress = remaining.hasMissingRate ? 0 : getUsedPercent(budget) / 100;

  function formatUsage(): string {
    if (remaining.hasMissingRate) return t('finance.budgets.noRate');
    if (threshold < 100) {
      return t('finance.budgets.used', { percent: formatters.formatPercent(progress) });
    }
    const amount = formatTotal(formatters, negateTotal(remaining), currency);
    return t('finance.budgets.exceeded', { amount });
  }

  return (
    <Column gap="xs">
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="label">{name}</Text>
        <Text variant="caption" tone="muted" tabular>
          {formatUsage()}
        </Text>
      </Row>
      <ProgressBar label={name} progress={progress} tone={BAR_TONES[threshold]} />
    </Column>
  );
}
