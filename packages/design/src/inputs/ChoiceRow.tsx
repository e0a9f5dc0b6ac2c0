import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '../content';
import { Column, Text, Touchable } from '../primitives';
import { spacing } from '../tokens';

export interface ChoiceProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
}

export interface ToggleProps extends Omit<ChoiceProps, 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

interface ChoiceRowProps extends ChoiceProps {
  role: 'checkbox' | 'radio';
  checked: boolean;
  onPress: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The whole row is the control; `leading` and `trailing` only draw its state. */
export function ChoiceRow({
  label,
  description,
  icon,
  checked,
  leading,
  trailing,
  ...touchableProps
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable {...touchableProps} aria-checked={checked} style={styles.row}>
      {leading}
      {icon && <IconTile icon={icon} />}
      <Column flex={1}>
        <Text variant="label">{label}</Text>
        {!!description && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
});
