import { useErrorToast } from '../../../components/sync/useErrorToast';
import type { LabelledAction } from '../../../components/ui/TextLink';
import { isAssignedTo } from '../../../domain/taskTransitions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFieldCommands } from '../../../hooks/useFieldCommands';
import { useCachedRecord } from '../../../hooks/useRecords';
import { useCurrentUser } from '../../../hooks/useSession';
import type { LocalInspection } from '../../../redux/records/types';

/** Returns an action if `inspection` is the submitted checklist of the user's task in progress. */
export function useCompleteTaskAction(inspection: LocalInspection): LabelledAction | undefined {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const task = useCachedRecord('task', inspection.task_id);
  const { transitionTask } = useFieldCommands();
  const showError = useErrorToast();

  const canComplete =
    task?.status === 'in_progress' &&
    isAssignedTo(task, user) &&
    task.template_version_id === inspection.template_version_id &&
    inspection.status === 'submitted' &&
    inspection.syncState !== 'failed';
  if (!canComplete) {
    return undefined;
  }
  return {
    label: 'Complete task',
    onPress: () =>
      transitionTask(task, 'completed').then(
        // Task detail offers to update the turbine's status.
        () => navigation.popTo('TaskDetail', { taskId: task.id }),
        showError,
      ),
  };
}
