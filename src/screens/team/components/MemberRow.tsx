import type { Site } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Badge } from '../../../components/ui/Badge';
import { CardRow } from '../../../components/ui/CardRow';
import { TurbineTag } from '../../../components/ui/TurbineTag';
import { isAcknowledgementDue, isActiveHold } from '../../../domain/notices';
import { formatEventTime } from '../../../domain/siteTime';
import { getStatusStartTime } from '../../../domain/taskTiming';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useClock';
import { useCurrentRecords } from '../../../hooks/useRecords';
import { useReferenceLookup } from '../../../hooks/useReferenceData';
import { useCurrentUser } from '../../../hooks/useSession';
import { noticeKindAppearances, taskStatusAppearances } from '../../../theme/appearances';
import type { RosterMember } from '../roster';

interface Props {
  member: RosterMember;
  site: Site;
}

/** Opens the person's task. Without one it opens their day log, which only a supervisor may read. */
export function MemberRow({ member, site }: Props) {
  const { person, tasksInProgress, pausedTask, openTaskCount } = member;
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const nowMs = useNow();
  const { turbines } = useReferenceLookup();
  const isSupervisor = user.role === 'supervisor';
  const hasUnacknowledgedHold = useCurrentRecords('notice').some(
    notice =>
      notice.site_id === site.id &&
      isActiveHold(notice) &&
      isAcknowledgementDue(notice, person, tasksInProgress),
  );

  const [task = pausedTask, ...otherTasks] = tasksInProgress;
  const turbine = task && turbines.get(task.turbine_id);
  const otherTags = new Set(
    otherTasks
      .map(({ turbine_id }) => turbines.get(turbine_id)?.tag)
      .filter(tag => tag !== turbine?.tag),
  );
  const workload = openTaskCount > 0 ? `Not on a task · ${openTaskCount} waiting` : 'No open tasks';

  function openWork() {
    if (task) {
      navigation.navigate('TaskDetail', { taskId: task.id });
    } else {
      navigation.navigate('DayLog', { userId: person.id });
    }
  }

  const details = [
    task && <Badge key="status" {...taskStatusAppearances[task.status]} />,
    task && (
      <AppText
        key="start"
        variant="secondary"
      >{`Since ${formatEventTime(getStatusStartTime(task), site.timezone, nowMs)}`}</AppText>
    ),
    otherTags.size > 0 && <Badge key="others" label={`Also on ${[...otherTags].join(', ')}`} />,
    isSupervisor && hasUnacknowledgedHold && (
      <Badge key="hold" {...noticeKindAppearances.weather_hold} label="Not acknowledged" />
    ),
  ].filter(Boolean);

  return (
    <CardRow
      leading={
        turbine ? <TurbineTag tag={turbine.tag} /> : <Avatar large name={person.display_name} />
      }
      title={person.id === user.id ? `${person.display_name} (you)` : person.display_name}
      subtitle={task?.title ?? workload}
      onPress={task || isSupervisor ? openWork : undefined}
    >
      {details.length > 0 && details}
    </CardRow>
  );
}
