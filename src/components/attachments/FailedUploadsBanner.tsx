import { describeError } from '../../api/errorMessages';
import { formatCount } from '../../domain/formatCount';
import { useWorkspace } from '../../hooks/useRuntime';
import type { AttachmentItem } from '../../redux/uploads/slice';
import { useErrorToast } from '../sync/useErrorToast';
import { Banner } from '../ui/Banner';

interface Props {
  /** The banner shows only if one of these has failed. */
  items: AttachmentItem[];
}

export function FailedUploadsBanner({ items }: Props) {
  const { uploads } = useWorkspace();
  const showError = useErrorToast();
  const failedItems = items.filter(item => item.status === 'failed');
  if (failedItems.length === 0) {
    return null;
  }
  const retryUploads = () =>
    Promise.all(failedItems.map(({ id }) => uploads.retryUpload(id))).catch(showError);
  return (
    <Banner
      tone="danger"
      title={`${formatCount(failedItems.length, 'upload', 'uploads')} failed`}
      message={describeError(failedItems[0]?.lastError)}
      action={{ label: 'Retry upload', onPress: retryUploads }}
    />
  );
}
