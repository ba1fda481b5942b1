import { createTestNotice, createTestTask, TEST_SUPERVISOR_ID } from '../../testing/factories';
import type { TestAppOptions } from '../../testing/startTestApp';
import { SyncTestApp } from '../../testing/SyncTestApp';

const HOLD = createTestNotice({ kind: 'weather_hold', text: 'Lightning' });
const TASK = createTestTask({ status: 'in_progress' });

function startOfflineApp(records: TestAppOptions['records'] = {}) {
  return SyncTestApp.start({
    isOnline: false,
    records: { notice: [HOLD], task: [TASK], ...records },
  });
}

describe('acknowledgeHold', () => {
  it('stores the acknowledgement, the pause and the entry in order across a restart', async () => {
    const app = await startOfflineApp();

    await app.commands.acknowledgeHold(HOLD.id);
    await app.restart();

    expect(app.state.outbox).toMatchObject([
      { queueIndex: 1, operation: 'acknowledgeNotice' },
      { queueIndex: 2, payload: { to_status: 'paused', note: 'Weather hold' } },
      {
        queueIndex: 3,
        payload: { category: 'weather_hold', time: '09:00', turbine_id: TASK.turbine_id },
      },
    ]);
  });

  it('ignores a repeated call', async () => {
    const app = await startOfflineApp();

    await Promise.all([
      app.commands.acknowledgeHold(HOLD.id),
      app.commands.acknowledgeHold(HOLD.id),
    ]);

    expect(app.state.outbox).toHaveLength(3);
  });

  it('does not pause the task of another user', async () => {
    const app = await startOfflineApp({ task: [{ ...TASK, assignee_id: TEST_SUPERVISOR_ID }] });

    await app.commands.acknowledgeHold(HOLD.id);

    expect(app.getRecord('task', TASK.id)?.status).toBe('in_progress');
  });

  it('logs overlapping holds once', async () => {
    const secondHold = createTestNotice({ kind: 'weather_hold' });
    const app = await startOfflineApp({ notice: [HOLD, secondHold] });

    await app.commands.acknowledgeHold(HOLD.id);
    await app.commands.acknowledgeHold(secondHold.id);

    expect(app.listRecords('day_log')).toHaveLength(1);
  });
});
