import { formatCount } from '../../domain/formatCount';
import { useFieldCommands } from '../../hooks/useFieldCommands';
import { useDependentFileCount, useDependentItems } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../redux/outbox/types';
import { AppText } from '../ui/AppText';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { describeAction, describeRecord } from './itemDescriptions';
import { useErrorToast } from './useErrorToast';

interface Props {
  item: OutboxItem;
  visible: boolean;
  onClose: () => void;
}

function describeItem(item: OutboxItem): string {
  return [describeAction(item), describeRecord(item)].filter(Boolean).join(': ');
}

/** Confirms a discard, and lists everything that goes with the item. */
export function DiscardItemSheet({ item, visible, onClose }: Props) {
  const { discardItem } = useFieldCommands();
  const showError = useErrorToast();
  const items = [item, ...useDependentItems(item)];
  const fileCount = useDependentFileCount(items);
  const lines = items.map(describeItem);
  if (fileCount > 0) {
    lines.push(formatCount(fileCount, 'attachment'));
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={lines.length === 1 ? 'Discard this change?' : 'Discard these changes?'}
      message={
        lines.length === 1
          ? 'It is removed from this phone and will not be sent.'
          : 'They depend on each other, so all are removed from this phone and will not be sent.'
      }
      destructive
      confirmLabel="Discard"
      cancelLabel="Keep"
      onConfirm={() => discardItem(item.id).catch(showError)}
    >
      {lines.map((line, index) => (
        <AppText key={index} variant="bodyStrong" numberOfLines={2}>
          {line}
        </AppText>
      ))}
    </ConfirmSheet>
  );
}
