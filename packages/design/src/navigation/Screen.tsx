import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../tokens';
import { useTheme } from '../useTheme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** Set to false when `children` holds its own list or fills the screen. */
  scroll?: boolean;
  /** Set to false when `children` reaches the left and right edges. */
  padded?: boolean;
  /** Stays visible below the body and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Must start at the top of the window: KeyboardAvoidingView measures from its parent. */
export function Screen({
  scroll = true,
  padded = true,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = headerProps.variant === 'tab' ? 0 : insets.bottom;
  const screenStyle = {
    backgroundColor: colors.background,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
  };

  // An edge-to-edge Android window does not resize for the keyboard, so it needs padding as iOS does.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, screenStyle]}
    >
      <ScreenHeader {...headerProps} />
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollingBody, padded && styles.padded]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedBody, padded && styles.padded]}>{children}</View>
      )}
      {!!footer && <View style={[styles.footer, styles.padded]}>{footer}</View>}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollingBody: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  fixedBody: { flex: 1, gap: spacing.md },
  padded: { paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
