import { AutosavedReasonSheet } from '../../../components/AutosavedReasonSheet';
import { useErrorToast } from '../../../components/sync/useErrorToast';
import {
  decodeAssignment,
  encodeAssignment,
  UNASSIGNED_OPTION,
  useListAssignmentOptions,
} from '../../../components/tasks/assignmentOptions';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { useFieldCommands } from '../../../hooks/useFieldCommands';
import type { LocalTask } from '../../../redux/records/types';
import { useNextWorkAction } from '../useNextWorkAction';

export type TaskSheetName =
  'assign' | 'cancel' | 'comment' | 'decline' | 'pause' | 'recordRequired';

/** The props of a part of Task detail that can open a sheet. */
export interface TaskControlProps {
  task: LocalTask;
  onOpenSheet: (name: TaskSheetName) => void;
}

interface Props {
  task: LocalTask;
  openSheet?: TaskSheetName;
  onClose: () => void;
}

const MAX_COMMENT_LENGTH = 1000;

/** Every sheet of Task detail. */
export function TaskSheets({ task, openSheet, onClose }: Props) {
  const { addTaskComment, assignTask, transitionTask } = useFieldCommands();
  const showError = useErrorToast();
  const listAssignmentOptions = useListAssignmentOptions();
  const workAction = useNextWorkAction(task);

  const assignmentOptions = listAssignmentOptions(task.site_id);
  // A declined task can go back to the person who declined it.
  const currentAssignment = task.status === 'declined' ? undefined : encodeAssignment(task);
  const changeAssignment = (value: string) =>
    assignTask(task, decodeAssignment(value)).catch(showError);
  const getSheetProps = (name: TaskSheetName) => ({ visible: openSheet === name, onClose });
  const getReasonSheetProps = (name: TaskSheetName) => ({
    ...getSheetProps(name),
    autosaveKey: `taskSheet/${task.id}/${name}`,
  });

  return (
    <>
      <OptionSheet
        {...getSheetProps('assign')}
        title="Assign to"
        options={
          task.status === 'new' ? assignmentOptions : [...assignmentOptions, UNASSIGNED_OPTION]
        }
        value={currentAssignment}
        onSelect={value => value !== currentAssignment && changeAssignment(value)}
      />
      <AutosavedReasonSheet
        {...getReasonSheetProps('decline')}
        title="Decline this task?"
        message="Your supervisor sees the reason and gives the task to someone else."
        suggestions={['Busy with another task', 'Not trained for this', 'Off shift']}
        confirmLabel="Decline task"
        destructive
        onSubmit={reason => transitionTask(task, 'declined', reason)}
      />
      <AutosavedReasonSheet
        {...getReasonSheetProps('pause')}
        title="Pause this task"
        suggestions={['Weather hold', 'Waiting for parts', 'End of shift', 'Called away']}
        optional
        confirmLabel="Pause task"
        onSubmit={reason => transitionTask(task, 'paused', reason || undefined)}
      />
      <AutosavedReasonSheet
        {...getReasonSheetProps('cancel')}
        title="Cancel this task?"
        message="It can’t be reopened. Its reports and inspections are kept."
        suggestions={['Fault cleared remotely', 'Duplicate', 'No longer needed']}
        confirmLabel="Cancel task"
        destructive
        onSubmit={reason => transitionTask(task, 'cancelled', reason)}
      />
      <AutosavedReasonSheet
        {...getReasonSheetProps('comment')}
        title="Add a comment"
        label="Comment"
        placeholder="Everyone on this task is notified"
        requiredMessage="Write a comment"
        maxLength={MAX_COMMENT_LENGTH}
        confirmLabel="Post comment"
        onSubmit={text => addTaskComment(task.id, text)}
      />
      {workAction && (
        <ConfirmSheet
          {...getSheetProps('recordRequired')}
          title="Record the work first"
          message="A task can be completed once a report or an inspection has been submitted for it."
          confirmLabel={workAction.label}
          onConfirm={workAction.onPress}
        />
      )}
    </>
  );
}
