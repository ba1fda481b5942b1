import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Id } from '../../api/generated';
import { useErrorToast } from '../../components/sync/useErrorToast';
import { decodeAssignment } from '../../components/tasks/assignmentOptions';
import { useToast } from '../../components/ui/useToast';
import { createId } from '../../domain/createId';
import { getSiteDate } from '../../domain/siteTime';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Autosave } from '../../hooks/useAutosave';
import { useNow } from '../../hooks/useClock';
import { useFieldCommands } from '../../hooks/useFieldCommands';
import { useHasRefusedSave } from '../../hooks/useHasRefusedSave';
import { useOnFormInput } from '../../hooks/useOnFormInput';
import { useCachedRecord } from '../../hooks/useRecords';
import { useSiteTimezone } from '../../hooks/useReferenceData';
import { useIsOnline } from '../../hooks/useSyncStatus';
import type { LocalTask } from '../../redux/records/types';
import {
  getNewTaskValues,
  getTaskValues,
  pickChangedValues,
  taskFormSchema,
  toTaskFields,
  type TaskFormValues,
} from './taskForm';
import type { SourceFinding } from './useSourceFinding';

const OFFLINE_CONFIRMATION = 'Task saved. It sends when you have signal.';

export interface TaskFormSource {
  /** The task to edit, as it is now. Without it the form creates a task. */
  task?: LocalTask;
  /** Prefills a new task. */
  turbineId?: Id;
  /** Makes the new task a follow-up. */
  finding?: SourceFinding;
  /** Holds only the fields that the user changed. */
  autosave: Autosave<Partial<TaskFormValues>>;
}

/** The editor's form state, kept on the device as it changes, and the command that saves it. */
export function useTaskForm({ task, turbineId, finding, autosave }: TaskFormSource) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const { createTask, updateTask } = useFieldCommands();
  const initialSiteId = useCachedRecord('turbine', finding?.turbineId ?? turbineId)?.site_id;
  const today = getSiteDate(useNow(), useSiteTimezone(initialSiteId));

  const hasRefusedSave = useHasRefusedSave(task?.id);
  const [newTaskId] = useState(createId);
  const [baseValues] = useState(() =>
    task ? getTaskValues(task) : getNewTaskValues(today, turbineId, finding),
  );
  const form = useForm<TaskFormValues>({
    defaultValues: { ...baseValues, ...autosave.savedValue },
    resolver: zodResolver(taskFormSchema),
  });

  useOnFormInput(form, false, values => void autosave.save(pickChangedValues(values, baseValues)));

  /** Returns the confirmation to show. */
  async function storeTask(values: TaskFormValues): Promise<string> {
    const assignment = decodeAssignment(values.assignment);
    if (task) {
      // Fields that the user left alone keep what someone else has saved since the form opened.
      const changes = pickChangedValues(values, baseValues);
      if (Object.keys(changes).length === 0 && !hasRefusedSave) {
        return 'No changes';
      }
      const fields = toTaskFields({ ...getTaskValues(task), ...changes });
      await updateTask(task, fields, 'assignment' in changes ? assignment : undefined);
      return isOnline ? 'Task updated' : OFFLINE_CONFIRMATION;
    }
    await createTask({
      ...toTaskFields(values),
      ...assignment,
      id: newTaskId,
      source_inspection_id: finding?.inspectionId,
      source_item_key: finding?.itemKey,
    });
    if (!isOnline) {
      return OFFLINE_CONFIRMATION;
    }
    return values.assignment ? 'Task dispatched' : 'Task created';
  }

  const submitTask = form.handleSubmit(async values => {
    try {
      const confirmation = await storeTask(values);
      await autosave.clear();
      showToast(confirmation);
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  });

  return { form, submitTask };
}
