import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * Calls `onInput` whenever a value of `form` changes. Attachments are not form values, so
 * `hasAttachments` reports them: a form with only a photo must be found again too.
 */
export function useOnFormInput<Values extends FieldValues>(
  { getValues, subscribe }: UseFormReturn<Values>,
  hasAttachments: boolean,
  onInput: (values: Values) => void,
): void {
  const reportInput = useEffectEvent(() => onInput(getValues()));

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => reportInput() }),
    [subscribe],
  );

  useEffect(() => {
    if (hasAttachments) {
      reportInput();
    }
  }, [hasAttachments]);
}
