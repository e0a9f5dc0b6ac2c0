import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Line, Rect, Svg, Text as SvgText } from 'react-native-svg';

import { clamp } from '../clamp';
import { fontFamilies } from '../fonts';
import { Row, Text } from '../primitives';
import { spacing, typeScale } from '../tokens';
import { useTheme } from '../useTheme';
import { selectLabelIndices } from './chartGeometry';

const PLOT_HEIGHT = 120;
const BASELINE_Y = PLOT_HEIGHT + spacing.sm;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.6;
const LABEL_Y = BASELINE_Y + 18;
const LABEL_HALF_WIDTH = 18;

interface Bar {
  /** A short axis label. With more than seven bars, only every seventh is drawn. */
  label: string;
  value: number;
}

interface BarChartProps {
  /** The accessible name, which should summarize the values; it is not drawn. */
  label: string;
  bars: readonly Bar[];
  goal: { value: number; label: string };
}

interface GoalLineProps {
  width: number;
  y: number;
}

export function BarChart({ label, bars, goal }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(1, goal.value, ...bars.map(bar => bar.value));
  const bandWidth = width / bars.length;
  const barWidth = bandWidth * BAR_WIDTH_RATIO;
  const getCenterX = (index: number): number => (index + 0.5) * bandWidth;
  const getLabelX = (index: number): number =>
    clamp(getCenterX(index), LABEL_HALF_WIDTH, width - LABEL_HALF_WIDTH);
  const getHeight = (value: number): number =>
    Math.max(MIN_BAR_HEIGHT, (value / maxValue) * PLOT_HEIGHT);

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Row gap="xs" justify="flex-end">
        <Svg width={20} height={2}>
          <GoalLine width={20} y={1} />
        </Svg>
        <Text variant="caption" tone="muted">
          {goal.label}
        </Text>
      </Row>
      <View accessible role="img" aria-label={label}>
        <Svg width="100%" height={BASELINE_Y + spacing.xl}>
          {bars.map(({ value }, index) => (
            <Rect
              key={index}
              transform={`translate(${getCenterX(index) - barWidth / 2} ${BASELINE_Y - getHeight(value)})`}
              width={barWidth}
              height={getHeight(value)}
              rx={Math.min(4, barWidth / 2)}
              fill={value > 0 ? colors.accent : colors.border}
            />
          ))}
          <GoalLine width={width} y={BASELINE_Y - getHeight(goal.value)} />
          {selectLabelIndices(bars.length).map(index => (
            <SvgText
              key={index}
              transform={`translate(${getLabelX(index)} ${LABEL_Y})`}
              fill={colors.muted}
              fontFamily={fontFamilies.regular}
              fontSize={typeScale.caption.fontSize}
              textAnchor="middle"
            >
              {bars[index]?.label}
            </SvgText>
          ))}
        </Svg>
      </View>
    </View>
  );
}

function GoalLine({ width, y }: GoalLineProps): ReactElement {
  const { colors } = useTheme();
  return <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.muted} strokeDasharray={[4, 4]} />;
}
