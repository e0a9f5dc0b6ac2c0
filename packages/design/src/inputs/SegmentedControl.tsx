import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text, Touchable } from '../primitives';
import { radii, spacing } from '../tokens';
import { useTheme } from '../useTheme';
import type { SingleChoiceProps } from './RadioGroup';

const TRACK_INSET = 3;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      role="tablist"
      aria-label={label}
      align="stretch"
      wrap
      style={[styles.track, { backgroundColor: colors.raised }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.elevated }]}>
              <Text variant="label" tone={isSelected ? 'text' : 'muted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.control },
  target: { flexGrow: 1, maxWidth: '100%', minWidth: '25%', padding: TRACK_INSET },
  segment: {
    borderRadius: radii.control - TRACK_INSET,
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
  },
});
