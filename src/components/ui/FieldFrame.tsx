import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { InvalidFieldsContext } from './useScrollToFirstError';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  /** Adds "Optional" after the label. */
  optional?: boolean;
  /** Shown under the field while it has no error. */
  hint?: string;
  error?: string;
}

interface Props extends FieldProps {
  children: ReactNode;
}

/** The label, hint and error around any input. `ScrollPage` scrolls to the first one in error. */
export function FieldFrame({ label, hideLabel, optional, hint, error, children }: Props) {
  const frameRef = useRef<View>(null);
  const invalidFields = useContext(InvalidFieldsContext);

  useEffect(() => {
    const frame = frameRef.current;
    if (!error || !frame) {
      return undefined;
    }
    invalidFields?.add(frame);
    return () => {
      invalidFields?.delete(frame);
    };
  }, [error, invalidFields]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {!hideLabel && (
        <View style={styles.labels}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {optional && <AppText variant="secondary">Optional</AppText>}
        </View>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flexShrink: 1 },
});
