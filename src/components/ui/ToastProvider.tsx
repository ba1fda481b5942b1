import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Toast } from './Toast';
import { ToastContext, type ShowToast, type ToastOptions } from './useToast';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface Props {
  children: ReactNode;
}

/** Shows one toast at a time above its children; a new one replaces the current one. */
export function ToastProvider({ children }: Props) {
  const [toast, setToast] = useState<ToastOptions & { message: string }>();

  const showToast = useCallback<ShowToast>((message, options) => {
    setToast({ message, ...options });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const needsAttention = toast.action || toast.tone === 'danger' || toast.tone === 'warning';
    const timer = setTimeout(
      () => setToast(undefined),
      needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          StyleSheet.absoluteFill,
          styles.overlay,
          toast?.action && styles.interactiveOverlay,
        ]}
      >
        {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(undefined)} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'none' },
  interactiveOverlay: { pointerEvents: 'box-none' },
});
