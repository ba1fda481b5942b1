import { useEffect, useEffectEvent } from 'react';
import { InitialLoadState } from '../../../components/InitialLoadState';
import { Banner } from '../../../components/ui/Banner';
import { BarHeader } from '../../../components/ui/BarHeader';
import { DetailSkeleton } from '../../../components/ui/DetailSkeleton';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { compareByUpdateDescending } from '../../../domain/checklists';
import { useRecord } from '../../../hooks/useRecord';
import { useCurrentRecords } from '../../../hooks/useRecords';
import { useCurrentUser } from '../../../hooks/useSession';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { ChecklistChooser } from './ChecklistChooser';
import { useStartInspection } from './useStartInspection';

interface Props {
  taskId?: string;
  turbineId?: string;
  /** Receives the ID of the draft that was started or resumed. */
  onOpen: (inspectionId: string) => void;
}

/** Opens a task's draft or checklist at once, and otherwise asks for the turbine and checklist. */
export function InspectionStart({ taskId, turbineId, onOpen }: Props) {
  const user = useCurrentUser();
  const { record: task, status: taskStatus } = useRecord('task', taskId);
  const { isInitialLoad } = useSyncStatus();
  const ownDrafts = useCurrentRecords('inspection')
    .filter(({ status, inspector_id }) => status === 'draft' && inspector_id === user.id)
    .sort(compareByUpdateDescending);
  const { startInspection, errorMessage } = useStartInspection(onOpen);
  const taskDraft = taskId ? ownDrafts.find(draft => draft.task_id === taskId) : undefined;
  const isPredetermined = Boolean(taskDraft ?? task?.template_version_id);

  const openTaskInspection = useEffectEvent(() => {
    if (taskDraft) {
      onOpen(taskDraft.id);
    } else if (task?.template_version_id) {
      void startInspection({
        task_id: task.id,
        turbine_id: task.turbine_id,
        template_version_id: task.template_version_id,
      });
    }
  });
  useEffect(() => openTaskInspection(), [isPredetermined]);

  const isLoading =
    (isPredetermined && !errorMessage) || (taskId !== undefined && taskStatus === 'loading');
  const header = <BarHeader leading="close" title="New inspection" subtitle={task?.title} />;
  if (isInitialLoad) {
    return (
      <ScrollPage header={header}>
        <InitialLoadState subject="Checklists" />
      </ScrollPage>
    );
  }
  return (
    <ScrollPage header={header}>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      {isLoading ? (
        <DetailSkeleton />
      ) : (
        <ChecklistChooser
          initialTurbineId={task?.turbine_id ?? turbineId}
          isTurbineFixed={task !== undefined}
          drafts={task ? [] : ownDrafts}
          onResume={onOpen}
          onStart={subject => startInspection({ ...subject, task_id: task?.id })}
        />
      )}
    </ScrollPage>
  );
}
