import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '../clamp';
import { Icon, Text, Touchable, type Action } from '../primitives';
import { radii, spacing, type StatusTone } from '../tokens';
import { useTheme } from '../useTheme';
import { TIMING_CONFIG } from '../useTimingAnimation';
import { useDragGesture } from './useDragGesture';

const ACTION_WIDTH = 80;
const ACTIVATION_DISTANCE = 12;
/** How far ahead the release velocity is extrapolated, so that a short flick opens the row. */
const PROJECTION_SECONDS = 0.1;

interface SwipeAction extends Action {
  icon: LucideIcon;
  tone?: StatusTone;
}

interface SwipeableRowProps {
  /** Shortcuts revealed by a left swipe. Each must also be reachable without the gesture. */
  actions: readonly SwipeAction[];
  children: ReactNode;
}

export function SwipeableRow({ actions, children }: SwipeableRowProps): ReactElement {
  const { tints } = useTheme();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isRevealed, setIsRevealed] = useState(false);
  const restingOffsetRef = useRef(0);
  const actionsWidth = actions.length * ACTION_WIDTH;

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
      translateX.setValue(clamp(restingOffsetRef.current + translationX, -actionsWidth, 0));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      const offset = restingOffsetRef.current + translationX + velocityX * PROJECTION_SECONDS;
      snapToOffset(offset < -actionsWidth / 2 ? -actionsWidth : 0);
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
          <Animated.View style={[styles.actions, { width: actionsWidth }, slideStyle]}>
            {actions.map(({ label, icon, tone = 'accent', onPress }) => (
              <Touchable
                key={label}
                onPress={() => {
                  snapToOffset(0);
                  onPress();
                }}
                style={[styles.action, { backgroundColor: tints[tone] }]}
              >
                <Icon icon={icon} size="sm" tone={tone} />
                <Text variant="caption" weight="semibold" tone={tone} numberOfLines={1}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  actions: {
    bottom: spacing.xs,
    flexDirection: 'row',
    gap: spacing.xs,
    left: '100%',
    paddingLeft: spacing.sm,
    position: 'absolute',
    top: spacing.xs,
  },
  action: { alignItems: 'center', borderRadius: radii.control, flex: 1, justifyContent: 'center' },
});
