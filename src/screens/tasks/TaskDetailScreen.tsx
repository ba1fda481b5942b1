import { RecordPlaceholderPage } from '../../components/RecordPlaceholderPage';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';
import { TaskDetail } from './components/TaskDetail';

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  const result = useRecord('task', route.params.taskId);
  return result.record ? (
    <TaskDetail key={result.record.id} task={result.record} />
  ) : (
    <RecordPlaceholderPage subject="Task" result={result} />
  );
}
