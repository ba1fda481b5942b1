import { RecordPlaceholderPage } from '../../components/RecordPlaceholderPage';
import { AccessDeniedState } from '../../components/ui/AccessDeniedState';
import { BarHeader } from '../../components/ui/BarHeader';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { isFinalStatus } from '../../domain/taskTransitions';
import { useAutosave } from '../../hooks/useAutosave';
import { useHasRefusedSave } from '../../hooks/useHasRefusedSave';
import { useRecord } from '../../hooks/useRecord';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { TaskForm } from './components/TaskForm';
import type { TaskFormValues } from './taskForm';
import { useSourceFinding } from './useSourceFinding';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>) {
  const { taskId, turbineId, sourceInspectionId, sourceItemKey } = route.params ?? {};
  const user = useCurrentUser();
  const taskResult = useRecord('task', taskId);
  const task = taskResult.record;
  const isCorrection = useHasRefusedSave(taskId);
  const { finding, inspectionResult } = useSourceFinding(sourceInspectionId, sourceItemKey);
  const autosave = useAutosave<Partial<TaskFormValues>>(
    ['task', taskId, turbineId, sourceInspectionId, sourceItemKey].join('/'),
  );

  if (taskId && !task) {
    return <RecordPlaceholderPage subject="Task" result={taskResult} />;
  }
  if (sourceInspectionId && !finding) {
    return <RecordPlaceholderPage subject="Inspection" result={inspectionResult} />;
  }

  function renderPlaceholder() {
    if (!isCorrection && user.role !== 'supervisor' && !finding) {
      return <AccessDeniedState message="Only supervisors create and edit tasks." />;
    }
    if (!isCorrection && task && isFinalStatus(task.status)) {
      return <AccessDeniedState message="This task is finished, so it can no longer be edited." />;
    }
    return autosave.isLoaded ? undefined : <DetailSkeleton />;
  }

  const placeholder = renderPlaceholder();
  return placeholder ? (
    <ScrollPage header={<BarHeader leading="close" title="Task" />}>{placeholder}</ScrollPage>
  ) : (
    <TaskForm task={task} turbineId={turbineId} finding={finding} autosave={autosave} />
  );
}
