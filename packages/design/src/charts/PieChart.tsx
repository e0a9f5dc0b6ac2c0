import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { Column, Row, Text } from '../primitives';
import { radii } from '../tokens';
import { useTheme } from '../useTheme';
import { Arc } from './Arc';
import { computeSliceSpans } from './chartGeometry';

const DONUT = { diameter: 112, thickness: 27 };

interface PieSlice {
  label: string;
  value: number;
  /** The formatted share or amount for the legend. */
  valueLabel: string;
}

interface PieChartProps {
  /** The accessible name; it is not drawn. */
  label: string;
  /** Slices beyond the chart palette are grey. */
  slices: readonly PieSlice[];
}

export function PieChart({ label, slices }: PieChartProps): ReactElement {
  const { colors, chartColors } = useTheme();
  const getSliceColor = (index: number): string => chartColors[index] ?? colors.muted;
  return (
    <Row gap="lg" justify="center" wrap>
      <View accessible role="img" aria-label={label}>
        <Svg width={DONUT.diameter} height={DONUT.diameter}>
          {computeSliceSpans(slices.map(slice => slice.value)).map((span, index) => (
            <Arc key={index} {...DONUT} {...span} color={getSliceColor(index)} />
          ))}
        </Svg>
      </View>
      <Column gap="xs" style={styles.legend}>
        {slices.map((slice, index) => (
          <Row key={index} accessible gap="sm">
            <View style={[styles.swatch, { backgroundColor: getSliceColor(index) }]} />
            <Text numberOfLines={2} style={styles.sliceLabel}>
              {slice.label}
            </Text>
            <Text variant="label" tabular>
              {slice.valueLabel}
            </Text>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexBasis: 160, flexGrow: 1, flexShrink: 1 },
  swatch: { borderRadius: radii.full, height: 10, width: 10 },
  sliceLabel: { flex: 1 },
});
