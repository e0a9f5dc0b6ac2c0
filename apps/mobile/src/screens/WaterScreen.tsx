import { IconButton, Screen } from '@homnay/design';
import { SlidersHorizontal } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../components';
import {
  CaffeineNotice,
  DrinkGrid,
  DrinkList,
  useWaterProgress,
  WaterHistory,
  WaterSummary,
} from '../hydration/ui';
import type { TabScreenProps } from '../routes';

export function WaterScreen({ navigation }: TabScreenProps<'Water'>): ReactElement {
  const { t } = useTranslation();
  const query = useWaterProgress();
  return (
    <Screen
      variant="tab"
      title={t('common.tabs.Water')}
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label={t('hydration.settings.title')}
          onPress={() => navigation.navigate('WaterSettings')}
        />
      }
    >
      <QueryContent query={query}>
        {progress => (
          <>
            <WaterSummary progress={progress} />
            <DrinkGrid />
            {/* Below the grid, so that its appearance does not move the buttons between two taps. */}
            <CaffeineNotice caffeineMg={progress.caffeineMg} />
            <DrinkList />
            <WaterHistory goalMl={progress.goalMl} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
