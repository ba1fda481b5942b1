import { findAcknowledgement, isAcknowledgementDue } from '../../domain/notices';
import { useCurrentRecords } from '../../hooks/useRecords';
import { usePeople } from '../../hooks/useReferenceData';
import type { LocalNotice } from '../../redux/records/types';

/** Splits the people whom `notice` addresses by whether they have acknowledged it. */
export function useAcknowledgements(notice: LocalNotice) {
  const tasks = useCurrentRecords('task');
  const people = [...usePeople()].sort((first, second) =>
    first.display_name.localeCompare(second.display_name),
  );
  const pendingPeople = people.filter(person => isAcknowledgementDue(notice, person, tasks));
  const acknowledgedPeople = people.filter(person => findAcknowledgement(notice, person.id));
  const recipientCount = pendingPeople.length + acknowledgedPeople.length;

  return {
    pendingPeople,
    acknowledgedPeople,
    summary: `${acknowledgedPeople.length} of ${recipientCount} acknowledged`,
  };
}
