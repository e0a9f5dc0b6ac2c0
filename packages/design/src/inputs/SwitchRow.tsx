import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { Row, Text, Touchable } from '../primitives';
import { radii, spacing } from '../tokens';
import { useTheme } from '../useTheme';
import { useTimingAnimation } from '../useTimingAnimation';
import type { ToggleProps } from './ChoiceRow';

const THUMB_SIZE = 18;

interface SwitchRowProps extends ToggleProps {
  disabled?: boolean;
}

/** The whole row is the control. `description` runs below the switch, since it can be long. */
export function SwitchRow({
  label,
  description,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const translateX = useTimingAnimation(value ? THUMB_SIZE : 0);
  const trackStyle = {
    backgroundColor: value ? colors.accent : colors.raised,
    borderColor: value ? colors.accent : colors.muted,
  };
  const thumbStyle = {
    backgroundColor: value ? colors.onAccent : colors.muted,
    transform: [{ translateX }],
  };
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Row gap="md" justify="space-between">
        <Text variant="label">{label}</Text>
        <View style={[styles.track, trackStyle]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </Row>
      {!!description && (
        <Text variant="caption" tone="muted">
          {description}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  track: { borderRadius: radii.full, borderWidth: 1, padding: 4 },
  thumb: {
    borderRadius: radii.full,
    height: THUMB_SIZE,
    marginRight: THUMB_SIZE,
    width: THUMB_SIZE,
  },
});
