import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Users from 'lucide-react-native/icons/users';

import type { Crew, Id, Person, Task } from '../../api/generated';
import { formatCount } from '../../domain/formatCount';
import { isFinalStatus } from '../../domain/taskTransitions';
import { useCurrentRecords } from '../../hooks/useRecords';
import { useCrews, usePeople, useReferenceLookup } from '../../hooks/useReferenceData';
import { roleAppearances } from '../../theme/appearances';
import type { Option } from '../ui/option';

export type Assignment = Pick<Task, 'assignee_id' | 'crew_id'>;

export const UNASSIGNED_OPTION: Option = {
  value: '',
  label: 'Nobody yet',
  description: 'Waits on the dispatch board',
  icon: CircleDashed,
  tone: 'neutral',
};

/** Converts `assignment` to an option value: "person:<id>", "crew:<id>" or "" for nobody. */
export function encodeAssignment({ assignee_id, crew_id }: Assignment): string {
  if (assignee_id) {
    return `person:${assignee_id}`;
  }
  return crew_id ? `crew:${crew_id}` : '';
}

export function decodeAssignment(optionValue: string): Assignment {
  const [kind, id] = optionValue.split(':');
  if (!id) {
    return {};
  }
  return kind === 'crew' ? { crew_id: id } : { assignee_id: id };
}

function buildCrewOption(crew: Crew, members: Person[]): Option {
  return {
    value: encodeAssignment({ crew_id: crew.id }),
    label: crew.name,
    description: members.map(member => member.display_name).join(', '),
    icon: Users,
  };
}

/**
 * Returns a function that lists who can take work at `siteId`, or at any site without one:
 * technicians with their current workload, then crews that have a member, then supervisors.
 */
export function useListAssignmentOptions(): (siteId?: Id) => Option[] {
  const people = usePeople();
  const crews = useCrews();
  const tasks = useCurrentRecords('task');
  const { turbines } = useReferenceLookup();

  const openTasks = tasks.filter(task => !isFinalStatus(task.status) && task.status !== 'declined');

  function buildPersonOption(person: Person): Option {
    const ownTasks = openTasks.filter(task => task.assignee_id === person.id);
    const activeTask = ownTasks.find(task => task.status === 'in_progress');
    const activeTag = activeTask && turbines.get(activeTask.turbine_id)?.tag;
    const workload =
      ownTasks.length === 0 ? 'No open tasks' : formatCount(ownTasks.length, 'open task');
    return {
      value: encodeAssignment({ assignee_id: person.id }),
      label: person.display_name,
      description: activeTag ? `Working on ${activeTag} · ${workload}` : workload,
      icon: roleAppearances[person.role].icon,
      tone: activeTag ? 'warning' : 'neutral',
    };
  }

  return siteId => {
    const availablePeople = people
      .filter(person => person.active && person.site_ids.some(id => !siteId || id === siteId))
      .sort((first, second) => first.display_name.localeCompare(second.display_name));
    const crewOptions = crews
      .filter(crew => !siteId || crew.site_id === siteId)
      .flatMap(crew => {
        const members = availablePeople.filter(person => person.crew_id === crew.id);
        return members.length > 0 ? [buildCrewOption(crew, members)] : [];
      });
    return [
      ...availablePeople.filter(person => person.role === 'technician').map(buildPersonOption),
      ...crewOptions,
      ...availablePeople.filter(person => person.role === 'supervisor').map(buildPersonOption),
    ];
  };
}
