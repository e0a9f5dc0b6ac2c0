import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, type iconSizes, type Tone } from '../tokens';
import type { Action } from './Button';
import { useButtonAppearance, type ButtonVariant } from './buttonAppearance';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  variant?: Exclude<ButtonVariant, 'danger'>;
  tone?: Tone;
  iconSize?: keyof typeof iconSizes;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'ghost',
  tone = variant === 'primary' ? 'onAccent' : 'muted',
  iconSize = variant === 'ghost' ? 'lg' : 'md',
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { style } = useButtonAppearance(variant);
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, variant === 'secondary' && styles.square, style]}
    >
      <Icon icon={icon} size={iconSize} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.full,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  square: { borderRadius: radii.control, height: sizes.control, width: sizes.control },
});
