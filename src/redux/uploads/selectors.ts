import type { Attachment } from '../../api/generated';
import type { AttachmentOwner } from '../../domain/attachments';
import { selectConfirmedRecord, selectRecord } from '../records/selectors';
import type { RootState } from '../store';
import type { AttachmentItem, Upload } from './slice';

/** Returns undefined unless the cache has the owner as the server sent it. */
export function selectConfirmedOwner(
  state: RootState,
  { type, id, recordId }: AttachmentOwner,
): { attachments: Attachment[] } | undefined {
  return type === 'inspection_item'
    ? selectConfirmedRecord(state, 'inspection', recordId)?.results.find(item => item.id === id)
    : selectConfirmedRecord(state, type, recordId);
}

/** Whether the owner is in the cache or the outbox. */
export function selectIsOwnerSaved(
  state: RootState,
  { type, id, recordId }: AttachmentOwner,
): boolean {
  const owner =
    type === 'inspection_item'
      ? selectRecord(state, 'inspection', recordId)?.results.find(item => item.id === id)
      : selectRecord(state, type, recordId);
  return owner !== undefined;
}

/**
 * An upload waits for an unsaved form and for unsent writes. It does not wait for an owner that has
 * left the cache, because only the server can tell whether that one still exists.
 */
export function selectIsAwaitingOwner(state: RootState, { owner, isOwnerSaved }: Upload): boolean {
  return (
    !selectConfirmedOwner(state, owner) &&
    (!isOwnerSaved || state.outbox.some(item => item.recordId === owner.recordId))
  );
}

function toAttachmentItem({ id, kind, file_name, mime, size_bytes }: Attachment): AttachmentItem {
  return {
    id,
    kind,
    fileName: file_name,
    mimeType: mime,
    sizeBytes: size_bytes,
    status: 'uploaded',
  };
}

/** The owner's attachments on the server, followed by those still on this phone. */
export function selectAttachmentItems(state: RootState, owner: AttachmentOwner): AttachmentItem[] {
  const { queue, uploaded, removedIds } = state.uploads;
  const items = [
    ...(selectConfirmedOwner(state, owner)?.attachments ?? []).map(toAttachmentItem),
    ...uploaded.filter(attachment => attachment.owner_id === owner.id).map(toAttachmentItem),
    ...queue.filter(upload => upload.owner.id === owner.id),
  ];
  const itemsById = new Map(items.map(item => [item.id, item]));
  removedIds.forEach(id => itemsById.delete(id));
  return [...itemsById.values()];
}
