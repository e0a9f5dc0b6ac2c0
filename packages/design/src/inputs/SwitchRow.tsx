import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { radii } from '../tokens';
import { useTheme } from '../useTheme';
import { useTimingAnimation } from '../useTimingAnimation';
import { ChoiceRow, type ToggleProps } from './ChoiceRow';

const THUMB_SIZE = 18;

export function SwitchRow({ value, onChange, ...choiceProps }: ToggleProps): ReactElement {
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
    <ChoiceRow
      {...choiceProps}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, borderWidth: 1, padding: 4 },
  thumb: {
    borderRadius: radii.full,
    height: THUMB_SIZE,
    marginRight: THUMB_SIZE,
    width: THUMB_SIZE,
  },
});
