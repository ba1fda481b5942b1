import type { ChecklistTemplate, InspectionResultInput, TaskStatus } from '../../api/generated';
import { listChecklistItems } from '../../domain/checklists';
import type { Operation, OutboxItem } from '../../redux/outbox/types';
import { itemResultAppearances, turbineStatusAppearances } from '../../theme/appearances';

const ACTION_NAMES: Record<Operation, string> = {
  setTurbineStatus: 'Turbine status',
  createTask: 'New task',
  updateTask: 'Task edited',
  assignTask: 'Task reassigned',
  transitionTask: 'Task updated',
  createTaskComment: 'Comment',
  createReport: 'Report',
  updateReport: 'Report',
  deleteReport: 'Draft report deleted',
  reviewReport: 'Report review',
  createDayLogEntry: 'Day log entry',
  updateDayLogEntry: 'Day log entry edited',
  deleteDayLogEntry: 'Day log entry deleted',
  createInspection: 'Inspection',
  updateInspection: 'Inspection',
  deleteInspection: 'Draft inspection deleted',
  reviewInspection: 'Inspection review',
  createNotice: 'Site notice',
  acknowledgeNotice: 'Notice acknowledged',
  clearNotice: 'Notice cleared',
  markNotificationRead: 'Notification read',
};

const TRANSITION_NAMES: Partial<Record<TaskStatus, string>> = {
  accepted: 'Task accepted',
  in_progress: 'Task started',
  paused: 'Task paused',
  completed: 'Task completed',
  declined: 'Task declined',
  cancelled: 'Task cancelled',
};

/** What the user did, in their words: "Task accepted", "Draft report". */
export function describeAction(item: OutboxItem): string {
  const name = ACTION_NAMES[item.operation];
  if (item.operation === 'transitionTask') {
    return TRANSITION_NAMES[item.payload.to_status] ?? name;
  }
  if (item.operation === 'setTurbineStatus') {
    return `${name}: ${turbineStatusAppearances[item.payload.status].label}`;
  }
  if ('status' in item.payload && item.payload.status === 'draft') {
    return `Draft ${name.toLowerCase()}`;
  }
  return item.operation === 'updateReport' && item.payload.revision > 0 ? 'Report amended' : name;
}

/** Which record it was: "TSK-1042 · Replace yaw motor". */
export function describeRecord({ label }: OutboxItem): string {
  return [label.referenceNumber, label.summary].filter(Boolean).join(' · ');
}

function describeAnswer(answer: InspectionResultInput, template?: ChecklistTemplate): string {
  const checklistItems = listChecklistItems(template?.sections ?? []);
  const { text } = checklistItems.find(({ key }) => key === answer.item_key) ?? {};
  const result = answer.result && itemResultAppearances[answer.result].label;
  return [text, result, answer.reading?.toString(), answer.note].filter(Boolean).join(' · ');
}

function listTypedValues(item: OutboxItem, template?: ChecklistTemplate) {
  switch (item.operation) {
    case 'createReport':
    case 'updateReport': {
      const { error_codes, problem, solution, parts } = item.payload;
      return [error_codes.join(', '), problem, solution, parts];
    }
    case 'createInspection':
    case 'updateInspection':
      return item.payload.results.map(answer => describeAnswer(answer, template));
    case 'createTask':
    case 'updateTask':
      return [item.payload.title, item.payload.description];
    case 'createTaskComment':
    case 'createNotice':
      return [item.payload.text];
    case 'createDayLogEntry':
    case 'updateDayLogEntry':
    case 'transitionTask':
    case 'reviewReport':
      return [item.payload.note];
    default:
      return [];
  }
}

/** Everything that the user typed, so that it can leave the phone when the server refuses it. */
export function getTypedText(item: OutboxItem, template?: ChecklistTemplate): string {
  return listTypedValues(item, template).filter(Boolean).join('\n');
}
