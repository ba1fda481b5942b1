import type { Crew, Person, Site } from '../../api/generated';
import { listTasksInProgress } from '../../domain/notices';
import { compareByRecency, hasStatusChangedToday } from '../../domain/taskTiming';
import { isAssignedTo, isFinalStatus } from '../../domain/taskTransitions';
import type { LocalTask } from '../../redux/records/types';

export interface RosterMember {
  person: Person;
  /** The latest start first. */
  tasksInProgress: LocalTask[];
  /** The task that they paused last today, if they have not finished another since. */
  pausedTask?: LocalTask;
  openTaskCount: number;
}

export interface RosterGroup {
  id: string;
  title: string;
  members: RosterMember[];
}

interface RosterSource {
  people: readonly Person[];
  crews: readonly Crew[];
  tasks: readonly LocalTask[];
}

export function isWorking(member: RosterMember): boolean {
  return member.tasksInProgress.length > 0;
}

function buildMember(
  person: Person,
  tasks: readonly LocalTask[],
  site: Site,
  nowMs: number,
): RosterMember {
  const ownTasks = tasks.filter(task => task.site_id === site.id && isAssignedTo(task, person));
  const [lastStoppedTask] = ownTasks
    .filter(task => task.status === 'paused' || task.status === 'completed')
    .filter(task => hasStatusChangedToday(task, site.timezone, nowMs))
    .sort(compareByRecency);
  return {
    person,
    tasksInProgress: listTasksInProgress(ownTasks, person.id, site.id),
    pausedTask: lastStoppedTask?.status === 'paused' ? lastStoppedTask : undefined,
    openTaskCount: ownTasks.filter(({ status }) => !isFinalStatus(status) && status !== 'declined')
      .length,
  };
}

/** Groups the people of `site` by crew. A supervisor is listed only in a crew or while on a task. */
export function buildRoster(
  { people, crews, tasks }: RosterSource,
  site: Site,
  nowMs: number,
): RosterGroup[] {
  const siteCrews = crews
    .filter(crew => crew.site_id === site.id)
    .sort((first, second) => first.name.localeCompare(second.name));
  const isInCrew = ({ person }: RosterMember) => siteCrews.some(({ id }) => id === person.crew_id);
  const members = people
    .filter(person => person.active && person.site_ids.includes(site.id))
    .map(person => buildMember(person, tasks, site, nowMs))
    .filter(
      member =>
        member.person.role === 'technician' ||
        isInCrew(member) ||
        isWorking(member) ||
        member.pausedTask,
    )
    .sort(
      (first, second) =>
        Number(isWorking(second)) - Number(isWorking(first)) ||
        first.person.display_name.localeCompare(second.person.display_name),
    );

  return [
    ...siteCrews.map(({ id, name }) => ({
      id,
      title: name,
      members: members.filter(({ person }) => person.crew_id === id),
    })),
    {
      id: 'without-crew',
      title: siteCrews.length > 0 ? 'Others on site' : 'On site',
      members: members.filter(member => !isInCrew(member)),
    },
  ].filter(group => group.members.length > 0);
}
