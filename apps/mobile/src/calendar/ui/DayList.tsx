import type { CalendarDate } from '@homnay/contracts';
import { getDatePart, type Occurrence } from '@homnay/core';
import { Button, Card, ListGroup, ListRow, Text } from '@homnay/design';
import { Calendar, Plus, Repeat } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components';
import { useFormatters } from '../../i18n';
import { useRootNavigation } from '../../routes';
import { useEventFormatters } from '../eventFormatters';
import { useDayOccurrences } from './useDayOccurrences';

export function DayList({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatEventSchedule } = useEventFormatters();
  const navigation = useRootNavigation();
  const query = useDayOccurrences(date);

  function renderOccurrence(occurrence: Occurrence): ReactElement {
    const { id, title, start, repeat } = occurrence;
    return (
      <ListRow
        key={id + start}
        icon={repeat === 'none' ? Calendar : Repeat}
        title={title}
        subtitle={formatEventSchedule(occurrence, date)}
        chevron
        onPress={() =>
          navigation.navigate('EventEditor', { eventId: id, date: getDatePart(start) })
        }
      />
    );
  }

  return (
    <>
      <Text variant="subheading" headingLevel={2}>
        {formatDate(date, 'full')}
      </Text>
      <QueryContent query={query} skeletonRowCount={2}>
        {occurrences =>
          occurrences.length > 0 ? (
            <ListGroup>{occurrences.map(renderOccurrence)}</ListGroup>
          ) : (
            <Card gap="md">
              <Text tone="muted">{t('calendar.noEvents')}</Text>
              <Button
                variant="secondary"
                icon={Plus}
                label={t('calendar.addEvent')}
                onPress={() => navigation.navigate('EventEditor', { date })}
              />
            </Card>
          )
        }
      </QueryContent>
    </>
  );
}
