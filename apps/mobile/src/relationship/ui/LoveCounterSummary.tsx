import { Card, Column, Divider, EmptyState, FittedText, IconTile, Text } from '@homnay/design';
import { Heart } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import type { LoveCounter } from '../queries';
import { AnniversaryCountdown } from './AnniversaryCountdown';

interface LoveCounterSummaryProps {
  counter: LoveCounter | null;
  onSetUp: () => void;
}

export function LoveCounterSummary({ counter, onSetUp }: LoveCounterSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!counter) {
    return (
      <Card>
        <EmptyState
          icon={Heart}
          tone="danger"
          title={t('relationship.empty.title')}
          message={t('relationship.empty.message')}
          action={{ label: t('relationship.empty.action'), onPress: onSetUp }}
        />
      </Card>
    );
  }

  const { partnerName, dayCount } = counter;
  return (
    <Card gap="md">
      <Column gap="sm" align="center">
        <IconTile icon={Heart} tone="danger" size="lg" />
        <Text variant="subheading" align="center">
          {t('relationship.couple', { partnerName })}
        </Text>
      </Column>
      <Column>
        <FittedText align="center">{t('relationship.dayNumber', { dayCount })}</FittedText>
        <Text tone="muted" align="center">
          {t('relationship.since', { date: formatDate(counter.startDate) })}
        </Text>
      </Column>
      <Divider />
      <Column>
        <AnniversaryCountdown
          dayCount={counter.daysUntilAnniversary}
          variant="label"
          align="center"
        />
        <Text variant="caption" tone="muted" align="center">
          {formatDate(counter.nextAnniversaryDate)}
        </Text>
      </Column>
    </Card>
  );
}
