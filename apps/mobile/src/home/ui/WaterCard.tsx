import { Card } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components';
import { useWaterProgress, WaterRing } from '../../hydration/ui';
import { useRootNavigation } from '../../routes';

export function WaterCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useWaterProgress();
  const openWater = (): void => navigation.navigate('Tabs', { screen: 'Water' });
  return (
    <Card
      title={t('common.tabs.Water')}
      flex={1}
      onPress={query.isLoadingError ? undefined : openWater}
    >
      <QueryContent query={query} skeletonRowCount={2}>
        {progress => <WaterRing progress={progress} />}
      </QueryContent>
    </Card>
  );
}
