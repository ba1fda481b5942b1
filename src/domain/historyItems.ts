/** Summarizes cached records in the shape in which the server returns history. */
import type {
  ChecklistTemplate,
  DayLogEntry,
  HistoryItem,
  Inspection,
  ReferenceNumber,
  Report,
  Task,
  Timezone,
} from '../api/generated';
import { listChecklistItems } from './checklists';
import { parseSiteDateTime } from './siteTime';

/** A record that has no `reference_number` until the server confirms it. */
export type Unconfirmed<ServerRecord> = Omit<ServerRecord, 'reference_number'> & {
  reference_number?: ReferenceNumber;
};

type Identity = Pick<HistoryItem, 'id' | 'reference_number' | 'site_id' | 'turbine_id'>;

function pickIdentity({ id, reference_number, site_id, turbine_id }: Identity): Identity {
  return { id, reference_number, site_id, turbine_id };
}

export function summarizeReport(report: Unconfirmed<Report>): HistoryItem {
  return {
    ...pickIdentity(report),
    type: 'report',
    user_id: report.author_id,
    occurred_at: report.started_at,
    title: report.problem,
    summary: report.solution,
    error_codes: report.error_codes,
    revision: report.revision,
  };
}

export function summarizeTask(task: Unconfirmed<Task>): HistoryItem {
  return {
    ...pickIdentity(task),
    type: 'task',
    user_id: task.assignee_id,
    occurred_at: task.created_at,
    title: task.title,
    summary: task.description,
    error_codes: task.error_codes,
    task_status: task.status,
  };
}

export function summarizeInspection(
  inspection: Unconfirmed<Inspection>,
  template: ChecklistTemplate | undefined,
): HistoryItem {
  const failedKeys = inspection.results
    .filter(({ result }) => result === 'fail')
    .map(({ item_key }) => item_key);
  const failedItems = listChecklistItems(template?.sections ?? []).filter(item =>
    failedKeys.includes(item.key),
  );
  return {
    ...pickIdentity(inspection),
    type: 'inspection',
    user_id: inspection.inspector_id,
    occurred_at: inspection.started_at,
    title: template?.name ?? '',
    summary: failedItems.map(item => item.text).join('; '),
    error_codes: [],
    failed_item_count: failedKeys.length,
  };
}

/** Returns undefined for an entry without a turbine, which is in no turbine's history. */
export function summarizeDayLogEntry(
  entry: DayLogEntry,
  timezone: Timezone,
): HistoryItem | undefined {
  if (!entry.turbine_id) {
    return undefined;
  }
  return {
    id: entry.id,
    site_id: entry.site_id,
    turbine_id: entry.turbine_id,
    type: 'day_log',
    user_id: entry.user_id,
    occurred_at: parseSiteDateTime(entry.date, entry.time, timezone),
    title: entry.note,
    summary: '',
    error_codes: [],
    category: entry.category,
  };
}
