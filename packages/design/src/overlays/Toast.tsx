import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Row, Text, type Action } from '../primitives';
import { radii, sizes, spacing } from '../tokens';
import { useTheme } from '../useTheme';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;
/** Clears the tab bar together with the chat composer or a footer. */
const BOTTOM_OFFSET = 132;

interface ToastOptions {
  message: string;
  action?: Action;
}

interface ToastProps extends ToastOptions {
  onClose: () => void;
}

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          role={toast ? 'status' : undefined}
          aria-live="polite"
          collapsable={false}
          style={[styles.region, toast && { marginBottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          {toast && <Toast {...toast} onClose={() => setToast(null)} />}
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function Toast({ message, action, onClose }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const toastStyle = {
    backgroundColor: colors.elevated,
    borderColor: colors.border,
    boxShadow: `0 8px 24px -8px ${colors.scrim}`,
  };
  return (
    <Row style={[styles.toast, toastStyle]}>
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Button
          variant="ghost"
          label={action.label}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  layer: { bottom: 0, left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0 },
  region: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    borderRadius: radii.card,
    borderWidth: 1,
    flexShrink: 1,
    maxWidth: sizes.overlayMaxWidth,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  message: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md, pointerEvents: 'none' },
});
