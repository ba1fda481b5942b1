import { View } from 'react-native';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { Divider } from '../../../components/ui/Divider';
import { ListRow } from '../../../components/ui/ListRow';
import { formatCount } from '../../../domain/formatCount';
import { itemResultAppearances } from '../../../theme/appearances';
import { ResultCounts } from '../components/ResultCounts';
import type { RunProps } from './useRunValue';

interface Props extends RunProps {
  visible: boolean;
  onSubmit: () => unknown;
  onClose: () => void;
}

/** The totals and the failed items, confirmed before submission. */
export function SummarySheet({ store, visible, onSubmit, onClose }: Props) {
  const failedItems = store.items.filter(item => store.getAnswer(item.key)?.result === 'fail');
  const hasFailures = failedItems.length > 0;
  return (
    <ConfirmSheet
      visible={visible}
      title={hasFailures ? formatCount(failedItems.length, 'failed item') : 'No failed items'}
      message={`A submitted inspection can’t be changed.${hasFailures ? ' You can create follow-up tasks next.' : ''}`}
      confirmLabel="Submit inspection"
      cancelLabel="Keep editing"
      onConfirm={onSubmit}
      onClose={onClose}
    >
      <ResultCounts counts={store.countResults()} itemCount={store.items.length} />
      <View>
        {failedItems.map(item => (
          <View key={item.key}>
            <Divider />
            <ListRow
              icon={itemResultAppearances.fail.icon}
              tone="danger"
              title={item.text}
              subtitle={store.getAnswer(item.key)?.note}
            />
          </View>
        ))}
      </View>
    </ConfirmSheet>
  );
}
