import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { canWorkAtSite, isFinalStatus } from '../../domain/taskTransitions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useChecklistProgress } from '../../hooks/useChecklistProgress';
import { useNow } from '../../hooks/useClock';
import { useReferenceLookup, useSiteTimezone } from '../../hooks/useReferenceData';
import type { LocalTask } from '../../redux/records/types';
import { SyncStateIndicator } from '../SyncStateIndicator';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { CardRow } from '../ui/CardRow';
import { TurbineTag } from '../ui/TurbineTag';
import { describeTaskRow } from './describeTaskRow';

interface Props {
  task: LocalTask;
  /** For a list of other people's work: adds the assignee's avatar and any acceptance delay. */
  showsAssignee?: boolean;
  /** For a list that spans sites, where turbine tags can repeat. */
  showsSite?: boolean;
}

/** A task in a list. Pressing it opens Task detail. */
export const TaskRow = memo(function TaskRow({
  task,
  showsAssignee = false,
  showsSite = false,
}: Props) {
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const timezone = useSiteTimezone(task.site_id);
  const { turbines, people, crews, sites } = useReferenceLookup();
  const progress = useChecklistProgress(task);

  const { badges, detail } = describeTaskRow(task, {
    nowMs,
    timezone,
    showsAcceptanceDelay: showsAssignee,
  });
  const crew = task.assignee_id ? undefined : crews.get(task.crew_id ?? '');
  const assignee = people.get(task.assignee_id ?? '');
  const needsReassignment =
    assignee && !isFinalStatus(task.status) && !canWorkAtSite(assignee, task.site_id);

  return (
    <CardRow
      leading={<TurbineTag tag={turbines.get(task.turbine_id)?.tag ?? '–'} />}
      title={task.title}
      subtitle={showsSite ? sites.get(task.site_id)?.name : undefined}
      trailing={showsAssignee && !crew ? <Avatar name={assignee?.display_name} /> : undefined}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    >
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
      {needsReassignment && <Badge label="Assignee left" icon={UserX} tone="danger" />}
      {crew && <Badge label={crew.name} icon={Users} />}
      <AppText variant="secondary" numberOfLines={1} style={styles.detail}>
        {progress && task.status === 'in_progress'
          ? `${progress.answeredCount} of ${progress.itemCount}`
          : detail}
      </AppText>
      <SyncStateIndicator syncState={task.syncState} />
    </CardRow>
  );
});

const styles = StyleSheet.create({
  detail: { maxWidth: '100%' },
});
