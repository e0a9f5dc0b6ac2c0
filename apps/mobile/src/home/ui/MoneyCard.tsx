import type { YearMonth } from '@homnay/contracts';
import { getMonthRange, getYearMonth, type MoneySummary } from '@homnay/core';
import { Card, Column, ProgressBar, Row, Text } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components';
import type { DatabaseReader } from '../../database';
import { formatTotal, listWallets, readSummary } from '../../finance';
import { RateNotice } from '../../finance/ui';
import { useFormatters } from '../../i18n';
import { useRootNavigation } from '../../routes';
import { useStoreQuery, useToday } from '../../state';

interface TotalBarsProps {
  summary: MoneySummary;
}

/** Resolves with null when there is no wallet, and no transaction of a deleted one. */
async function readMonthSummary(
  db: DatabaseReader,
  month: YearMonth
): Promise<MoneySummary | null> {
  const summary = await readSummary(db, getMonthRange(month));
  const categoryCount = summary.income.categories.length + summary.expense.categories.length;
  return categoryCount > 0 || (await listWallets(db)).length > 0 ? summary : null;
}

export function MoneyCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useRootNavigation();
  const today = useToday();
  const month = getYearMonth(today);
  const query = useStoreQuery(['homeSummary', month], db => readMonthSummary(db, month));
  return (
    <QueryContent query={query} skeletonRowCount={2}>
      {summary =>
        summary ? (
          <Card
            title={formatDate(today, 'month')}
            chevron
            onPress={() => navigation.navigate('Tabs', { screen: 'Money' })}
          >
            <TotalBars summary={summary} />
            {summary.net.hasMissingRate && <RateNotice totals={[summary.net]} />}
          </Card>
        ) : (
          <Card
            title={t('home.addFirstWallet')}
            chevron
            onPress={() => navigation.navigate('WalletEditor')}
          >
            <Text tone="muted">{t('home.addFirstWalletHint')}</Text>
          </Card>
        )
      }
    </QueryContent>
  );
}

function TotalBars({ summary }: TotalBarsProps): ReactElement[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const maxAmountMinor = Math.max(summary.income.amountMinor, summary.expense.amountMinor);
  return (['income', 'expense'] as const).map(type => (
    <Column key={type} gap="xs">
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="label">{t(`finance.dashboard.${type}`)}</Text>
        <Text variant="caption" tone="muted" tabular>
          {formatTotal(formatters, summary[type], summary.currency)}
        </Text>
      </Row>
      <ProgressBar
        label={t(`finance.dashboard.${type}`)}
        progress={summary[type].amountMinor / maxAmountMinor}
        tone={type === 'income' ? 'success' : 'danger'}
      />
    </Column>
  ));
}
