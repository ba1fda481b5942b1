import type { Task } from '../../api/generated';
import { createTestTask, createTestUser, TEST_CREW_ID, TEST_DATE } from '../../testing/factories';
import { createTestTaskWithEvents } from '../../testing/taskEvents';
import { buildTodayPlan } from './todayPlan';

/** It is 04:00 at the site, whose day began at 05:00 UTC. */
function buildPlan(tasks: Task[]) {
  const user = createTestUser({ crew_id: TEST_CREW_ID });
  const plan = buildTodayPlan(
    tasks,
    user,
    Date.parse(`${TEST_DATE}T09:00:00Z`),
    () => 'America/Chicago',
  );
  return { ...plan, listedTasks: plan.sections.flatMap(section => section.tasks) };
}

describe('buildTodayPlan', () => {
  it('makes the task that was started last the active one', () => {
    const earlierTask = createTestTaskWithEvents([['in_progress', '07:00']]);
    const laterTask = createTestTaskWithEvents([['in_progress', '08:00']]);

    expect(buildPlan([earlierTask, laterTask])).toMatchObject({
      activeTask: laterTask,
      listedTasks: [earlierTask],
    });
  });

  it('groups the tasks by status', () => {
    const tasks = (['assigned', 'paused', 'assigned'] as const).map(status =>
      createTestTask({ status }),
    );

    const sections = buildPlan(tasks).sections.filter(section => section.tasks.length > 0);

    expect(sections.map(section => section.tasks.map(task => task.status))).toEqual([
      ['assigned', 'assigned'],
      ['paused'],
    ]);
  });

  it('orders a section by priority and then by due date', () => {
    const normalTask = createTestTask();
    const overdueTask = createTestTask({ due_date: '2026-03-01' });
    const urgentTask = createTestTask({ priority: 'urgent', due_date: '2026-04-01' });

    expect(buildPlan([normalTask, overdueTask, urgentTask]).listedTasks).toEqual([
      urgentTask,
      overdueTask,
      normalTask,
    ]);
  });

  it("lists a crew's task only until another member accepts it", () => {
    const openTask = createTestTask({ crew_id: TEST_CREW_ID, assignee_id: undefined });
    const acceptedTask = createTestTask({
      crew_id: TEST_CREW_ID,
      assignee_id: 'colleague',
      status: 'accepted',
    });

    expect(buildPlan([openTask, acceptedTask]).listedTasks).toEqual([openTask]);
  });

  it("lists only the completions of the site's current day", () => {
    const yesterdayTask = createTestTaskWithEvents([['completed', '04:59']]);
    const todayTask = createTestTaskWithEvents([['completed', '05:00']]);

    expect(buildPlan([yesterdayTask, todayTask]).listedTasks).toEqual([todayTask]);
  });

  it.each(['declined', 'cancelled'] as const)('omits a %s task', status => {
    expect(buildPlan([createTestTask({ status })]).listedTasks).toEqual([]);
  });
});
