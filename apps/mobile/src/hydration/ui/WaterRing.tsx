import { ProgressRing, Text } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import type { WaterProgress } from '../queries';

interface WaterRingProps {
  progress: WaterProgress;
  size?: number;
}

export function WaterRing({
  progress: { hydrationMl, goalMl },
  size,
}: WaterRingProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <ProgressRing
      label={t('hydration.progress')}
      progress={hydrationMl / goalMl}
      tone={hydrationMl >= goalMl ? 'success' : 'accent'}
      size={size}
    >
      <Text variant="heading" tabular>
        {formatNumber(hydrationMl)}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {t('hydration.ofGoal', { goalMl })}
      </Text>
    </ProgressRing>
  );
}
