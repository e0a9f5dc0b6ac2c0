import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../content';
import { radii } from '../tokens';
import { useTheme } from '../useTheme';
import { ChoiceRow, type ChoiceProps } from './ChoiceRow';

export interface Option<Value> extends ChoiceProps {
  value: Value;
}

export interface SingleChoiceProps<Value> {
  /** The accessible name of the group; it is not drawn. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface RadioRowProps extends ChoiceProps {
  checked: boolean;
  onPress: () => void;
}

export function RadioRow(props: RadioRowProps): ReactElement {
  const { colors } = useTheme();
  const ringStyle = props.checked
    ? { borderColor: colors.accent, borderWidth: 7 }
    : { borderColor: colors.muted, borderWidth: 2 };
  return <ChoiceRow {...props} role="radio" trailing={<View style={[styles.ring, ringStyle]} />} />;
}

export function RadioGroup<Value>({
  label,
  options,
  value: selectedValue,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map(({ value, ...choiceProps }) => (
          <RadioRow
            key={String(value)}
            {...choiceProps}
            checked={value === selectedValue}
            onPress={() => onChange(value)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radii.full, height: 22, width: 22 },
});
