import type { AttachmentOwner } from '../../domain/attachments';

export function getAttachmentOwner(entryId: string): AttachmentOwner {
  return { type: 'day_log', id: entryId, recordId: entryId };
}
