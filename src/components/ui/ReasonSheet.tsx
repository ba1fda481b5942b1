import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from './AppText';
import { Button } from './Button';
import { Chip } from './Chip';
import { FormTextField } from './FormTextField';
import { Inline } from './Inline';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends SheetProps {
  message?: string;
  /** The text field's label. */
  label?: string;
  placeholder?: string;
  initialText?: string;
  /** Common reasons that fill the field with one tap. */
  suggestions?: readonly string[];
  optional?: boolean;
  /** The error for an empty field that is not `optional`. */
  requiredMessage?: string;
  maxLength?: number;
  confirmLabel: string;
  destructive?: boolean;
  /** Receives the trimmed text. The sheet closes when it resolves and keeps the text when it rejects. */
  onSubmit: (reason: string) => unknown;
  onChangeText?: (text: string) => unknown;
  /** Shown above the message. */
  children?: ReactNode;
}

/** Asks for a short text before an action. The text survives dismissing the sheet. */
export function ReasonSheet({
  message,
  label = 'Reason',
  placeholder,
  initialText = '',
  suggestions = [],
  optional = false,
  requiredMessage = 'Give a reason',
  maxLength = 500,
  confirmLabel,
  destructive = false,
  onSubmit,
  onChangeText,
  children,
  ...sheetProps
}: Props) {
  const { control, formState, handleSubmit, reset, setError, subscribe } = useForm({
    defaultValues: { reason: initialText },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onChangeText?.(values.reason),
      }),
    [subscribe, onChangeText],
  );

  const submitReason = handleSubmit(async ({ reason }) => {
    if (!optional && reason.trim() === '') {
      setError('reason', { message: requiredMessage });
      return;
    }
    try {
      await onSubmit(reason.trim());
    } catch {
      setError('reason', { message: 'That could not be saved. Try again.' });
      return;
    }
    reset({ reason: '' });
    sheetProps.onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          loading={formState.isSubmitting}
          onPress={submitReason}
        />
      }
    >
      {children}
      {message ? <AppText>{message}</AppText> : null}
      {suggestions.length > 0 && (
        <Inline>
          {suggestions.map(reason => (
            <Chip key={reason} label={reason} onPress={() => reset({ reason })} />
          ))}
        </Inline>
      )}
      <FormTextField
        control={control}
        name="reason"
        label={label}
        placeholder={placeholder}
        optional={optional}
        maxLength={maxLength}
        multiline
      />
    </Sheet>
  );
}
