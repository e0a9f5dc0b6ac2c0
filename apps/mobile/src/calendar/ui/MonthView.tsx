import type { CalendarDate, YearMonth } from '@homnay/contracts';
import { getMonthRange, getYearMonth } from '@homnay/core';
import { Column, MonthGrid } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthStepper } from '../../components';
import { useFormatters } from '../../i18n';
import { useStoreQuery, useToday } from '../../state';
import { countMonthOccurrences } from '../queries';

interface MonthViewProps {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function MonthView({ selectedDate, onSelect }: MonthViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const today = useToday();
  const month = getYearMonth(selectedDate);
  const counts = useStoreQuery(['occurrenceCounts', month], db => countMonthOccurrences(db, month));
  const getCount = (date: CalendarDate): number => counts.data?.[date] ?? 0;

  function selectMonth(nextMonth: YearMonth): void {
    onSelect(nextMonth === getYearMonth(today) ? today : getMonthRange(nextMonth).from);
  }

  return (
    <Column>
      <MonthStepper month={month} onChange={selectMonth} />
      <MonthGrid
        month={month}
        today={today}
        selectedDate={selectedDate}
        getWeekdayLabel={formatWeekday}
        getDayLabel={date =>
          t('calendar.dayLabel', { date: formatDate(date, 'full'), count: getCount(date) })
        }
        getDotCount={getCount}
        onSelect={onSelect}
      />
    </Column>
  );
}
