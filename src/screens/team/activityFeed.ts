import type { ChecklistTemplate, HistoryItem, Id, Instant, TaskStatus } from '../../api/generated';
import { summarizeInspection, summarizeReport, summarizeTask } from '../../domain/historyItems';
import { toMilliseconds } from '../../domain/siteTime';
import type { LocalInspection, LocalReport, LocalTask } from '../../redux/records/types';

export const FEED_DAY_COUNT = 7;

export type ActivityKind = 'assignment' | 'completion' | 'report' | 'failed_inspection';

export interface Activity {
  id: string;
  kind: ActivityKind;
  atMs: number;
  actorId: Id;
  /** The person or crew that an assignment went to. */
  recipientId?: Id;
  /** The first of the records. */
  record: HistoryItem;
  /** Above 1 for the tasks of a planned service. */
  recordCount: number;
}

interface FeedSource {
  tasks: readonly LocalTask[];
  reports: readonly LocalReport[];
  inspections: readonly LocalInspection[];
  templates: ReadonlyMap<Id, ChecklistTemplate>;
}

const KINDS_BY_STATUS: Partial<Record<TaskStatus, ActivityKind>> = {
  assigned: 'assignment',
  completed: 'completion',
};

function listTaskActivities(task: LocalTask): Activity[] {
  return task.events.flatMap(event => {
    const kind = KINDS_BY_STATUS[event.to_status];
    if (!kind) {
      return [];
    }
    return {
      id: event.id,
      kind,
      atMs: toMilliseconds(event.at),
      actorId: event.by_user,
      recipientId: event.assignee_id ?? event.crew_id,
      record: summarizeTask(task),
      recordCount: 1,
    };
  });
}

function listSubmissionActivities(
  kind: ActivityKind,
  record: HistoryItem,
  submittedAt?: Instant,
): Activity[] {
  if (!submittedAt || !record.user_id) {
    return [];
  }
  return [
    {
      id: record.id,
      kind,
      atMs: toMilliseconds(submittedAt),
      actorId: record.user_id,
      record,
      recordCount: 1,
    },
  ];
}

/** A planned service assigns all of its tasks at one instant, under one title. */
function mergePlannedAssignments(activities: Activity[]): Activity[] {
  const activitiesByKey = new Map<string, Activity>();
  for (const activity of activities) {
    const { id, kind, atMs, recipientId, record } = activity;
    const key = kind === 'assignment' ? [atMs, recipientId, record.title].join() : id;
    const existing = activitiesByKey.get(key);
    activitiesByKey.set(
      key,
      existing ? { ...existing, recordCount: existing.recordCount + 1 } : activity,
    );
  }
  return [...activitiesByKey.values()];
}

/** Lists assignments, completions, reports and failed inspections since `startMs`, newest first. */
export function buildActivityFeed(
  { tasks, reports, inspections, templates }: FeedSource,
  startMs: number,
): Activity[] {
  const activities = [
    ...tasks.flatMap(listTaskActivities),
    ...reports.flatMap(report =>
      listSubmissionActivities('report', summarizeReport(report), report.submitted_at),
    ),
    ...inspections
      .filter(({ results }) => results.some(({ result }) => result === 'fail'))
      .flatMap(inspection =>
        listSubmissionActivities(
          'failed_inspection',
          summarizeInspection(inspection, templates.get(inspection.template_version_id)),
          inspection.submitted_at,
        ),
      ),
  ];
  return mergePlannedAssignments(activities.filter(({ atMs }) => atMs >= startMs)).sort(
    (first, second) => second.atMs - first.atMs,
  );
}
