import { ZoomIn, ZoomOut } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useCompetingGestures,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { IconButton, Row } from '../primitives';
import { radii, sizes, spacing } from '../tokens';
import { useTheme } from '../useTheme';
import { useDragGesture } from './useDragGesture';
import {
  constrainTransform,
  fitContent,
  focusRegion,
  getMaxScale,
  MIN_SCALE,
  scaleTransform,
  toContentTap,
  type ContentTap,
  type Point,
  type Region,
  type Size,
  type Transform,
} from './zoomGeometry';

const BUTTON_ZOOM_FACTOR = 2;
const FOCUS_MARGIN = spacing.xl;
const MAX_TAP_DISTANCE = 10;
const IDENTITY_TRANSFORM: Transform = { scale: MIN_SCALE, x: 0, y: 0 };

interface ZoomableViewProps {
  /** The content's width over its height. Without it the content fills the viewport. */
  aspectRatio?: number;
  /** The region whose width fills the viewport. A new region overrides the user's zoom. */
  focus?: Region;
  zoomInLabel: string;
  zoomOutLabel: string;
  /** Must size the viewport, with `height` or `flex`. */
  style: StyleProp<ViewStyle>;
  /** Laid out in the content's box, so percentage positions follow the zoom. */
  children: ReactNode;
  /** Receives the area under the finger, for content with targets that are smaller than it. */
  onTap?: (tap: ContentTap) => void;
}

export function ZoomableView({
  aspectRatio,
  focus,
  zoomInLabel,
  zoomOutLabel,
  style,
  children,
  onTap,
}: ZoomableViewProps): ReactElement {
  const { colors } = useTheme();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [userZoom, setUserZoom] = useState<{ focusKey: string; transform: Transform }>();
  const content = aspectRatio ? fitContent(viewport, aspectRatio) : viewport;
  const maxScale = getMaxScale(content, viewport);
  const focusKey = JSON.stringify(focus ?? null);
  const baseTransform = focus
    ? focusRegion(focus, content, viewport.width - 2 * FOCUS_MARGIN, maxScale)
    : IDENTITY_TRANSFORM;
  const { scale, x, y } = resolveTransform(userZoom);

  function resolveTransform(zoom: typeof userZoom): Transform {
    const transform = zoom?.focusKey === focusKey ? zoom.transform : baseTransform;
    return constrainTransform(transform, content, viewport);
  }

  function updateTransform(update: (current: Transform) => Transform): void {
    setUserZoom(current => ({ focusKey, transform: update(resolveTransform(current)) }));
  }

  function zoomContent(factor: number, focalPoint = { x: 0, y: 0 }): void {
    updateTransform(current => scaleTransform(current, factor, focalPoint, maxScale));
  }

  function getCenterOffset(viewportX: number, viewportY: number): Point {
    return { x: viewportX - viewport.width / 2, y: viewportY - viewport.height / 2 };
  }

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoomContent(scaleChange, getCenterOffset(focalX, focalY));
    },
  });
  const [dragGesture, viewRef] = useDragGesture({
    // At MIN_SCALE a drag belongs to the surrounding scroll view.
    enabled: scale > MIN_SCALE,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      updateTransform(current => ({ ...current, x: current.x + changeX, y: current.y + changeY }));
    },
  });
  const tapGesture = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => {
      const point = getCenterOffset(event.x, event.y);
      onTap?.(toContentTap(point, sizes.touchTarget / 2, { scale, x, y }, content));
    },
  });
  const gesture = useCompetingGestures(
    useSimultaneousGestures(pinchGesture, dragGesture),
    tapGesture
  );
  // Laying the content out at the base scale keeps its images and borders sharp there.
  const contentStyle = {
    height: content.height * baseTransform.scale,
    width: content.width * baseTransform.scale,
    transform: [{ translateX: x }, { translateY: y }, { scale: scale / baseTransform.scale }],
  };

  // An Android modal is outside the app's gesture root, so the viewer brings its own.
  return (
    <View
      onLayout={event => setViewport(event.nativeEvent.layout)}
      style={[styles.viewport, { backgroundColor: colors.raised }, style]}
    >
      <GestureHandlerRootView>
        <GestureDetector gesture={gesture} touchAction={scale > MIN_SCALE ? 'none' : 'pan-y'}>
          <View ref={viewRef} collapsable={false} style={styles.gestureArea}>
            <View style={contentStyle}>{children}</View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <Row gap="xs" style={styles.buttons}>
        <IconButton
          variant="secondary"
          tone="text"
          icon={ZoomIn}
          label={zoomInLabel}
          disabled={scale >= maxScale}
          onPress={() => zoomContent(BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          variant="secondary"
          tone="text"
          icon={ZoomOut}
          label={zoomOutLabel}
          disabled={scale <= MIN_SCALE}
          onPress={() => zoomContent(1 / BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { borderRadius: radii.card, overflow: 'hidden' },
  gestureArea: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  // Documents print their amounts on the right.
  buttons: { bottom: spacing.xs, left: spacing.xs, position: 'absolute' },
});
