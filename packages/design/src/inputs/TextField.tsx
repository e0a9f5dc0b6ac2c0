import { useId, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fontFamilies } from '../fonts';
import { Text } from '../primitives';
import { sizes, spacing, typeScale } from '../tokens';
import { useTheme } from '../useTheme';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A unit or currency sign. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  flex,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error, flex, messageId, focused }}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        aria-describedby={(error ?? hint) && messageId}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={typeScale.bodyLarge.maxScale}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...inputProps}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
      />
      {!!suffix && (
        <Text tone="muted" style={styles.suffix}>
          {suffix}
        </Text>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.bodyLarge.fontSize,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    // The border of Field shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  multiline: { maxHeight: 176, minHeight: 88, paddingVertical: spacing.md, verticalAlign: 'top' },
  suffix: { paddingRight: spacing.md },
});
