import Timer from 'lucide-react-native/icons/timer';

import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { CardRow } from '../../../components/ui/CardRow';
import { IconTile } from '../../../components/ui/IconTile';
import { formatDateTime, formatDuration } from '../../../domain/siteTime';
import {
  calculateWorkDurationMs,
  getStatusNote,
  getStatusStartTime,
} from '../../../domain/taskTiming';
import { isAssignedTo } from '../../../domain/taskTransitions';
import { useNow } from '../../../hooks/useClock';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import { useCurrentUser } from '../../../hooks/useSession';
import { taskStatusAppearances } from '../../../theme/appearances';
import type { TaskControlProps } from './TaskSheets';

/** The time worked on a task in progress, or when and why the work stopped. */
export function TaskStatusCard({ task, onOpenSheet }: TaskControlProps) {
  const user = useCurrentUser();
  const nowMs = useNow();
  const timezone = useSiteTimezone(task.site_id);
  const workDuration = formatDuration(calculateWorkDurationMs(task, nowMs));
  const { label, icon, tone } = taskStatusAppearances[task.status];

  switch (task.status) {
    case 'new':
    case 'assigned':
    case 'accepted':
      return null;
    case 'in_progress':
      return (
        <CardRow
          leading={<IconTile icon={Timer} tone={tone} />}
          title={workDuration}
          subtitle="Time on task"
          trailing={
            isAssignedTo(task, user) && (
              <Button
                compact
                variant="secondary"
                label="Pause"
                icon={taskStatusAppearances.paused.icon}
                onPress={() => onOpenSheet('pause')}
              />
            )
          }
        />
      );
    default:
      return (
        <Banner
          icon={icon}
          tone={task.status === 'paused' ? 'warning' : tone}
          title={`${label} · ${formatDateTime(getStatusStartTime(task), timezone, nowMs)}`}
          message={task.status === 'completed' ? `${workDuration} on task` : getStatusNote(task)}
        />
      );
  }
}
