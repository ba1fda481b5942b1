import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { FormBinding } from '../../../components/ui/formBinding';
import { TextField } from '../../../components/ui/TextField';
import { normalizeTotpCode, TOTP_CODE_LENGTH } from '../../../domain/credentialSchemas';
import { spacing } from '../../../theme/metrics';
import { typography } from '../../../theme/typography';

interface Props<Values extends FieldValues> extends FormBinding<Values, Values> {
  autoFocus?: boolean;
  /** Called when the sixth digit is typed or pasted. */
  onComplete?: () => void;
}

/** One input for the whole code, so that paste and autofill work. */
export function TotpCodeField<Values extends FieldValues>({
  control,
  name,
  autoFocus,
  onComplete,
}: Props<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  function changeCode(text: string) {
    const code = normalizeTotpCode(text);
    onChange(code);
    if (code.length === TOTP_CODE_LENGTH && code !== value) {
      onComplete?.();
    }
  }

  return (
    <TextField
      ref={ref}
      label="6-digit code"
      value={value}
      error={fieldState.error?.message}
      onChangeText={changeCode}
      autoFocus={autoFocus}
      autoComplete="one-time-code"
      keyboardType="number-pad"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typography.pageTitle.fontFamily,
    fontSize: typography.pageTitle.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
