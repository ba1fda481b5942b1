import type { Person } from '../../../api/generated';
import { useAcknowledgements } from '../../../components/notices/useAcknowledgements';
import { Avatar } from '../../../components/ui/Avatar';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { findAcknowledgement, isActiveHold, listTasksInProgress } from '../../../domain/notices';
import { formatEventTime } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useCurrentRecords } from '../../../hooks/useRecords';
import { useReferenceLookup, useSiteTimezone } from '../../../hooks/useReferenceData';
import type { LocalNotice } from '../../../redux/records/types';

interface Props {
  notice: LocalNotice;
}

/** Who has not acknowledged `notice`, with the turbine to call them at, and who has. */
export function AcknowledgementList({ notice }: Props) {
  const nowMs = useNow();
  const timezone = useSiteTimezone(notice.site_id);
  const tasks = useCurrentRecords('task');
  const { turbines } = useReferenceLookup();
  const { pendingPeople, acknowledgedPeople } = useAcknowledgements(notice);

  function renderPerson(person: Person) {
    const acknowledgement = findAcknowledgement(notice, person.id);
    const [task] = isActiveHold(notice)
      ? listTasksInProgress(tasks, person.id, notice.site_id)
      : [];
    const turbine = task && turbines.get(task.turbine_id);
    return (
      <ListRow
        key={person.id}
        leading={<Avatar name={person.display_name} />}
        title={person.display_name}
        subtitle={turbine && `Still working on ${turbine.tag}`}
        value={acknowledgement && formatEventTime(acknowledgement.at, timezone, nowMs)}
      />
    );
  }

  function renderSection(title: string, people: Person[]) {
    return (
      people.length > 0 && (
        <>
          <SectionHeading title={title} count={people.length} />
          <RowGroup>{people.map(renderPerson)}</RowGroup>
        </>
      )
    );
  }

  return (
    <>
      {renderSection('Not acknowledged', pendingPeople)}
      {renderSection('Acknowledged', acknowledgedPeople)}
    </>
  );
}
