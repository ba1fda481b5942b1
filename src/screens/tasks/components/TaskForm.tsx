import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { AutosaveFailureGuard } from '../../../components/AutosaveFailureGuard';
import { DeleteButton } from '../../../components/DeleteButton';
import { SyncFailureBanner } from '../../../components/SyncFailureBanner';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Banner } from '../../../components/ui/Banner';
import { BarHeader } from '../../../components/ui/BarHeader';
import { Button } from '../../../components/ui/Button';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { useHasRefusedSave } from '../../../hooks/useHasRefusedSave';
import { useTaskForm, type TaskFormSource } from '../useTaskForm';
import { TaskDetailFields } from './TaskDetailFields';
import { TaskDispatchFields } from './TaskDispatchFields';

function getLabels({ task, finding }: TaskFormSource, isAssigned: boolean) {
  if (task) {
    return { title: 'Edit task', subtitle: task.reference_number, submit: 'Save changes' };
  }
  const submit = isAssigned ? 'Dispatch task' : 'Create task';
  return finding
    ? { title: 'Follow-up task', subtitle: `From ${finding.inspectionLabel}`, submit }
    : { title: 'New task', submit };
}

export function TaskForm(source: TaskFormSource) {
  const { task, finding, autosave } = source;
  const { form, submitTask } = useTaskForm(source);
  const { isDirty, isSubmitting, isSubmitSuccessful, submitCount } = form.formState;
  const assignment = useWatch({ control: form.control, name: 'assignment' });
  const hasRefusedSave = useHasRefusedSave(task?.id);
  const [openedVersion] = useState(task?.version);

  const labels = getLabels(source, assignment !== '');
  const isRestored = Object.keys(autosave.savedValue ?? {}).length > 0;
  const isChangedElsewhere =
    task?.version !== openedVersion && !isSubmitting && !isSubmitSuccessful;

  return (
    <ScrollPage
      submitCount={submitCount}
      header={
        <BarHeader leading="close" title={labels.title} subtitle={labels.subtitle}>
          {(isRestored || isDirty) && (
            <DeleteButton
              label="Discard changes"
              question="Discard what you entered?"
              consequence="If you close the form instead, it stays on this phone for later."
              confirmLabel="Discard"
              confirmation="Changes discarded"
              onDelete={autosave.clear}
            />
          )}
        </BarHeader>
      }
      footer={
        <ActionBar>
          <Button label={labels.submit} loading={isSubmitting} onPress={submitTask} />
        </ActionBar>
      }
    >
      {autosave.error && !isSubmitting && <AutosaveFailureGuard />}
      {task && hasRefusedSave && <SyncFailureBanner recordId={task.id} />}
      {isRestored && <Banner message="Picked up where you left off." />}
      {isChangedElsewhere && (
        <Banner
          tone="warning"
          title="Task changed by someone else"
          message="Saving replaces only the fields that you edited."
        />
      )}
      <TaskDispatchFields
        form={form}
        fixedSiteId={task?.site_id}
        isFollowUp={Boolean(finding ?? task?.source_inspection_id)}
      />
      <TaskDetailFields control={form.control} />
    </ScrollPage>
  );
}
