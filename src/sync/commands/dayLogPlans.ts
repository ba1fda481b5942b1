import type { DayLogEntryCreate } from '../../api/generated';
import type { OutboxChange } from '../../redux/outbox/types';
import {
  buildItem,
  isCreated,
  listItemsOf,
  listSupersededSaves,
  planDeletion,
  planReplacement,
  requireRecord,
  type PlanContext,
} from './itemBuilder';

export function planDayLogSave(context: PlanContext, input: DayLogEntryCreate): OutboxChange {
  const { id, site_id, date, time, end_time, turbine_id, category, note } = input;
  const fields = { date, time, end_time, turbine_id, category, note };
  const replacedItems = listSupersededSaves(
    listItemsOf(context.state, id, ['createDayLogEntry', 'updateDayLogEntry']),
  );
  // The server accepts an edit only on the entry's day, which a correction can come after.
  const refusedEdit =
    replacedItems[0]?.operation === 'updateDayLogEntry' ? replacedItems[0] : undefined;
  const item = buildItem(
    { ...context, occurredAt: refusedEdit?.occurredAt ?? context.occurredAt },
    { ...input, summary: note },
    isCreated(context.state, 'day_log', id, replacedItems)
      ? { operation: 'updateDayLogEntry', payload: fields }
      : { operation: 'createDayLogEntry', payload: { ...fields, id, site_id } },
  );
  return planReplacement(item, replacedItems);
}

export function planDayLogDeletion(context: PlanContext, entryId: string): OutboxChange {
  const entry = requireRecord(context.state, 'day_log', entryId);
  return planDeletion(context, { ...entry, summary: entry.note }, 'deleteDayLogEntry');
}
