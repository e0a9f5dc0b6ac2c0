import { CAFFEINE_LIMIT_MG } from '@homnay/core';
import { Card, Column, Row, StatusLine, Text, type Tone } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WaterProgress } from '../queries';
import { WaterRing } from './WaterRing';

const RING_SIZE = 128;

interface StatisticProps {
  label: string;
  value: string;
  tone?: Tone;
}

export function WaterSummary({ progress }: { progress: WaterProgress }): ReactElement {
  const { t } = useTranslation();
  const { goalMl, hydrationMl, caffeineMg, alcoholUnits } = progress;
  return (
    <Card>
      <Row gap="xl" justify="center" wrap>
        <WaterRing progress={progress} size={RING_SIZE} />
        <Column gap="sm" aria-live="polite" style={styles.statistics}>
          {hydrationMl >= goalMl ? (
            <StatusLine tone="success" message={t('hydration.goalMet')} />
          ) : (
            <Statistic
              label={t('hydration.remaining')}
              value={t('hydration.volume', { volumeMl: goalMl - hydrationMl })}
            />
          )}
          <Statistic
            label={t('hydration.caffeine')}
            value={t('hydration.caffeineAmount', { caffeineMg })}
            tone={caffeineMg > CAFFEINE_LIMIT_MG ? 'warning' : 'text'}
          />
          <Statistic
            label={t('hydration.alcohol')}
            value={t('hydration.alcoholUnits', { count: Math.round(alcoholUnits * 10) / 10 })}
          />
        </Column>
      </Row>
    </Card>
  );
}

function Statistic({ label, value, tone }: StatisticProps): ReactElement {
  return (
    <Column accessible>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="subheading" tone={tone} tabular>
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // With large text the statistics wrap below the ring.
  statistics: { flexBasis: 96, flexGrow: 1 },
});
