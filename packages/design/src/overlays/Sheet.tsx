import { X } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, Row, Text } from '../primitives';
import { radii, sizes, spacing } from '../tokens';
import { useTheme } from '../useTheme';
import { useTimingAnimation } from '../useTimingAnimation';
import { Overlay, type OverlayProps } from './Overlay';

const ENTRANCE_OFFSET = 160;

export interface SheetProps extends OverlayProps {
  closeLabel: string;
  /** Set to false when `children` holds its own list. */
  scroll?: boolean;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay {...props}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  closeLabel,
  onClose,
  scroll = true,
  footer,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const translateY = useTimingAnimation(0, ENTRANCE_OFFSET);
  const panelStyle = {
    backgroundColor: colors.surface,
    marginTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom,
    transform: [{ translateY }],
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
        <Row justify="space-between" style={styles.header}>
          <Text variant="heading" headingLevel={2} numberOfLines={3}>
            {title}
          </Text>
          <IconButton icon={X} label={closeLabel} onPress={onClose} />
        </Row>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.section}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {!!footer && <Column style={[styles.section, styles.footer]}>{footer}</Column>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
    maxWidth: sizes.overlayMaxWidth,
    width: '100%',
  },
  footer: { paddingTop: spacing.sm },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  section: { gap: spacing.md, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
});
