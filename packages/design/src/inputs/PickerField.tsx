import { ChevronDown, type LucideIcon } from 'lucide-react-native';
import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../primitives';
import { spacing } from '../tokens';
import { Field, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  value: string | null | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  /** Shows which kind of picker opens. */
  indicator?: LucideIcon;
  /** A control inside the field, such as a button that clears it. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function PickerField({
  value,
  placeholder,
  icon,
  indicator = ChevronDown,
  trailing,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const messageId = useId();
  const text = value ?? placeholder;
  const message = fieldProps.error ?? fieldProps.hint;
  return (
    <Field {...fieldProps} messageId={messageId}>
      <Touchable
        aria-label={text ? `${fieldProps.label}, ${text}` : fieldProps.label}
        aria-describedby={message && messageId}
        accessibilityHint={message}
        onPress={onPress}
        style={styles.button}
      >
        {icon && <Icon icon={icon} />}
        <Text
          variant="bodyLarge"
          tone={value ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </Text>
        <Icon icon={indicator} size="sm" />
      </Touchable>
      {trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flexGrow: 1 },
});
