import { ListRow } from '../../../components/ui/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { LocalTask } from '../../../redux/records/types';
import { taskStatusAppearances } from '../../../theme/appearances';

interface Props {
  task: LocalTask;
  /** What the task is to the inspection. */
  relation: 'Task' | 'Follow-up';
}

export function TaskLink({ task, relation }: Props) {
  const navigation = useAppNavigation();
  const { icon, tone, label } = taskStatusAppearances[task.status];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={task.title}
      subtitle={
        task.reference_number
          ? `${relation} ${task.reference_number} · ${label}`
          : `${relation} · Not synced yet`
      }
      onPress={() => navigation.push('TaskDetail', { taskId: task.id })}
    />
  );
}
