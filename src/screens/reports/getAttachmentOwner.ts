import type { AttachmentOwner } from '../../domain/attachments';

export function getAttachmentOwner(reportId: string): AttachmentOwner {
  return { type: 'report', id: reportId, recordId: reportId };
}
