import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities, sizes } from '../tokens';

/** ARIA forbids `aria-selected` on a button, and React Native lacks `aria-pressed`. */
const SELECTED_PROP = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The state of a toggle button. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum touch target, and pressed and disabled states. */
export function Touchable({
  selected,
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...{ [SELECTED_PROP]: selected }}
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
