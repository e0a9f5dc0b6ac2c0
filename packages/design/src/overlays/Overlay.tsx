import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, Modal, Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../useTheme';
import { useTimingAnimation } from '../useTimingAnimation';
import { Covered, useIsContentDisabled } from './Cover';

export interface OverlayProps {
  visible: boolean;
  title: string;
  /** Must set `visible` to false. Also called for the scrim, Android's Back and Escape. */
  onClose: () => void;
  /** Called once the overlay is gone, when a native picker or another overlay may be presented. */
  onDismissed?: () => void;
  children: ReactNode;
}

interface ScrimProps {
  onPress: () => void;
  onUnmount: () => void;
}

export function Overlay({
  visible,
  title,
  onClose,
  onDismissed,
  children,
}: OverlayProps): ReactElement {
  const isDisabled = useIsContentDisabled();
  const onDismissedRef = useRef(onDismissed);
  useLayoutEffect(() => {
    onDismissedRef.current = onDismissed;
  });
  const notifyDismissed = useCallback(() => onDismissedRef.current?.(), []);

  // Android lacks Modal.onDismiss, but every platform unmounts the children after the dismissal.
  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={isDisabled ? undefined : onClose}
    >
      <Scrim onPress={onClose} onUnmount={notifyDismissed} />
      <Covered>{children}</Covered>
    </Modal>
  );
}

function Scrim({ onPress, onUnmount }: ScrimProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useTimingAnimation(1, 0);
  useEffect(() => onUnmount, [onUnmount]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.scrimTarget} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrimTarget: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
