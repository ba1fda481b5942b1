import { View } from 'react-native';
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

/** Confirms a discard, and lists everything that goes with the item. */
export function DiscardItemSheet({ item, visible, onClose }: Props) {
  const { discardItem } = useFieldCommands();
  const showError = useErrorToast();
  const items = [item, ...useDependentItems(item)];
  const fileCount = useDependentFileCount(items);
  const isSingleChange = items.length + fileCount === 1;

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={isSingleChange ? 'Discard this change?' : 'Discard these changes?'}
      message={
        isSingleChange
          ? 'It is removed from this phone and will not be sent.'
          : 'They depend on each other, so all are removed from this phone and will not be sent.'
      }
      destructive
      confirmLabel="Discard"
      cancelLabel="Keep"
      onConfirm={() => discardItem(item.id).catch(showError)}
    >
      {items.map(discardedItem => (
        <View key={discardedItem.id} accessible role="listitem">
          <AppText variant="bodyStrong">{describeAction(discardedItem)}</AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {describeRecord(discardedItem)}
          </AppText>
        </View>
      ))}
      {fileCount > 0 && (
        <AppText variant="bodyStrong">{formatCount(fileCount, 'attachment')}</AppText>
      )}
    </ConfirmSheet>
  );
}
