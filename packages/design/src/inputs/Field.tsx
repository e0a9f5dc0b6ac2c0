import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusLine } from '../content';
import { Column, Row, Text } from '../primitives';
import { radii, sizes } from '../tokens';
import { useTheme } from '../useTheme';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name without drawing it, as in a search field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** The field's share of a `Row`. */
  flex?: number;
}

interface FieldFrameProps extends FieldProps {
  /** The id of the hint or error, for the control's `aria-describedby`. */
  messageId: string;
  focused?: boolean;
  children: ReactNode;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  flex,
  messageId,
  focused,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const validBorderColor = focused ? colors.accent : colors.border;
  const borderColor = error ? colors.danger : validBorderColor;
  return (
    <Column gap="xs" flex={flex}>
      {!hideLabel && (
        <Text aria-hidden tone="muted">
          {label}
        </Text>
      )}
      <Row style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>{children}</Row>
      {!!error && (
        <View id={messageId}>
          <StatusLine tone="danger" message={error} />
        </View>
      )}
      {!error && !!hint && (
        <Text id={messageId} variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.control, borderWidth: 1, minHeight: sizes.control },
});
