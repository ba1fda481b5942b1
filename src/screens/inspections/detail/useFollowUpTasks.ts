import { useMemo } from 'react';
import { useListTasksQuery } from '../../../api/generated';
import { useAllRecords } from '../../../hooks/useRecords';
import { useIsOnline } from '../../../hooks/useSyncStatus';
import type { LocalInspection, LocalTask } from '../../../redux/records/types';

const PAGE_SIZE = 200;

/** Returns the tasks created from `inspection`: the cached ones, and older ones while online. */
export function useFollowUpTasks(inspection: LocalInspection): LocalTask[] {
  const cachedTasks = useAllRecords('task');
  const isOnline = useIsOnline();
  const hasFailures = inspection.results.some(({ result }) => result === 'fail');
  const { data: serverPage } = useListTasksQuery(
    { sourceInspectionId: inspection.id, limit: PAGE_SIZE },
    { skip: !isOnline || !hasFailures },
  );
  return useMemo(() => {
    const cachedFollowUps = cachedTasks.filter(task => task.source_inspection_id === inspection.id);
    // A cached task has its pending edits, so it replaces the server's copy.
    const tasks: LocalTask[] = [...(serverPage?.items ?? []), ...cachedFollowUps];
    return [...new Map(tasks.map(task => [task.id, task])).values()];
  }, [cachedTasks, serverPage, inspection.id]);
}
