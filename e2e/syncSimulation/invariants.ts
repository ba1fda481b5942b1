import { isDeepStrictEqual } from 'node:util';

import type { ChangePage } from '../../src/api/generated';
import { findSendableItem } from '../../src/redux/outbox/dependencies';
import type { OutboxItem } from '../../src/redux/outbox/types';
import type { ConfirmedRecord } from '../../src/redux/records/types';
import { listEntries } from '../../src/sync/cache/cacheEntries';
import { ApiClient } from '../support/ApiClient';
import { containsMarker, getOutboxName } from './savedEdits';
import type { SavedEdit, Schedule } from './Schedule';
import type { SimulatedPhone } from './SimulatedPhone';
import type { AppliedEdit } from './SimulationServer';

/** The final content of each outbox, by `outboxName`. */
export type Outboxes = Map<string, OutboxItem[]>;

export function countApplications(edit: SavedEdit, appliedEdits: AppliedEdit[]): number {
  return appliedEdits.filter(row => row.marker === edit.marker && row.record_id === edit.recordId)
    .length;
}

export function isListed(edit: SavedEdit, outboxes: Outboxes): boolean {
  return (outboxes.get(edit.outboxName) ?? []).some(item => containsMarker(item, edit));
}

/** Each saved edit is on the server exactly once, or else is listed with its payload. */
export function checkEdits(edits: SavedEdit[], appliedEdits: AppliedEdit[], outboxes: Outboxes) {
  return edits.flatMap(edit => {
    const applicationCount = countApplications(edit, appliedEdits);
    if (applicationCount > 1) {
      return [`${edit.marker} was applied ${applicationCount} times`];
    }
    if (isListed(edit, outboxes)) {
      return applicationCount === 1 ? [`${edit.marker} was applied but is listed as refused`] : [];
    }
    return applicationCount === 0 && !edit.isOptional ? [`${edit.marker} was lost`] : [];
  });
}

/** With one writer, the server receives the edits of each field in the order they were made. */
export function checkOrder(edits: SavedEdit[], appliedEdits: AppliedEdit[]): string[] {
  const getAppliedIndex = (edit: SavedEdit) =>
    appliedEdits.findIndex(row => row.marker === edit.marker);
  return edits.flatMap((edit, index) =>
    edits
      .slice(index + 1)
      .filter(later => later.recordId === edit.recordId && later.field === edit.field)
      .filter(
        later => getAppliedIndex(later) >= 0 && getAppliedIndex(later) < getAppliedIndex(edit),
      )
      .map(later => `${later.marker} was applied before ${edit.marker}`),
  );
}

/** Nothing is stranded: whatever remains was refused, or waits behind something that was. */
export function checkOutboxes({ isUncontended }: Schedule, outboxes: Outboxes): string[] {
  return [...outboxes].flatMap(([outboxName, items]) => {
    const hasRefusal = items.some(({ status }) => status === 'refused');
    const isStranded = (item: OutboxItem) =>
      item.status === 'failed' ||
      (item.status === 'pending' && (!hasRefusal || item === findSendableItem(items)));
    return items
      .filter(item => isUncontended || isStranded(item))
      .map(item => `${outboxName} still holds ${JSON.stringify(item)}`);
  });
}

async function fetchServerView({ backend, siteId }: Schedule, token?: string) {
  const client = new ApiClient(backend.server.url, token);
  const records: ConfirmedRecord[] = [];
  let page: ChangePage | undefined;
  do {
    page = await client.call('listChanges', { siteId, cursor: page?.cursor });
    const { turbines, tasks, reports, inspections, day_logs, notices, notifications } = page;
    records.push(
      ...[turbines, tasks, reports, inspections, day_logs, notices, notifications].flat(),
    );
  } while (page.has_more);
  return new Map(records.map(record => [record.id, record]));
}

/** The phone's cache equals what the server shows this user to a phone without any cache. */
export async function checkCache(schedule: Schedule, phone: SimulatedPhone): Promise<string[]> {
  const { records, session } = phone.state;
  const expectedRecords = await fetchServerView(schedule, session.token);
  const cachedEntries = [records.current, records.history].flatMap(listEntries);
  const actualRecords = new Map(cachedEntries.map(({ record }) => [record.id, record]));
  return [...new Set([...expectedRecords.keys(), ...actualRecords.keys()])]
    .filter(id => !isDeepStrictEqual(actualRecords.get(id), expectedRecords.get(id)))
    .map(
      id =>
        `${getOutboxName(phone)} caches ${JSON.stringify(actualRecords.get(id))}, ` +
        `but the server has ${JSON.stringify(expectedRecords.get(id))}`,
    );
}
