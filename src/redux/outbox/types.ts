import type { ApiError } from '../../api/apiError';
import type * as api from '../../api/generated';

type NoFields = Record<string, never>;

/** The request body of each operation of openapi.yaml that takes an `Idempotency-Key`. */
interface Payloads {
  setTurbineStatus: api.TurbineStatusUpdate;
  createTask: api.TaskCreate;
  updateTask: api.TaskUpdate;
  assignTask: api.TaskAssignment;
  transitionTask: api.TaskTransition;
  createTaskComment: api.TaskCommentCreate;
  createReport: api.ReportCreate;
  updateReport: api.ReportUpdate;
  deleteReport: NoFields;
  reviewReport: api.ReportReviewInput;
  createDayLogEntry: api.DayLogEntryCreate;
  updateDayLogEntry: api.DayLogEntryUpdate;
  deleteDayLogEntry: NoFields;
  createInspection: api.InspectionCreate;
  updateInspection: api.InspectionUpdate;
  deleteInspection: NoFields;
  reviewInspection: NoFields;
  createNotice: api.NoticeCreate;
  acknowledgeNotice: NoFields;
  clearNotice: NoFields;
  markNotificationRead: NoFields;
}

export type Operation = keyof Payloads;

interface OperationKind {
  entity: api.RecordType;
  op: 'create' | 'update' | 'delete';
}

export const OPERATIONS: Record<Operation, OperationKind> = {
  setTurbineStatus: { entity: 'turbine', op: 'update' },
  createTask: { entity: 'task', op: 'create' },
  updateTask: { entity: 'task', op: 'update' },
  assignTask: { entity: 'task', op: 'update' },
  transitionTask: { entity: 'task', op: 'update' },
  createTaskComment: { entity: 'task', op: 'update' },
  createReport: { entity: 'report', op: 'create' },
  updateReport: { entity: 'report', op: 'update' },
  deleteReport: { entity: 'report', op: 'delete' },
  reviewReport: { entity: 'report', op: 'update' },
  createDayLogEntry: { entity: 'day_log', op: 'create' },
  updateDayLogEntry: { entity: 'day_log', op: 'update' },
  deleteDayLogEntry: { entity: 'day_log', op: 'delete' },
  createInspection: { entity: 'inspection', op: 'create' },
  updateInspection: { entity: 'inspection', op: 'update' },
  deleteInspection: { entity: 'inspection', op: 'delete' },
  reviewInspection: { entity: 'inspection', op: 'update' },
  createNotice: { entity: 'notice', op: 'create' },
  acknowledgeNotice: { entity: 'notice', op: 'update' },
  clearNotice: { entity: 'notice', op: 'update' },
  markNotificationRead: { entity: 'notification', op: 'update' },
};

export type OutboxWrite<TOperation extends Operation = Operation> = {
  [TName in TOperation]: { operation: TName; payload: Payloads[TName] };
}[TOperation];

/**
 * - `failed`: every attempt ended in a network error or a 5xx, so the server may have the write.
 * - `refused`: the server answered with a 4xx and does not have it.
 * - `conflict`: it was based on a task version that someone else replaced.
 */
export type OutboxStatus = 'pending' | 'failed' | 'refused' | 'conflict';

/** Names the item's record even after that record has left the cache. */
export interface OutboxLabel {
  summary: string;
  turbineTag?: string;
  referenceNumber?: api.ReferenceNumber;
  templateVersionId?: string;
}

export type OutboxItem<TOperation extends Operation = Operation> = OutboxWrite<TOperation> & {
  /** Sent as the `Idempotency-Key`. */
  id: string;
  queueIndex: number;
  recordId: string;
  siteId: string;
  userId: string;
  occurredAt: api.Instant;
  /** Another record that the server must have, created or submitted, before this write. */
  prerequisiteId?: string;
  label: OutboxLabel;
  status: OutboxStatus;
  /** Stored before the first request. From then on the payload is immutable. */
  wasSent: boolean;
  attempts: number;
  lastError?: ApiError;
};

/** One atomic change of the queue. A stored item replaces the one with its ID. */
export interface OutboxChange {
  storedItems?: OutboxItem[];
  removedItems?: OutboxItem[];
}
