import { useIsFocused } from '@react-navigation/native';
import { useAttachmentFile } from '../../../hooks/useAttachmentFile';
import type { AttachmentItem } from '../../../redux/uploads/slice';
import { useServices } from '../../../services/ServicesContext';
import { loadVideoSource } from '../../../sync/uploads/attachmentFiles';
import { MediaPlaceholder } from './MediaPlaceholder';

interface Props {
  item: AttachmentItem;
}

export function VideoView({ item }: Props) {
  const { VideoPlayer } = useServices();
  const isFocused = useIsFocused();
  const { file: source, error, reportError, retryLoad } = useAttachmentFile(item, loadVideoSource);
  return source && isFocused ? (
    <VideoPlayer source={source} onError={reportError} />
  ) : (
    <MediaPlaceholder kind="video" error={error} onRetry={retryLoad} />
  );
}
