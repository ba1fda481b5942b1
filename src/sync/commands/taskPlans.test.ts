import type { Task, TaskCreate, TaskStatus } from '../../api/generated';
import { MINUTE_MS } from '../../domain/siteTime';
import { pickTaskFields } from '../../redux/outbox/taskOverlay';
import { createTestTask, createTestUser } from '../../testing/factories';
import { confirmReport, createReportInput, SyncTestApp } from '../../testing/SyncTestApp';

const task = createTestTask();

async function queueTransitions(statuses: TaskStatus[]): Promise<SyncTestApp> {
  const app = await SyncTestApp.start({ records: { task: [task] }, isOnline: false });
  for (const status of statuses) {
    await app.commands.transitionTask(app.getRecord('task', task.id) ?? task, status);
    await app.advanceTime(MINUTE_MS);
  }
  return app;
}

async function receiveConflict(app: SyncTestApp, changes: Partial<Task> = {}): Promise<void> {
  app.server.refuse('POST /tasks/*/events', { status: 409, code: 'stale_version' });
  await app.setOnline(true);
  await app.pullChanges({ tasks: [{ ...task, ...changes, version: 2, change_number: 2 }] });
  await app.setOnline(false);
}

test('offline transitions chain their versions', async () => {
  const app = await queueTransitions(['accepted', 'in_progress', 'paused']);

  expect(app.state.outbox).toMatchObject([1, 2, 3].map(version => ({ payload: { version } })));
  expect(app.getRecord('task', task.id)).toMatchObject({ status: 'paused', version: 4 });
});

test('a transition that a pull has already delivered is not applied twice', async () => {
  const app = await queueTransitions(['accepted']);
  await app.setOnline(true);

  await app.pullChanges({ tasks: [{ ...task, status: 'accepted', version: 2, change_number: 2 }] });

  expect(app.getRecord('task', task.id)).toMatchObject({ version: 2, syncState: 'pending' });
});

test('a second tap that already sees the new status queues nothing', async () => {
  const app = await queueTransitions(['accepted', 'in_progress', 'paused', 'paused']);

  expect(app.state.outbox).toHaveLength(3);
});

test('a second tap on a transition queues nothing', async () => {
  const app = await queueTransitions(['accepted']);

  await app.commands.transitionTask(task, 'accepted');

  expect(app.state.outbox).toHaveLength(1);
});

test('an edit of a task that changed while its form was open is a conflict at once', async () => {
  const app = await SyncTestApp.start({ records: { task: [{ ...task, version: 2 }] } });

  await app.commands.updateTask(task, { ...task, title: 'Mine' });

  expect(app.state.outbox).toMatchObject([{ status: 'conflict', payload: { title: 'Mine' } }]);
});

describe('after a 409', () => {
  test('the rest of the chain is not sent, although its version would match', async () => {
    const app = await queueTransitions(['accepted', 'in_progress']);

    await receiveConflict(app);

    expect(app.listWrites()).toHaveLength(1);
    expect(app.getRecord('task', task.id)).toMatchObject({ status: 'assigned', version: 2 });
  });

  test('the chain does not block a new write to the task', async () => {
    const app = await queueTransitions(['accepted']);
    await receiveConflict(app);

    await app.commands.addTaskComment(task.id, 'On my way');
    await app.setOnline(true);

    expect(app.listWrites().at(-1)?.route).toBe(`POST /tasks/${task.id}/comments`);
  });

  test('"Apply again" rebuilds the chain with its original times', async () => {
    const app = await queueTransitions(['accepted', 'in_progress']);
    const [acceptedAt, startedAt] = app.state.outbox.map(item => item.occurredAt);
    await receiveConflict(app);

    await app.commands.reapplyTaskChanges(task.id);

    expect(app.state.outbox).toMatchObject([
      { status: 'pending', occurredAt: acceptedAt, payload: { version: 2 } },
      { status: 'pending', occurredAt: startedAt, payload: { version: 3 } },
    ]);
  });

  test('"Apply again" skips a transition that is no longer legal', async () => {
    const app = await queueTransitions(['accepted', 'in_progress']);
    await receiveConflict(app, { status: 'accepted' });

    await app.commands.reapplyTaskChanges(task.id);

    expect(app.state.outbox).toMatchObject([{ payload: { to_status: 'in_progress', version: 2 } }]);
  });

  test('"Apply again" changes nothing once the task belongs to someone else', async () => {
    const app = await queueTransitions(['accepted']);
    await receiveConflict(app, { assignee_id: 'colleague' });

    await app.commands.reapplyTaskChanges(task.id);

    expect(app.state.outbox).toMatchObject([{ status: 'conflict' }]);
  });
});

describe('a refused create', () => {
  const input: TaskCreate = { ...pickTaskFields(task), id: task.id, assignee_id: 'inactive-user' };

  async function startWithRefusedCreate(): Promise<SyncTestApp> {
    const app = await SyncTestApp.start({ user: createTestUser({ role: 'supervisor' }) });
    app.server.refuse('POST /tasks', { status: 422 });
    await app.commands.createTask(input);
    await app.commands.addTaskComment(task.id, 'Bring the torque wrench');
    await app.commands.saveReport(createReportInput({ task_id: task.id }));
    await app.waitUntilBlocked();
    await app.setOnline(false);
    return app;
  }

  test('blocks its later items and the records that link to it', async () => {
    const app = await startWithRefusedCreate();

    expect(app.listWrites()).toMatchObject([{ route: 'POST /tasks' }]);
  });

  test('is corrected by a new assignment', async () => {
    const app = await startWithRefusedCreate();

    await app.commands.assignTask(task, { assignee_id: 'colleague' });

    expect(app.state.outbox).toMatchObject([
      { operation: 'createTask', status: 'pending', payload: { assignee_id: 'colleague' } },
      { operation: 'createTaskComment' },
      { operation: 'createReport' },
    ]);
  });

  test('is discarded with its dependents and nothing else', async () => {
    const app = await startWithRefusedCreate();
    const otherReport = createReportInput();
    await app.commands.saveReport(otherReport);

    await app.commands.discardItem(app.getItemId(0));

    expect(app.state.outbox).toMatchObject([{ recordId: otherReport.id }]);
  });
});

test('discarding a comment keeps the transitions queued behind it', async () => {
  const app = await queueTransitions([]);
  await app.commands.addTaskComment(task.id, 'On my way');
  await app.commands.transitionTask(task, 'accepted');

  await app.commands.discardItem(app.getItemId(0));

  expect(app.state.outbox).toMatchObject([{ operation: 'transitionTask' }]);
});

test('a completion that was refused for lack of a record is sent again after that record', async () => {
  const app = await SyncTestApp.start({ records: { task: [task] } });
  const errors = [{ field: 'to_status', code: 'linked_record_required' }];
  app.server.refuse('POST /tasks/*/events', { status: 422, errors });
  await app.commands.transitionTask(task, 'completed');
  await app.waitUntilBlocked();
  app.server.respond('POST /tasks/*/events', task);
  app.server.respond('POST /reports', confirmReport);

  await app.commands.saveReport(createReportInput({ task_id: task.id }));
  await app.waitUntilBlocked();

  expect(app.state.outbox).toEqual([]);
});
