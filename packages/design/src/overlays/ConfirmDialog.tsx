import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../content';
import { Button, Column, Text } from '../primitives';
import { radii, spacing } from '../tokens';
import { Overlay, type OverlayProps } from './Overlay';
import { useDeferredAction } from './useDeferredAction';

interface ConfirmDialogProps extends Pick<OverlayProps, 'visible' | 'title' | 'onClose'> {
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive?: boolean;
  /** Called after `onClose`, once the dialog is gone. */
  onConfirm: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { closeThenRun, runPendingAction } = useDeferredAction(onClose);
  return (
    <Overlay visible={visible} title={title} onClose={onClose} onDismissed={runPendingAction}>
      <Column
        flex={1}
        align="center"
        justify="center"
        onAccessibilityEscape={onClose}
        style={[styles.container, { marginBottom: insets.bottom, marginTop: insets.top }]}
      >
        <Card style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            <Text variant="heading" headingLevel={2}>
              {title}
            </Text>
            {!!message && <Text tone="muted">{message}</Text>}
          </ScrollView>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => closeThenRun(onConfirm)}
          />
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        </Card>
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.xl, pointerEvents: 'box-none' },
  dialog: {
    borderRadius: radii.sheet,
    flexShrink: 1,
    maxWidth: 360,
    padding: spacing.xl,
    width: '100%',
  },
  text: { gap: spacing.sm, paddingBottom: spacing.md },
});
