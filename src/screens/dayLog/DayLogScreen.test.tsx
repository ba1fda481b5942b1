import { act, screen } from '@testing-library/react-native';

import type { DayLogEntry } from '../../api/generated';
import { dayLogScreens } from '../../navigation/groups/dayLog';
import {
  TEST_SITE_ID,
  TEST_SUPERVISOR_ID,
  TEST_TURBINE_ID,
  createTestDayLogEntry,
  createTestSite,
  createTestUser,
} from '../../testing/factories';
import { renderRoute } from '../../testing/renderRoute';
import type { TestAppOptions } from '../../testing/startTestApp';
import { enterText, pressControl } from '../../testing/userActions';

async function renderDayLog(entries: Partial<DayLogEntry>[] = [], options?: TestAppOptions) {
  const records = { day_log: entries.map(entry => createTestDayLogEntry(entry)) };
  const app = await renderRoute(
    dayLogScreens,
    { name: 'DayLog' },
    { isOnline: false, records, ...options },
  );
  return { ...app, listQueuedItems: () => app.store.getState().outbox };
}

describe('the day log', () => {
  it('lists an entry that was added offline as waiting to sync', async () => {
    await renderDayLog();

    await pressControl('Add entry');
    await pressControl('Travel', 'radio');
    await enterText('Note', 'Drove to the north string');
    await pressControl('Save entry');

    expect(screen.getByRole('button', { name: /north string/ })).toHaveTextContent(
      /09:00.*Travel.*To sync/,
    );
  });

  it('logs the time since the last entry with one tap', async () => {
    await renderDayLog([{ category: 'travel', time: '07:00', end_time: '07:40' }]);

    await pressControl('Add entry');
    await pressControl('07:40 to now');
    await pressControl('Save entry');

    expect(screen.getByLabelText('Totals')).toHaveTextContent(
      /^2 h.*Work 1 h 20 min.*Travel 40 min/,
    );
  });

  it('restores an entry that was left unsaved', async () => {
    await renderDayLog();
    await pressControl('Add entry');
    await enterText('Note', 'Half written');
    await pressControl('Close');

    await pressControl('Add entry');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half written');
  });

  it('moves the default start into the timezone of a newly chosen site', async () => {
    const otherSite = createTestSite({
      id: 'other',
      name: 'Coyote Bluff',
      timezone: 'America/Chicago',
    });
    const { listQueuedItems } = await renderDayLog([], {
      user: createTestUser({ site_ids: [TEST_SITE_ID, otherSite.id] }),
      referenceData: { sites: [createTestSite(), otherSite] },
    });

    await pressControl('Add entry');
    await pressControl('Site: Harrow Fell');
    await pressControl('Coyote Bluff', 'radio');
    await pressControl('Save entry');

    expect(listQueuedItems()).toMatchObject([{ payload: { site_id: 'other', time: '04:00' } }]);
  });

  it('logs an entry against a turbine', async () => {
    const { listQueuedItems } = await renderDayLog();

    await pressControl('Add entry');
    await pressControl(/^Turbine/);
    await pressControl(/T-07/, 'radio');
    await pressControl('Save entry');

    expect(listQueuedItems()).toMatchObject([{ payload: { turbine_id: TEST_TURBINE_ID } }]);
  });

  it('edits an entry of today', async () => {
    await renderDayLog([{ note: 'Torqued' }]);

    await pressControl(/Torqued/);
    await enterText('Note', 'Greased');
    await pressControl('Save entry');

    expect(screen.getByRole('button', { name: /Greased/ })).toBeOnTheScreen();
    expect(screen.queryByText('Torqued')).not.toBeOnTheScreen();
  });

  it('deletes an entry of today', async () => {
    await renderDayLog([{ note: 'Wrong turbine' }]);

    await pressControl(/Wrong turbine/);
    await pressControl('Delete entry');
    await pressControl('Delete');

    expect(screen.getByText('Nothing logged')).toBeOnTheScreen();
  });

  it('opens an entry that was written yesterday read-only', async () => {
    await renderDayLog([
      { note: 'Torqued', date: '2026-03-09', created_at: '2026-03-09T23:50:00Z' },
    ]);

    await pressControl('Monday 9 March');
    await pressControl(/Torqued/);

    expect(screen.getByText(/only on the day it was written/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /entry/ })).not.toBeOnTheScreen();
  });

  it('keeps yesterday’s entry read-only after its deletion was refused', async () => {
    const { runtime, server } = await renderDayLog(
      [{ id: 'entry', note: 'Torqued', date: '2026-03-09', created_at: '2026-03-09T23:50:00Z' }],
      { isOnline: true },
    );
    server.refuse('DELETE /day-logs/*', { status: 422 });
    await act(() => runtime.sessions.getWorkspace().commands.deleteDayLogEntry('entry'));

    await pressControl('Monday 9 March');
    await pressControl(/Torqued/);

    expect(screen.queryByRole('button', { name: /(Edit|Save) entry/ })).not.toBeOnTheScreen();
  });

  it('requests a date before the cache from the server', async () => {
    const { server } = await renderDayLog([], { isOnline: true });
    const oldEntry = createTestDayLogEntry({ date: '2025-06-02', note: 'Blade repair' });
    server.respond('GET /day-logs', { items: [oldEntry], next_cursor: null });

    await pressControl('Choose a date');
    await enterText('Date picker', oldEntry.date);

    expect(await screen.findByText('Blade repair')).toBeOnTheScreen();
  });

  it('lets a supervisor read a technician’s entries', async () => {
    const supervisor = createTestUser({
      id: TEST_SUPERVISOR_ID,
      role: 'supervisor',
      display_name: 'Ingrid Solheim',
    });
    await renderDayLog([{ note: 'Climbed T-07', end_time: '08:30' }], {
      user: supervisor,
      referenceData: { people: [supervisor, createTestUser()] },
    });

    await pressControl('1 entry · 1 h 30 min');

    expect(screen.getByText('Climbed T-07')).toBeOnTheScreen();
  });
});
