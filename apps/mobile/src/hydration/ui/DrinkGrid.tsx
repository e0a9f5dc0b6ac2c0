import { DRINK_TYPES } from '@homnay/contracts';
import { getDefaultVolumeMl } from '@homnay/core';
import { Button, Card, Column, IconTile, Row, spacing, Text, Touchable } from '@homnay/design';
import { Plus } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useDisclosure } from '../../components';
import { DRINK_ICONS } from './drinkIcons';
import { DrinkSheet } from './DrinkSheet';
import { useSaveDrink } from './useSaveDrink';

const COLUMN_COUNT = 5;

export function DrinkGrid(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const sheet = useDisclosure();
  const { mutate: saveDrink } = useSaveDrink();
  const columnCount = Math.round(COLUMN_COUNT / Math.max(1, fontScale));

  return (
    <Card title={t('hydration.addDrink')}>
      <Row align="stretch" wrap style={styles.grid}>
        {DRINK_TYPES.map(drinkType => {
          const drink = t(`hydration.drinks.${drinkType}`);
          const volumeMl = getDefaultVolumeMl(drinkType);
          return (
            <Touchable
              key={drinkType}
              aria-label={t('hydration.addVolume', { drink, volumeMl })}
              onPress={() => saveDrink({ drinkType })}
              style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
            >
              <IconTile icon={DRINK_ICONS[drinkType]} />
              <Column>
                <Text variant="caption" weight="semibold" align="center">
                  {drink}
                </Text>
                <Text variant="caption" tone="muted" align="center">
                  {t('hydration.volume', { volumeMl })}
                </Text>
              </Column>
            </Touchable>
          );
        })}
      </Row>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('hydration.customVolume')}
        onPress={sheet.open}
      />
      <DrinkSheet {...sheet.overlayProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.md },
  cell: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
});
