import type { Task } from '../../api/generated';
import type { LocalInspection, LocalReport } from '../../redux/records/types';

export interface LinkedRecords {
  reports: readonly LocalReport[];
  inspections: readonly LocalInspection[];
}

/** What the assignee of a task in progress does next. */
export type WorkStep =
  'startChecklist' | 'continueChecklist' | 'writeReport' | 'continueReport' | 'complete';

type WorkTask = Pick<Task, 'turbine_id' | 'template_version_id'>;

const isSubmitted = (record: LocalReport | LocalInspection) => record.status === 'submitted';

/** Whether `task` has the linked record that completion requires. */
export function hasSubmittedRecord(
  task: WorkTask,
  { reports, inspections }: LinkedRecords,
): boolean {
  return [...reports, ...inspections].some(
    record => isSubmitted(record) && record.turbine_id === task.turbine_id,
  );
}

export function getNextWorkStep(
  task: WorkTask,
  records: LinkedRecords,
  hasUnfinishedReport: boolean,
): WorkStep {
  const { inspections } = records;
  if (
    hasSubmittedRecord(task, records) &&
    (!task.template_version_id || inspections.some(isSubmitted))
  ) {
    return 'complete';
  }
  if (inspections.some(inspection => !isSubmitted(inspection))) {
    return 'continueChecklist';
  }
  if (task.template_version_id) {
    return 'startChecklist';
  }
  return hasUnfinishedReport ? 'continueReport' : 'writeReport';
}
