import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { TaskStatus } from '../../../api/generated';
import { useErrorToast } from '../../../components/sync/useErrorToast';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Button } from '../../../components/ui/Button';
import { isAssignedTo } from '../../../domain/taskTransitions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFieldCommands } from '../../../hooks/useFieldCommands';
import { useHasJustChanged } from '../../../hooks/useHasJustChanged';
import { useTaskRecords } from '../../../hooks/useRecords';
import { useCurrentUser } from '../../../hooks/useSession';
import { useNextWorkAction } from '../useNextWorkAction';
import { hasSubmittedRecord } from '../workSteps';
import type { TaskControlProps } from './TaskSheets';

/** The next actions on an unfinished task, for its assignee or a supervisor. */
export function TaskActionBar({ task, onOpenSheet }: TaskControlProps) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const records = useTaskRecords(task.id);
  const workAction = useNextWorkAction(task);
  const { transitionTask } = useFieldCommands();
  const showError = useErrorToast();
  // Each action takes the previous one's position, and no transition can be undone.
  const disabled = useHasJustChanged(task.status);

  const changeStatus = (status: TaskStatus) => transitionTask(task, status).catch(showError);
  const completeTask = () =>
    hasSubmittedRecord(task, records) ? changeStatus('completed') : onOpenSheet('recordRequired');

  switch (isAssignedTo(task, user) && task.status) {
    case 'assigned':
      return (
        <ActionBar>
          <Button variant="secondary" label="Decline" onPress={() => onOpenSheet('decline')} />
          <Button label="Accept" icon={Check} onPress={() => changeStatus('accepted')} />
        </ActionBar>
      );
    case 'accepted':
    case 'paused':
      return (
        <ActionBar>
          <Button
            label={task.status === 'paused' ? 'Resume' : 'Start'}
            icon={Play}
            disabled={disabled}
            onPress={() => changeStatus('in_progress')}
          />
        </ActionBar>
      );
    case 'in_progress':
      return (
        <ActionBar>
          <Button
            variant={workAction ? 'secondary' : 'primary'}
            label="Complete"
            icon={workAction ? undefined : Check}
            disabled={disabled}
            onPress={completeTask}
          />
          {workAction && <Button {...workAction} disabled={disabled} />}
        </ActionBar>
      );
    default:
      return (
        <ActionBar>
          <Button
            variant="secondary"
            label="Edit"
            onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
          />
          <Button
            label={task.status === 'new' ? 'Assign' : 'Reassign'}
            icon={UserPlus}
            onPress={() => onOpenSheet('assign')}
          />
        </ActionBar>
      );
  }
}
