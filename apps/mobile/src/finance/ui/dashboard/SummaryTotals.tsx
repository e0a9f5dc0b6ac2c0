import type { MoneySummary } from '@homnay/core';
import { Column, Row, spacing, Text, useTextWidth } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFormatters } from '../../../i18n';
import { formatTotal } from '../../formatTotal';

const TOTALS = [
  { key: 'income', tone: 'success' },
  { key: 'expense', tone: 'danger' },
  { key: 'net', tone: 'text' },
] as const;

/** The padding of the screen and of the card, and the gaps between the totals. */
const RESERVED_WIDTH = 4 * spacing.lg + 2 * spacing.sm;

/** Three columns, or three rows when the amounts do not fit side by side. */
export function SummaryTotals({ summary }: { summary: MoneySummary }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { width } = useWindowDimensions();
  const amounts = TOTALS.map(({ key }) => formatTotal(formatters, summary[key], summary.currency));
  const fitsOneRow = useTextWidth(amounts.join('').length) <= width - RESERVED_WIDTH;
  const [List, Item] = fitsOneRow ? [Row, Column] : [Column, Row];

  return (
    <List gap="xs" justify="space-between">
      {TOTALS.map(({ key, tone }, index) => (
        <Item key={key} accessible justify="space-between" wrap={!fitsOneRow}>
          <Text variant="caption" tone="muted">
            {t(`finance.dashboard.${key}`)}
          </Text>
          <Text variant="label" tone={tone} tabular>
            {amounts[index]}
          </Text>
        </Item>
      ))}
    </List>
  );
}
