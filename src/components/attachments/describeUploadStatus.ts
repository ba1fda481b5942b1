import type { AttachmentItem } from '../../redux/uploads/slice';
import { uploadStateAppearances } from '../../theme/appearances';

export function describeUploadStatus({ status, progress }: AttachmentItem): string {
  return progress === undefined
    ? uploadStateAppearances[status].label
    : `Uploading ${Math.floor(progress * 100)}%`;
}
