import type { ComponentProps } from 'react';

import { useAutosave } from '../hooks/useAutosave';
import { AutosaveFailureGuard } from './AutosaveFailureGuard';
import { ReasonSheet } from './ui/ReasonSheet';

type ReasonSheetProps = ComponentProps<typeof ReasonSheet>;

interface Props extends Omit<ReasonSheetProps, 'initialText' | 'onChangeText' | 'children'> {
  /** Identifies the record and the action that the text is for. */
  autosaveKey: string;
}

/** A `ReasonSheet` whose unsent text survives an app kill and the biometric lock. */
export function AutosavedReasonSheet({ autosaveKey, onSubmit, ...sheetProps }: Props) {
  const autosave = useAutosave<string>(autosaveKey);
  if (!autosave.isLoaded) {
    return null;
  }

  // `onSubmit` can unmount the sheet, which then never reports its emptied field.
  async function submitText(text: string) {
    await onSubmit(text);
    await autosave.clear();
  }

  return (
    <ReasonSheet
      {...sheetProps}
      initialText={autosave.savedValue}
      onChangeText={text => (text === '' ? autosave.clear() : autosave.save(text))}
      onSubmit={submitText}
    >
      {autosave.error && <AutosaveFailureGuard />}
    </ReasonSheet>
  );
}
