import type { CalendarDate } from '@homnay/contracts';
import { Button, IconButton, Screen } from '@homnay/design';
import { Plus } from 'lucide-react-native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayList, MonthView } from '../calendar/ui';
import type { TabScreenProps } from '../routes';
import { useToday } from '../state';

export function CalendarScreen({ navigation, route }: TabScreenProps<'Calendar'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const date = route.params?.date ?? today;
  const selectDate = (value: CalendarDate): void => navigation.setParams({ date: value });

  // Today is stored as no date, so that the selection rolls over at midnight.
  useEffect(() => {
    if (route.params?.date === today) navigation.setParams({ date: undefined });
  }, [navigation, route, today]);

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.Calendar')}
      actions={
        <>
          {date !== today && (
            <Button variant="ghost" label={t('common.today')} onPress={() => selectDate(today)} />
          )}
          <IconButton
            variant="primary"
            icon={Plus}
            label={t('calendar.addEvent')}
            onPress={() => navigation.navigate('EventEditor', { date })}
          />
        </>
      }
    >
      <MonthView selectedDate={date} onSelect={selectDate} />
      <DayList date={date} />
    </Screen>
  );
}
