import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTaskRecords } from '../../hooks/useRecords';
import { useUnfinishedReports } from '../../hooks/useUnfinishedReports';
import type { LocalTask } from '../../redux/records/types';
import { getNextWorkStep, type WorkStep } from './workSteps';

interface WorkAction {
  label: string;
  onPress: () => void;
}

/** Returns the action that opens the record which `task` still needs, or undefined if it needs none. */
export function useNextWorkAction(task: LocalTask): WorkAction | undefined {
  const navigation = useAppNavigation();
  const records = useTaskRecords(task.id);
  const hasUnfinishedReport = useUnfinishedReports().some(report => report.taskId === task.id);

  const openChecklist = () => navigation.navigate('InspectionRun', { taskId: task.id });
  const openReport = () => navigation.navigate('ReportEditor', { taskId: task.id });
  const actions: Record<WorkStep, WorkAction | undefined> = {
    startChecklist: { label: 'Start checklist', onPress: openChecklist },
    continueChecklist: { label: 'Continue checklist', onPress: openChecklist },
    writeReport: { label: 'Write report', onPress: openReport },
    continueReport: { label: 'Continue report', onPress: openReport },
    complete: undefined,
  };
  return actions[getNextWorkStep(task, records, hasUnfinishedReport)];
}
