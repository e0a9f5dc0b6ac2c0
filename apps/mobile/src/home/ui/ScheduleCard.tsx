import { getDatePart, getTimePart, type Occurrence } from '@homnay/core';
import { Card, Row, Text, useTextWidth } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDayOccurrences } from '../../calendar/ui';
import { QueryContent } from '../../components';
import { useFormatters } from '../../i18n';
import { useRootNavigation } from '../../routes';
import { useToday } from '../../state';

export function ScheduleCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useDayOccurrences(useToday());
  return (
    <QueryContent query={query} skeletonRowCount={2}>
      {occurrences => (
        <Card
          title={t('common.today')}
          chevron
          onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
        >
          {occurrences.length > 0 ? (
            <ScheduleRows occurrences={occurrences} />
          ) : (
            <Text tone="muted">{t('home.noEvents')}</Text>
          )}
        </Card>
      )}
    </QueryContent>
  );
}

function ScheduleRows({ occurrences }: { occurrences: Occurrence[] }): ReactElement[] {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const today = useToday();

  function formatStart({ start, allDay }: Occurrence): string {
    if (allDay) return t('calendar.allDay');
    return getDatePart(start) < today ? t('home.ongoing') : formatTime(getTimePart(start));
  }

  const labels = occurrences.map(formatStart);
  const minWidth = useTextWidth(Math.max(...labels.map(label => label.length)));
  return occurrences.map(({ id, start, title }, index) => (
    <Row key={id + start} gap="md" align="flex-start">
      <Text variant="label" tone="accent" tabular style={[styles.time, { minWidth }]}>
        {labels[index]}
      </Text>
      <Text numberOfLines={2}>{title}</Text>
    </Row>
  ));
}

const styles = StyleSheet.create({
  time: { flexShrink: 0 },
});
