import type { OutboxItem } from '../../src/redux/outbox/types';
import { selectCurrentUser } from '../../src/redux/session/selectors';
import type { SavedEdit, Schedule } from './Schedule';
import type { SimulatedPhone } from './SimulatedPhone';

export function getOutboxName(phone: SimulatedPhone): string {
  return `${phone.name}/${selectCurrentUser(phone.state).email}`;
}

export function containsMarker(item: OutboxItem, { marker }: SavedEdit): boolean {
  return JSON.stringify(item.payload).includes(`"${marker}"`);
}

/** Records that the user discarded or replaced the edits in `items`. */
export function markEditsOptional(schedule: Schedule, items: OutboxItem[]): void {
  for (const edit of schedule.edits) {
    edit.isOptional ||= items.some(item => containsMarker(item, edit));
  }
}

/** Runs a command with a new marker, and records what the user may now rely on. */
export async function saveEdit(
  schedule: Schedule,
  phone: SimulatedPhone,
  target: Pick<SavedEdit, 'recordId'> & Partial<Pick<SavedEdit, 'field' | 'isDraft'>>,
  runCommand: (marker: string) => Promise<void>,
): Promise<void> {
  const marker = `edit ${schedule.edits.length + 1}`;
  const { recordId, field = marker, isDraft = false } = target;
  const outboxName = getOutboxName(phone);
  const recordItems = phone.state.outbox.filter(item => item.recordId === recordId);
  const isCorrection = recordItems.some(item => item.status === 'refused');

  for (const edit of schedule.edits) {
    const isQueued = recordItems.some(item => containsMarker(item, edit));
    edit.isOptional ||= isQueued && edit.field === field && (edit.isDraft || isCorrection);
  }
  const isSaved = await phone.run(runCommand(marker));
  schedule.edits.push({ marker, recordId, outboxName, field, isDraft, isOptional: !isSaved });
  schedule.trace.push(`  ${marker} on ${recordId}${isDraft ? ' (draft)' : ''}`);
}
