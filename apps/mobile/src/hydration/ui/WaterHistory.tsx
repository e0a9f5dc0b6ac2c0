import { BarChart, Card, SegmentedControl, Text } from '@homnay/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components';
import { useFormatters } from '../../i18n';
import { useStoreQuery, useToday } from '../../state';
import { listDailyIntake, type DailyIntake } from '../queries';

const WEEK_DAY_COUNT = 7;
const MONTH_DAY_COUNT = 30;

interface WaterHistoryProps {
  goalMl: number;
}

interface IntakeChartProps extends WaterHistoryProps {
  days: DailyIntake[];
}

export function WaterHistory({ goalMl }: WaterHistoryProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  const query = useStoreQuery(
    ['dailyIntake', today, dayCount],
    db => listDailyIntake(db, today, dayCount),
    { keepsPreviousResult: true }
  );
  return (
    <Card title={t('hydration.history.title')} gap="md">
      <SegmentedControl
        label={t('hydration.history.title')}
        options={[WEEK_DAY_COUNT, MONTH_DAY_COUNT].map(count => ({
          value: count,
          label: t('hydration.history.dayCount', { count }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryContent query={query}>
        {days => <IntakeChart days={days} goalMl={goalMl} />}
      </QueryContent>
    </Card>
  );
}

function IntakeChart({ days, goalMl }: IntakeChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const bars = days.map(({ date, hydrationMl }) => ({
    label: days.length === WEEK_DAY_COUNT ? formatWeekday(date) : formatDate(date, 'numeric'),
    value: hydrationMl,
  }));
  const totalMl = bars.reduce((sum, bar) => sum + bar.value, 0);
  return (
    <>
      <BarChart
        label={bars
          .map(bar => `${bar.label}: ${t('hydration.volume', { volumeMl: bar.value })}`)
          .join('; ')}
        bars={bars}
        goal={{ value: goalMl, label: t('hydration.history.goal', { goalMl }) }}
      />
      <Text tone="muted">
        {t('hydration.history.summary', {
          averageMl: Math.round(totalMl / bars.length),
          goalMetCount: bars.filter(bar => bar.value >= goalMl).length,
          dayCount: bars.length,
        })}
      </Text>
    </>
  );
}
