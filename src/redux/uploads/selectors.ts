import type { Attachment } from '../../api/generated';
import type { AttachmentOwner } from '../../domain/attachments';
import { selectConfirmedRecord } from '../records/selectors';
import type { RootState } from '../store';
import type { AttachmentItem } from './slice';

/** Returns undefined until the server has the owner, which an upload waits for. */
export function selectConfirmedOwner(
  state: RootState,
  { type, id, recordId }: AttachmentOwner,
): { attachments: Attachment[] } | undefined {
  return type === 'inspection_item'
    ? selectConfirmedRecord(state, 'inspection', recordId)?.results.find(item => item.id === id)
    : selectConfirmedRecord(state, type, recordId);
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
