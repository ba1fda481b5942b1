import Clock from 'lucide-react-native/icons/clock';

import type { Timezone } from '../../api/generated';
import {
  formatApproximateDuration,
  formatDueDate,
  formatDuration,
  formatEventTime,
  getSiteDate,
} from '../../domain/siteTime';
import {
  calculateStatusDurationMs,
  calculateWorkDurationMs,
  getStatusNote,
  getStatusStartTime,
  isAcceptanceOverdue,
  isOverdue,
} from '../../domain/taskTiming';
import type { LocalTask } from '../../redux/records/types';
import {
  dayLogCategoryAppearances,
  taskPriorityAppearances,
  taskStatusAppearances,
  type Appearance,
} from '../../theme/appearances';

export interface TaskSummary {
  badges: Appearance[];
  detail: string;
}

interface SummaryContext {
  nowMs: number;
  timezone: Timezone;
  /** Whether to say how long urgent work has been waiting, which is a supervisor's concern. */
  showsAcceptanceDelay: boolean;
}

export const OVERDUE_APPEARANCE: Appearance = { label: 'Overdue', icon: Clock, tone: 'danger' };

const WEATHER_HOLD_APPEARANCE: Appearance = {
  ...dayLogCategoryAppearances.weather_hold,
  tone: 'neutral',
};

function summarizeStatus(task: LocalTask, context: SummaryContext): TaskSummary {
  const { nowMs, timezone, showsAcceptanceDelay } = context;
  const badges = [taskStatusAppearances[task.status]];
  const formatStartTime = () => formatEventTime(getStatusStartTime(task), timezone, nowMs);

  switch (task.status) {
    case 'new':
    case 'assigned':
    case 'accepted':
      return {
        badges: task.priority === 'normal' ? [] : [taskPriorityAppearances[task.priority]],
        detail:
          showsAcceptanceDelay && isAcceptanceOverdue(task, nowMs)
            ? `Not accepted, ${formatApproximateDuration(calculateStatusDurationMs(task, nowMs))}`
            : formatDueDate(task.due_date, getSiteDate(nowMs, timezone)),
      };
    case 'in_progress':
      return { badges, detail: formatDuration(calculateWorkDurationMs(task, nowMs)) };
    case 'paused':
      return {
        badges: getStatusNote(task)?.startsWith(WEATHER_HOLD_APPEARANCE.label)
          ? [WEATHER_HOLD_APPEARANCE]
          : badges,
        detail: `Since ${formatStartTime().replace('Yesterday', 'yesterday')}`,
      };
    case 'declined':
      return { badges, detail: getStatusNote(task) ?? formatStartTime() };
    case 'completed':
    case 'cancelled':
      return { badges, detail: formatStartTime() };
  }
}

/** Returns what a list row shows under the title of `task`. */
export function describeTaskRow(task: LocalTask, context: SummaryContext): TaskSummary {
  const summary = summarizeStatus(task, context);
  if (!isOverdue(task, getSiteDate(context.nowMs, context.timezone))) {
    return summary;
  }
  // "Overdue" replaces a lesser priority, which keeps the summary on one line.
  const { low, high } = taskPriorityAppearances;
  const badges = summary.badges.filter(badge => badge !== low && badge !== high);
  return { ...summary, badges: [...badges, OVERDUE_APPEARANCE] };
}
