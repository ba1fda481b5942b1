import { describeError } from '../../api/errorMessages';
import { formatCount } from '../../domain/formatCount';
import { useAppSelector, useRuntime } from '../../hooks/useRuntime';
import { removalErrorDismissed, type AttachmentItem } from '../../redux/uploads/slice';
import { Banner } from '../ui/Banner';

interface Props {
  /** The banner shows only if the server refused to remove one of these. */
  items: AttachmentItem[];
}

export function RefusedRemovalBanner({ items }: Props) {
  const { store } = useRuntime();
  const errorsById = useAppSelector(state => state.uploads.removalErrors);
  const refusedItems = items.filter(({ id }) => id in errorsById);
  const [firstItem] = refusedItems;
  if (!firstItem) {
    return null;
  }
  const dismissErrors = () =>
    refusedItems.forEach(({ id }) => store.dispatch(removalErrorDismissed(id)));
  return (
    <Banner
      tone="danger"
      title={`${formatCount(refusedItems.length, 'attachment')} could not be removed`}
      message={describeError(errorsById[firstItem.id])}
      action={{ label: 'Dismiss', onPress: dismissErrors }}
    />
  );
}
