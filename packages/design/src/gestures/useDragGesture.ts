import { useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';

type ClickListener = (event: { stopPropagation: () => void }) => void;

/** The part of a DOM element that is used here; this package compiles without DOM types. */
type ClickTarget = Record<
  'addEventListener' | 'removeEventListener',
  (type: 'click', listener: ClickListener, useCapture: boolean) => void
>;

/** A pan that never ends in a press on a child of the view that `viewRef` is attached to. */
export function useDragGesture(
  config: PanGestureConfig
): [gesture: PanGesture, viewRef: RefObject<View | null>] {
  const viewRef = useRef<View>(null);
  const gesture = usePanGesture({
    ...config,
    onDeactivate: event => {
      // A phone cancels the press when the pan activates, but a mouse drag still ends in a click.
      if (Platform.OS === 'web') suppressClick(viewRef.current as ClickTarget | null);
      config.onDeactivate?.(event);
    },
  });
  return [gesture, viewRef];
}

function suppressClick(target: ClickTarget | null): void {
  const stopClick: ClickListener = event => event.stopPropagation();
  target?.addEventListener('click', stopClick, true);
  setTimeout(() => target?.removeEventListener('click', stopClick, true), 0);
}
