import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Svg } from 'react-native-svg';

import { clamp } from '../clamp';
import { Column } from '../primitives';
import { radii, type Colors, type StatusTone } from '../tokens';
import { useTheme } from '../useTheme';
import { Arc } from './Arc';

const RING = { diameter: 100, thickness: 9, start: 0 };

interface ProgressProps {
  /** Clamped to [0, 1]. */
  progress: number;
  /** The accessible name; it is not drawn. */
  label: string;
  tone?: StatusTone;
}

interface ProgressRingProps extends ProgressProps {
  size?: number;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressBar({ progress, label, tone }: ProgressProps): ReactElement {
  const { colors } = useTheme();
  const fraction = toFraction(progress);
  return (
    <View
      {...getAccessibilityProps(label, fraction)}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View
        style={[
          styles.bar,
          { backgroundColor: getFillColor(colors, tone), width: `${fraction * 100}%` },
        ]}
      />
    </View>
  );
}

export function ProgressRing({
  progress,
  label,
  tone,
  size = 112,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const fraction = toFraction(progress);
  return (
    <View style={[styles.ring, { width: size * Math.max(1, fontScale) }]}>
      <View {...getAccessibilityProps(label, fraction)} style={styles.square}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${RING.diameter} ${RING.diameter}`}>
          <Arc {...RING} length={1} color={colors.border} />
          <Arc {...RING} length={fraction} color={getFillColor(colors, tone)} />
        </Svg>
      </View>
      <Column align="center" justify="center" style={styles.ringContent}>
        {children}
      </Column>
    </View>
  );
}

/** Callers divide by a total that may be 0. */
function toFraction(progress: number): number {
  return Number.isNaN(progress) ? 0 : clamp(progress, 0, 1);
}

function getFillColor(colors: Colors, tone: StatusTone = 'accent'): string {
  return tone === 'warning' ? colors.warningFill : colors[tone];
}

function getAccessibilityProps(label: string, fraction: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  };
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.full, height: 8, overflow: 'hidden' },
  ring: { alignSelf: 'center', maxWidth: '100%' },
  square: { aspectRatio: 1, width: '100%' },
  ringContent: { bottom: 0, left: '12%', position: 'absolute', right: '12%', top: 0 },
});
