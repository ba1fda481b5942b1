import type { TaskEvent } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Timeline } from '../../../components/ui/Timeline';
import { describeTimezone, formatEventTime } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useReferenceLookup, useSiteTimezone } from '../../../hooks/useReferenceData';
import { useCurrentUser } from '../../../hooks/useSession';
import type { LocalTask } from '../../../redux/records/types';
import { buildTaskTimeline } from '../taskTimeline';

interface Props {
  task: LocalTask;
  onComment: () => void;
}

export function TaskTimeline({ task, onComment }: Props) {
  const user = useCurrentUser();
  const nowMs = useNow();
  const timezone = useSiteTimezone(task.site_id);
  const { people, crews } = useReferenceLookup();
  const timezoneName = describeTimezone(timezone, nowMs);

  function nameAssignee({ assignee_id: assigneeId = '', crew_id: crewId = '' }: TaskEvent) {
    return assigneeId === user.id
      ? 'you'
      : (people.get(assigneeId)?.display_name ?? crews.get(crewId)?.name);
  }

  const entries = buildTaskTimeline(task, nameAssignee).map(item => ({
    id: item.id,
    icon: item.icon,
    tone: item.tone,
    title: item.label,
    subtitle: [people.get(item.userId)?.display_name, formatEventTime(item.at, timezone, nowMs)]
      .filter(Boolean)
      .join(' · '),
    content: item.note ? <AppText>{item.note}</AppText> : undefined,
  }));

  return (
    <>
      <SectionHeading title="Timeline" action={{ label: 'Comment', onPress: onComment }} />
      <Timeline entries={entries} />
      {timezoneName && (
        <AppText variant="secondary" align="center">
          Times are in {timezoneName}
        </AppText>
      )}
    </>
  );
}
