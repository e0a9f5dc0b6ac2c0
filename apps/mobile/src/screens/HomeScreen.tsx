import { getDatePart, getTimePart } from '@homnay/core';
import { IconButton, Row, Screen } from '@homnay/design';
import { Settings } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDayPeriod } from '../home';
import { LoveCounterCard, MoneyCard, QuickActions, ScheduleCard, WaterCard } from '../home/ui';
import { useFormatters } from '../i18n';
import type { TabScreenProps } from '../routes';
import { useCurrentMinute } from '../state';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useCurrentMinute();
  return (
    <Screen
      variant="tab"
      overline={formatDate(getDatePart(now), 'full')}
      title={t(`home.greetings.${getDayPeriod(getTimePart(now))}`)}
      actions={
        <IconButton
          icon={Settings}
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <QuickActions />
      <ScheduleCard />
      <MoneyCard />
      <Row gap="md" align="stretch">
        <WaterCard />
        <LoveCounterCard />
      </Row>
    </Screen>
  );
}
