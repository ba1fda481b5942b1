import { Badge } from '../../../components/ui/Badge';
import { CardRow } from '../../../components/ui/CardRow';
import { AppText } from '../../../components/ui/AppText';
import { IconTile } from '../../../components/ui/IconTile';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useRecord } from '../../../hooks/useRecord';
import { historyTypeAppearances, taskStatusAppearances } from '../../../theme/appearances';

interface Props {
  taskId: string;
}

export function LinkedTaskRow({ taskId }: Props) {
  const openRecord = useOpenRecord();
  const task = useRecord('task', taskId).record;

  return (
    <>
      <SectionHeading title="Task" />
      <CardRow
        leading={<IconTile icon={historyTypeAppearances.task.icon} />}
        title={task?.title ?? 'Open the task'}
        onPress={() => openRecord({ type: 'task', id: taskId })}
      >
        {task && (
          <>
            <Badge {...taskStatusAppearances[task.status]} />
            <AppText variant="secondary">{task.reference_number}</AppText>
          </>
        )}
      </CardRow>
    </>
  );
}
