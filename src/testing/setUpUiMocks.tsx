import { useEffect, useRef } from 'react';
import { View, type FlatList, type FlatListProps, type ModalProps } from 'react-native';

/** Unlike the preset's mock, this calls `onDismiss` as iOS does, which runs a sheet's action. */
function MockModal({ visible = true, onDismiss, children, ...modalProps }: ModalProps) {
  const wasVisibleRef = useRef(visible);
  useEffect(() => {
    if (wasVisibleRef.current && !visible) {
      onDismiss?.();
    }
    wasVisibleRef.current = visible;
  }, [visible, onDismiss]);
  return visible ? (
    <View role="dialog" testID={modalProps.testID ?? 'modal'}>
      {children}
    </View>
  ) : null;
}

jest.mock('react-native/Libraries/Modal/Modal', () => ({ __esModule: true, default: MockModal }));

// Animation frames would update components after a test's last `act`.
jest.mock('../components/ui/startAnimation', () => ({ startAnimation: () => () => undefined }));

// FlatList renders further rows on a real timer, outside `act`. No test outlasts this period.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
  const { default: ActualFlatList } = jest.requireActual<{ default: typeof FlatList }>(
    'react-native/Libraries/Lists/FlatList',
  );
  function MockFlatList(props: FlatListProps<unknown>) {
    return <ActualFlatList {...props} updateCellsBatchingPeriod={600_000} />;
  }
  return { __esModule: true, default: MockFlatList };
});
