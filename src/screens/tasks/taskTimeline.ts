import MessageSquare from 'lucide-react-native/icons/message-square';
import Plus from 'lucide-react-native/icons/plus';

import type { Id, Instant, TaskEvent } from '../../api/generated';
import { toMilliseconds } from '../../domain/siteTime';
import type { LocalTask } from '../../redux/records/types';
import { taskStatusAppearances, type Appearance } from '../../theme/appearances';

export interface TaskTimelineItem extends Appearance {
  id: string;
  userId: Id;
  at: Instant;
  note?: string;
}

/** Names the person or crew that `event` assigned the task to. */
type NameAssignee = (event: TaskEvent) => string | undefined;

function describeEvent(event: TaskEvent, nameAssignee: NameAssignee): string {
  if (event.to_status === 'in_progress') {
    return event.from_status === 'paused' ? 'Resumed' : 'Started';
  }
  if (event.to_status === 'assigned') {
    const verb = event.from_status === 'new' ? 'Assigned' : 'Reassigned';
    const assigneeName = nameAssignee(event);
    return assigneeName ? `${verb} to ${assigneeName}` : verb;
  }
  return taskStatusAppearances[event.to_status].label;
}

/**
 * Lists the creation, events and comments of `task`, newest first. Events keep the server's order,
 * because their times come from different phones, and comments go between them by time.
 */
export function buildTaskTimeline(task: LocalTask, nameAssignee: NameAssignee): TaskTimelineItem[] {
  const items: TaskTimelineItem[] = task.events.map(event => ({
    ...taskStatusAppearances[event.to_status],
    id: event.id,
    label: describeEvent(event, nameAssignee),
    userId: event.by_user,
    at: event.at,
    note: event.note,
  }));
  for (const { id, text, by_user: userId, at } of task.comments) {
    const laterIndex = items.findIndex(item => toMilliseconds(item.at) > toMilliseconds(at));
    const comment: TaskTimelineItem = {
      id,
      label: text,
      icon: MessageSquare,
      tone: 'neutral',
      userId,
      at,
    };
    items.splice(laterIndex === -1 ? items.length : laterIndex, 0, comment);
  }
  return [
    ...items.reverse(),
    {
      id: task.id,
      label: 'Created',
      icon: Plus,
      tone: 'neutral',
      userId: task.created_by,
      at: task.created_at,
    },
  ];
}
