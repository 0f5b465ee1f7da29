import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { Toast, type ToastKind } from './Toast';

/** Clears the tab bar and a `BottomBar`. */
const BOTTOM_OFFSET = 88;
/** Also clears the floating button. */
const RAISED_BOTTOM_OFFSET = 156;
const DURATIONS_MS: Record<ToastKind, number> = { success: 5000, info: 5000, error: 9000 };

interface ToastHostProps {
  /** A new object restarts the timer. */
  toast: { message: string; kind: ToastKind } | null;
  isRaised?: boolean;
  /** Must keep its identity between renders. */
  onDismiss: () => void;
}

/** Shows the current toast above every screen, and dismisses it after a while. */
export function ToastHost({
  toast,
  isRaised = false,
  onDismiss,
}: ToastHostProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const bottomOffset = isRaised ? RAISED_BOTTOM_OFFSET : BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(onDismiss, DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.host, { bottom: insets.bottom + bottomOffset }]}>
      <Toast key={toast.message} message={toast.message} kind={toast.kind} onDismiss={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
});
