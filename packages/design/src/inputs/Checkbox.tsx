import { Check } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon } from '../primitives';
import { radii } from '../tokens';
import { useTheme } from '../useTheme';
import { ChoiceRow, type ToggleProps } from './ChoiceRow';

export function Checkbox({ value, onChange, ...choiceProps }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const boxColors = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.muted };
  return (
    <ChoiceRow
      {...choiceProps}
      role="checkbox"
      checked={value}
      onPress={() => onChange(!value)}
      leading={
        <Column align="center" justify="center" style={[styles.box, boxColors]}>
          {value && <Icon icon={Check} size="sm" tone="onAccent" />}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.small, borderWidth: 2, height: 22, width: 22 },
});
