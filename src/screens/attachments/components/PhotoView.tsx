import { useAttachmentFile } from '../../../hooks/useAttachmentFile';
import type { AttachmentItem } from '../../../redux/uploads/slice';
import { loadOriginal, loadThumbnail } from '../../../sync/uploads/attachmentFiles';
import { MediaPlaceholder } from './MediaPlaceholder';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  item: AttachmentItem;
}

/** Shows the thumbnail until the original has arrived, which without a connection it never does. */
export function PhotoView({ item }: Props) {
  const original = useAttachmentFile(item, loadOriginal);
  const thumbnail = useAttachmentFile(item, loadThumbnail);
  const { file: uri, reportError } = original.file ? original : thumbnail;
  return uri ? (
    <ZoomablePhoto uri={uri} onError={reportError} />
  ) : (
    <MediaPlaceholder kind="photo" error={original.error} onRetry={original.retryLoad} />
  );
}
