import type { Operation } from '../redux/outbox/types';
import { useAppSelector } from './useRuntime';

const SAVE_OPERATIONS: Operation[] = [
  'createTask',
  'updateTask',
  'assignTask',
  'createReport',
  'updateReport',
  'createInspection',
  'updateInspection',
  'createDayLogEntry',
  'updateDayLogEntry',
];

/** Whether the server refused a save of the record, which its author may then always correct. */
export function useHasRefusedSave(recordId: string | undefined): boolean {
  return useAppSelector(({ outbox }) =>
    outbox.some(
      item =>
        item.recordId === recordId &&
        item.status === 'refused' &&
        SAVE_OPERATIONS.includes(item.operation),
    ),
  );
}
