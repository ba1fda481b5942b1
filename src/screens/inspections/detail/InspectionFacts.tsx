import { DetailRow } from '../../../components/ui/DetailRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { describeTimezone, formatDateTime } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useRecord } from '../../../hooks/useRecord';
import { usePeople, usePerson, useSiteTimezone } from '../../../hooks/useReferenceData';
import type { LocalInspection } from '../../../redux/records/types';
import { listColleagueNames } from '../listColleagueNames';
import { TaskLink } from './TaskLink';

interface Props {
  inspection: LocalInspection;
}

/** Who inspected, when, and for which task. */
export function InspectionFacts({ inspection }: Props) {
  const inspector = usePerson(inspection.inspector_id);
  const colleagueNames = listColleagueNames(inspection, usePeople());
  const { record: task } = useRecord('task', inspection.task_id);
  const timezone = useSiteTimezone(inspection.site_id);
  const now = useNow();

  function formatInstant(instant: string): string {
    return [formatDateTime(instant, timezone, now), describeTimezone(timezone, instant)]
      .join(' ')
      .trim();
  }

  return (
    <RowGroup>
      <DetailRow label="Inspector" value={inspector?.display_name ?? 'A colleague'} />
      {colleagueNames.length > 0 && (
        <DetailRow label="Handed over by" value={colleagueNames.join(', ')} />
      )}
      <DetailRow label="Started" value={formatInstant(inspection.started_at)} />
      {inspection.submitted_at && (
        <DetailRow label="Finished" value={formatInstant(inspection.submitted_at)} />
      )}
      {task && <TaskLink task={task} relation="Task" />}
    </RowGroup>
  );
}
