import { describeError } from '../api/errorMessages';
import { useUnsyncedItems } from '../hooks/useOutbox';
import { Banner } from './ui/Banner';

interface Props {
  recordId: string;
}

/** Tells an editor's user why the record was not sent. Saving the form is the only action needed. */
export function SyncFailureBanner({ recordId }: Props) {
  const failedItem = useUnsyncedItems().find(
    item => item.recordId === recordId && item.status !== 'pending',
  );

  return failedItem ? (
    <Banner tone="danger" title="Not sent" message={describeError(failedItem.lastError)} />
  ) : null;
}
