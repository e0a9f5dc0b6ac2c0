import { Trash2 } from 'lucide-react-native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '../clamp';
import { Icon, Text, Touchable, type Action } from '../primitives';
import { radii, spacing } from '../tokens';
import { useTheme } from '../useTheme';
import { TIMING_CONFIG } from '../useTimingAnimation';
import { useDragGesture } from './useDragGesture';

const ACTION_WIDTH = 80;
const ACTIVATION_DISTANCE = 12;
/** How far ahead the release velocity is extrapolated, so that a short flick opens the row. */
const PROJECTION_SECONDS = 0.1;

interface SwipeableRowProps {
  /** Revealed by a left swipe. It must also be reachable without the gesture. */
  deleteAction: Action;
  children: ReactNode;
}

export function SwipeableRow({ deleteAction, children }: SwipeableRowProps): ReactElement {
  const { tints } = useTheme();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isRevealed, setIsRevealed] = useState(false);
  const restingOffsetRef = useRef(0);

  function snapToOffset(offset: number): void {
    restingOffsetRef.current = offset;
    Animated.timing(translateX, { ...TIMING_CONFIG, toValue: offset }).start(({ finished }) => {
      if (finished) setIsRevealed(offset !== 0);
    });
  }

  const [dragGesture, viewRef] = useDragGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => setIsRevealed(true),
    onUpdate: ({ translationX }) => {
      translateX.setValue(clamp(restingOffsetRef.current + translationX, -ACTION_WIDTH, 0));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      const offset = restingOffsetRef.current + translationX + velocityX * PROJECTION_SECONDS;
      snapToOffset(offset < -ACTION_WIDTH / 2 ? -ACTION_WIDTH : 0);
    },
  });
  const slideStyle = { transform: [{ translateX }] };

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View ref={viewRef} style={styles.container}>
        <Animated.View style={slideStyle}>
          {children}
          {isRevealed && (
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={() => snapToOffset(0)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
        {isRevealed && (
          <Animated.View style={[styles.actionContainer, slideStyle]}>
            <Touchable
              onPress={() => {
                snapToOffset(0);
                deleteAction.onPress();
              }}
              style={[styles.action, { backgroundColor: tints.danger }]}
            >
              <Icon icon={Trash2} size="sm" tone="danger" />
              <Text variant="caption" weight="semibold" tone="danger" numberOfLines={1}>
                {deleteAction.label}
              </Text>
            </Touchable>
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  actionContainer: {
    bottom: spacing.xs,
    left: '100%',
    paddingLeft: spacing.sm,
    position: 'absolute',
    top: spacing.xs,
    width: ACTION_WIDTH,
  },
  action: { alignItems: 'center', borderRadius: radii.control, flex: 1, justifyContent: 'center' },
});
