import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useErrorToast } from '../../components/sync/useErrorToast';
import { useToast } from '../../components/ui/useToast';
import { createId } from '../../domain/createId';
import { dayLogEntrySchema, type DayLogFormValues } from '../../domain/dayLog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAttachments } from '../../hooks/useAttachments';
import type { Autosave } from '../../hooks/useAutosave';
import { useFieldCommands } from '../../hooks/useFieldCommands';
import { useOnFormInput } from '../../hooks/useOnFormInput';
import { useUnsavedOwnerIds } from '../../hooks/useUnsavedOwnerIds';
import { getAttachmentOwner } from './getAttachmentOwner';

export interface DayLogAutosave {
  entryId: string;
  values: DayLogFormValues;
}

export interface DayLogFormOptions {
  /** Absent for a new entry. */
  existingEntryId?: string;
  defaultValues: DayLogFormValues;
  /** Must be loaded. Its value replaces `defaultValues`. */
  autosave: Autosave<DayLogAutosave>;
}

/** The editor's form state, stored on every change, and the command that saves the entry. */
export function useDayLogForm({ existingEntryId, defaultValues, autosave }: DayLogFormOptions) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { saveDayLogEntry } = useFieldCommands();
  const { savedValue, save, clear } = autosave;
  const [unsavedOwnerId] = useUnsavedOwnerIds('day_log');
  const [entryId] = useState(
    () => existingEntryId ?? savedValue?.entryId ?? unsavedOwnerId ?? createId(),
  );
  const form = useForm<DayLogFormValues>({
    defaultValues: savedValue?.values ?? defaultValues,
    resolver: zodResolver(dayLogEntrySchema),
  });
  const hasUnsavedAttachments =
    useAttachments(getAttachmentOwner(entryId)).length > 0 && !existingEntryId;
  const hasInput = form.formState.isDirty || hasUnsavedAttachments || savedValue !== undefined;

  useOnFormInput(form, hasUnsavedAttachments, values => void save({ entryId, values }));

  const submit = form.handleSubmit(async values => {
    try {
      await saveDayLogEntry({
        ...values,
        id: entryId,
        note: values.note.trim(),
        end_time: values.end_time || undefined,
        turbine_id: values.turbine_id || undefined,
      });
      await clear();
      showToast(existingEntryId ? 'Entry saved' : 'Entry added');
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  });

  return { form, entryId, hasInput, submit };
}
