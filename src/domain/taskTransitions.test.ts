import rules from '../../rules/taskTransitions.json';
import type { TaskStatus } from '../api/generated';
import { isReasonRequired, listAllowedTransitions, type TransitionActor } from './taskTransitions';

const ACTORS = {
  assignee: { id: 'assignee', role: 'technician', crew_id: 'crew' },
  crewMember: { id: 'member', role: 'technician', crew_id: 'crew' },
  otherTechnician: { id: 'other', role: 'technician' },
  supervisor: { id: 'supervisor', role: 'supervisor' },
} satisfies Record<string, TransitionActor>;

const ASSIGNMENTS = {
  none: {},
  person: { assignee_id: 'assignee' },
  crew: { crew_id: 'crew' },
  crewAndPerson: { assignee_id: 'assignee', crew_id: 'crew' },
};

describe('task transitions', () => {
  it.each(rules.cases)('$name', ({ status, assignment, actor, expectedStatuses }) => {
    const task = {
      status: status as TaskStatus,
      ...ASSIGNMENTS[assignment as keyof typeof ASSIGNMENTS],
    };

    const actualStatuses = listAllowedTransitions(task, ACTORS[actor as keyof typeof ACTORS]);

    expect(actualStatuses).toEqual(expectedStatuses);
  });

  it('requires a reason for the same statuses as the server', () => {
    const statuses = [...new Set(rules.cases.map(({ status }) => status as TaskStatus))];

    expect(statuses.filter(isReasonRequired)).toEqual(rules.statusesRequiringReason);
  });
});
