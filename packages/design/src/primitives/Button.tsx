import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../tokens';
import { useTheme } from '../useTheme';
import { useButtonAppearance, type ButtonVariant } from './buttonAppearance';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  /** The button's share of a `Row`. */
  flex?: number;
  'aria-label'?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  flex,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { tone, style } = useButtonAppearance(variant);
  return (
    <Touchable
      {...touchableProps}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, variant === 'ghost' && styles.ghost, style, { flex }]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} />
      )}
      <Text variant="label" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  ghost: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
