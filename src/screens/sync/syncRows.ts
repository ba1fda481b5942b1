import type { OutboxItem } from '../../redux/outbox/types';
import type { Upload } from '../../redux/uploads/slice';

export type SyncRow =
  | { kind: 'heading'; id: string; title: string; count: number }
  | { kind: 'item'; id: string; item: OutboxItem }
  | { kind: 'upload'; id: string; upload: Upload };

function buildSection(title: string, items: OutboxItem[], uploads: Upload[]): SyncRow[] {
  const rows = [
    ...items.map((item): SyncRow => ({ kind: 'item', id: item.id, item })),
    ...uploads.map((upload): SyncRow => ({ kind: 'upload', id: upload.id, upload })),
  ];
  return rows.length > 0
    ? [{ kind: 'heading', id: title, title, count: rows.length }, ...rows]
    : [];
}

/** What needs the user comes first, then what will be sent without them, each in queue order. */
export function buildSyncRows(items: OutboxItem[], uploads: Upload[]): SyncRow[] {
  const isPending = ({ status }: OutboxItem | Upload) => status === 'pending';
  const hasFailed = (entry: OutboxItem | Upload) => !isPending(entry);
  return [
    ...buildSection('Needs attention', items.filter(hasFailed), uploads.filter(hasFailed)),
    ...buildSection('Waiting to sync', items.filter(isPending), uploads.filter(isPending)),
  ];
}
