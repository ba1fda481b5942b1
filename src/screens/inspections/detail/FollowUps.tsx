import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Divider } from '../../../components/ui/Divider';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { LocalInspection, LocalTask } from '../../../redux/records/types';
import { spacing } from '../../../theme/metrics';
import { TaskLink } from './TaskLink';

interface Props {
  inspection: LocalInspection;
  itemKey: string;
  /** The tasks already created from this failed item. */
  tasks: readonly LocalTask[];
}

export function FollowUps({ inspection, itemKey, tasks }: Props) {
  const navigation = useAppNavigation();
  return (
    <>
      {tasks.map(task => (
        <View key={task.id} style={styles.link}>
          <Divider />
          <TaskLink task={task} relation="Follow-up" />
        </View>
      ))}
      {tasks.every(task => task.status === 'cancelled') && (
        <Button
          compact
          variant="secondary"
          icon={Plus}
          label="Create follow-up task"
          onPress={() =>
            navigation.navigate('TaskEditor', {
              turbineId: inspection.turbine_id,
              sourceInspectionId: inspection.id,
              sourceItemKey: itemKey,
            })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginBottom: -spacing.md },
});
