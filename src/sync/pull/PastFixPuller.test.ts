import type { Task } from '../../api/generated';
import { selectConfirmedRecord } from '../../redux/records/selectors';
import { createTestReport, createTestTask, TEST_USER_ID } from '../../testing/factories';
import { FakeApiServer } from '../../testing/FakeApiServer';
import { startTestApp } from '../../testing/startTestApp';

const oldFix = createTestReport({
  status: 'submitted',
  error_codes: ['E-104'],
  updated_at: '2020-03-01T08:00:00Z',
});

async function startWithTask(overrides: Partial<Task> = {}, failureCount = 0) {
  const respondWithFix = jest.fn((): object => {
    if (respondWithFix.mock.calls.length <= failureCount) {
      throw new TypeError('network failure');
    }
    return { report_count: 1, items: [oldFix] };
  });
  const server = new FakeApiServer();
  server.respond('GET /turbines/*/past-fixes', respondWithFix);
  const task = createTestTask({
    status: 'assigned',
    assignee_id: TEST_USER_ID,
    error_codes: ['E-104'],
    ...overrides,
  });
  const { runtime, store } = await startTestApp({ server, records: { task: [task] } });
  const getCachedFix = () => selectConfirmedRecord(store.getState(), 'report', oldFix.id);
  return { workspace: runtime.sessions.getWorkspace(), respondWithFix, getCachedFix };
}

describe('PastFixPuller', () => {
  it('keeps an old fix cached while a task with its code is unfinished', async () => {
    const { workspace, getCachedFix } = await startWithTask();

    await workspace.cache.evictOldRecords();

    expect(getCachedFix()).toEqual(oldFix);
  });

  it('pulls the fixes of a task once', async () => {
    const { workspace, respondWithFix } = await startWithTask();

    await workspace.engine.synchronizeRecords();

    expect(respondWithFix).toHaveBeenCalledTimes(1);
  });

  it('tries again in the pass after a failure', async () => {
    const { workspace, getCachedFix } = await startWithTask({}, 1);

    await workspace.engine.synchronizeRecords();

    expect(getCachedFix()).toEqual(oldFix);
  });

  it.each<Partial<Task>>([{ assignee_id: 'colleague' }, { status: 'completed' }])(
    'pulls nothing for a task with %j',
    async overrides => {
      const { respondWithFix } = await startWithTask(overrides);

      expect(respondWithFix).not.toHaveBeenCalled();
    },
  );
});
