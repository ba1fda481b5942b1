import { TaskRow } from '../../../components/tasks/TaskRow';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { compareByUrgency } from '../../../domain/taskTiming';
import { isFinalStatus } from '../../../domain/taskTransitions';
import { useCurrentRecords } from '../../../hooks/useRecords';

interface Props {
  turbineId: string;
}

export function OpenTasks({ turbineId }: Props) {
  const tasks = useCurrentRecords('task')
    .filter(task => task.turbine_id === turbineId && !isFinalStatus(task.status))
    .sort(compareByUrgency);

  if (tasks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Open tasks" count={tasks.length} />
      {tasks.map(task => (
        <TaskRow key={task.id} task={task} showsAssignee />
      ))}
    </>
  );
}
