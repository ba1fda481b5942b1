import { useState } from 'react';

import { WeatherHoldBanner } from '../../../components/notices/WeatherHoldBanner';
import { PastFixesCard } from '../../../components/pastFixes/PastFixesCard';
import { RecordSyncNotice } from '../../../components/RecordSyncNotice';
import { BarHeader } from '../../../components/ui/BarHeader';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { isFinalStatus, listAllowedTransitions } from '../../../domain/taskTransitions';
import { useRefresh } from '../../../hooks/useRefresh';
import { useCurrentUser } from '../../../hooks/useSession';
import type { LocalTask } from '../../../redux/records/types';
import { FollowUpSource } from './FollowUpSource';
import { LinkedRecordList } from './LinkedRecordList';
import { TaskActionBar } from './TaskActionBar';
import { TaskFacts } from './TaskFacts';
import { TaskHeading } from './TaskHeading';
import { TaskMenu } from './TaskMenu';
import { TaskSheets, type TaskSheetName } from './TaskSheets';
import { TaskStatusCard } from './TaskStatusCard';
import { TaskTimeline } from './TaskTimeline';
import { TaskTurbineCard } from './TaskTurbineCard';

interface Props {
  task: LocalTask;
}

export function TaskDetail({ task }: Props) {
  const user = useCurrentUser();
  const { refresh } = useRefresh();
  const [openSheet, setOpenSheet] = useState<TaskSheetName>();
  const hasActions = listAllowedTransitions(task, user).length > 0;

  return (
    <>
      <ScrollPage
        header={
          <BarHeader title="Task" subtitle={task.reference_number ?? 'Not sent yet'}>
            <TaskMenu task={task} onOpenSheet={setOpenSheet} />
          </BarHeader>
        }
        footer={hasActions && <TaskActionBar task={task} onOpenSheet={setOpenSheet} />}
        onRefresh={refresh}
      >
        {!isFinalStatus(task.status) && <WeatherHoldBanner siteId={task.site_id} />}
        <RecordSyncNotice recordId={task.id} />
        <TaskHeading task={task} />
        <TaskStatusCard task={task} onOpenSheet={setOpenSheet} />
        <TaskTurbineCard task={task} />
        {task.source_inspection_id && task.source_item_key && (
          <FollowUpSource inspectionId={task.source_inspection_id} itemKey={task.source_item_key} />
        )}
        {!isFinalStatus(task.status) && (
          <PastFixesCard
            turbineId={task.turbine_id}
            errorCodes={task.error_codes}
            excludedTaskId={task.id}
          />
        )}
        <TaskFacts task={task} />
        <LinkedRecordList task={task} />
        <TaskTimeline task={task} onComment={() => setOpenSheet('comment')} />
      </ScrollPage>
      <TaskSheets task={task} openSheet={openSheet} onClose={() => setOpenSheet(undefined)} />
    </>
  );
}
