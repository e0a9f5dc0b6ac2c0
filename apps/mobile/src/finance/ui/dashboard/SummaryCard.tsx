import { buildCategoryShares, type MoneySummary } from '@homnay/core';
import { Card, PieChart, useTheme } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n';
import { RateNotice } from '../RateNotice';
import { useFinanceLabels } from '../useFinanceLabels';
import { SummaryTotals } from './SummaryTotals';

interface SummaryCardProps {
  summary: MoneySummary;
}

export function SummaryCard({ summary }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { chartColors } = useTheme();
  const { getCategoryName } = useFinanceLabels();
  // The one slice beyond the palette is grey.
  const shares = buildCategoryShares(summary.expense.categories, chartColors.length + 1);
  const slices = shares.map(({ categoryId, amountMinor, percent }) => ({
    label: categoryId ? getCategoryName(categoryId) : t('finance.dashboard.remainingCategories'),
    value: amountMinor,
    valueLabel: (percent === 0 ? '<' : '') + formatters.formatPercent(Math.max(percent, 1) / 100),
  }));
  return (
    <Card gap="md" aria-label={t('finance.dashboard.summary')}>
      <SummaryTotals summary={summary} />
      {slices.length > 0 && (
        <PieChart label={t('finance.dashboard.spendingChart')} slices={slices} />
      )}
      <RateNotice totals={[summary.net]} />
    </Card>
  );
}
