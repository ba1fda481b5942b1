import type { ApiRequest } from '../../api/sendRequest';
import { OPERATIONS, type Operation, type OutboxItem } from '../../redux/outbox/types';
import { COLLECTION_PATHS } from '../pull/fetchRecord';

const METHODS = { create: 'POST', update: 'PUT', delete: 'DELETE' };

/** The operations that address a path below their record. */
const SUBRESOURCES: Partial<Record<Operation, { method: string; path: string }>> = {
  setTurbineStatus: { method: 'PUT', path: '/status' },
  assignTask: { method: 'PUT', path: '/assignment' },
  transitionTask: { method: 'POST', path: '/events' },
  createTaskComment: { method: 'POST', path: '/comments' },
  reviewReport: { method: 'PUT', path: '/review' },
  reviewInspection: { method: 'PUT', path: '/review' },
  acknowledgeNotice: { method: 'POST', path: '/acknowledgements' },
  clearNotice: { method: 'POST', path: '/clearance' },
  markNotificationRead: { method: 'PUT', path: '/read' },
};

export function buildRequest(item: OutboxItem): ApiRequest {
  const { entity, op } = OPERATIONS[item.operation];
  const { method = METHODS[op], path = '' } = SUBRESOURCES[item.operation] ?? {};
  const recordPath = op === 'create' ? '' : `/${item.recordId}`;
  const time = { occurred_at: item.occurredAt };
  return {
    method,
    url: COLLECTION_PATHS[entity] + recordPath + path,
    headers: { 'Idempotency-Key': item.id },
    params: item.operation === 'deleteDayLogEntry' ? time : undefined,
    body: op === 'delete' ? undefined : { ...item.payload, ...time },
    requiredField: 'change_number',
  };
}
