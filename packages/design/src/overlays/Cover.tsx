import { createContext, use, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

interface Cover {
  /** An opaque screen. */
  element: ReactElement;
  /** Also keeps input and screen readers from the content, which retains its state. */
  disablesContent: boolean;
}

const CoverContext = createContext<Cover | null>(null);

export function useIsContentDisabled(): boolean {
  return use(CoverContext)?.disablesContent ?? false;
}

/** A native modal draws above the app's own views, so each modal draws the cover again. */
export function Covered({ children }: PropsWithChildren): ReactElement {
  const cover = use(CoverContext);
  const isDisabled = useIsContentDisabled();

  useEffect(() => {
    if (isDisabled) Keyboard.dismiss();
  }, [isDisabled]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isDisabled}
        style={[styles.content, isDisabled && styles.disabled]}
      >
        {children}
      </View>
      {cover && (
        <View style={StyleSheet.absoluteFill}>
          <CoverContext value={null}>{cover.element}</CoverContext>
        </View>
      )}
    </>
  );
}

/** Draws `cover` over `children` and over every overlay that they have open. */
export function CoverProvider({
  cover,
  children,
}: PropsWithChildren<{ cover: Cover | null }>): ReactElement {
  return (
    <CoverContext value={cover}>
      <Covered>{children}</Covered>
    </CoverContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'box-none' },
  // Below `display: none`, iOS destroys the native views and Android stops laying out an open
  // modal, cover included. A browser needs it to take the content out of the focus order.
  disabled: Platform.OS === 'web' ? { display: 'none' } : { opacity: 0, pointerEvents: 'none' },
});
