import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface Cover {
  /** An opaque screen. */
  element: ReactElement;
  /** Also takes the content out of layout, focus and screen readers. It keeps its state. */
  removesContent: boolean;
}

const CoverContext = createContext<Cover | null>(null);

/** A native modal draws above the app's own views, so each modal draws the cover again. */
export function Covered({ children }: PropsWithChildren): ReactElement {
  const cover = use(CoverContext);
  return (
    <>
      <View collapsable={false} style={cover?.removesContent ? styles.removed : styles.content}>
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
  removed: { display: 'none' },
});
