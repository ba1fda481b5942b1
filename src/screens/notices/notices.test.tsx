import { screen } from '@testing-library/react-native';

import { PinnedNotices } from '../../components/notices/PinnedNotices';
import { noticeScreens } from '../../navigation/groups/notices';
import {
  createTestDayLogEntry,
  createTestNotice,
  createTestPerson,
  createTestUser,
  TEST_DATE,
  TEST_SUPERVISOR_ID,
  TEST_USER_ID,
} from '../../testing/factories';
import { renderRoute } from '../../testing/renderRoute';
import { renderWithServices } from '../../testing/renderWithServices';
import type { TestAppOptions } from '../../testing/startTestApp';
import { createTestTaskWithEvents } from '../../testing/taskEvents';
import { pressControl } from '../../testing/userActions';

const HOLD = createTestNotice({ kind: 'weather_hold', text: 'Lightning' });
const LIFTED_HOLD = createTestNotice({
  kind: 'weather_hold',
  cleared_by: TEST_SUPERVISOR_ID,
  cleared_at: `${TEST_DATE}T08:30:00Z`,
  acknowledgements: [{ user_id: TEST_USER_ID, at: `${TEST_DATE}T07:00:00Z` }],
});
const OPEN_ENTRY = createTestDayLogEntry({ category: 'weather_hold', time: '07:00' });
const PAUSED_TASK = createTestTaskWithEvents([['paused', '07:00', { note: 'Weather hold' }]]);
const SUPERVISOR = createTestUser({ role: 'supervisor' });

function renderPinnedNotices(records: TestAppOptions['records']) {
  return renderWithServices(<PinnedNotices />, { records, isOnline: false });
}

describe('PinnedNotices', () => {
  it('keeps a hold after its acknowledgement', async () => {
    await renderPinnedNotices({ notice: [HOLD] });

    await pressControl('Acknowledge');

    expect(await screen.findByText(/supervisor can’t see it yet/)).toBeOnTheScreen();
    expect(screen.getByText('Lightning')).toBeOnTheScreen();
  });

  it('removes an update after its acknowledgement', async () => {
    await renderPinnedNotices({ notice: [createTestNotice({ text: 'Road closed' })] });

    await pressControl('Got it');

    expect(screen.queryByText('Road closed')).toBeNull();
  });

  it('ends the entry at the all-clear without resuming the task', async () => {
    const { store } = await renderPinnedNotices({
      notice: [LIFTED_HOLD],
      day_log: [OPEN_ENTRY],
      task: [PAUSED_TASK],
    });

    await pressControl('Stay paused');

    expect(store.getState().outbox).toMatchObject([{ payload: { end_time: '08:30' } }]);
    expect(screen.queryByText('All clear')).toBeNull();
  });

  it('logs no time for a hold that was acknowledged after its all-clear', async () => {
    const acknowledgements = [{ user_id: TEST_USER_ID, at: `${TEST_DATE}T08:45:00Z` }];
    await renderPinnedNotices({
      notice: [{ ...LIFTED_HOLD, acknowledgements }],
      day_log: [{ ...OPEN_ENTRY, time: '08:45' }],
    });

    expect(screen.getByText(/08:45 to 08:45/)).toBeOnTheScreen();
  });

  it('shows no all-clear while another hold is active', async () => {
    await renderPinnedNotices({ notice: [LIFTED_HOLD, HOLD], day_log: [OPEN_ENTRY] });

    expect(screen.queryByText('All clear')).toBeNull();
  });
});

describe('the notice screens', () => {
  it('warns on a lifted hold that another is active', async () => {
    await renderRoute(
      noticeScreens,
      { name: 'NoticeDetail', params: { noticeId: LIFTED_HOLD.id } },
      { records: { notice: [LIFTED_HOLD, HOLD] } },
    );

    expect(screen.getByText('The site is still on hold')).toBeOnTheScreen();
  });

  it('waits only for the active technicians of the site', async () => {
    const people = [
      SUPERVISOR,
      createTestPerson(),
      createTestPerson({ active: false }),
      createTestPerson({ site_ids: [] }),
    ];
    await renderRoute(
      noticeScreens,
      { name: 'NoticeDetail', params: { noticeId: HOLD.id } },
      { user: SUPERVISOR, referenceData: { people }, records: { notice: [HOLD] } },
    );

    expect(screen.getByText('0 of 1 acknowledged')).toBeOnTheScreen();
    expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
  });

  it('says that a hold posted offline has reached nobody', async () => {
    await renderRoute(
      noticeScreens,
      { name: 'NoticeEditor', params: { kind: 'weather_hold' } },
      { user: SUPERVISOR, isOnline: false },
    );

    await pressControl('Wind');
    await pressControl('Start weather hold');

    expect(await screen.findByText('Not sent yet. Nobody has been told.')).toBeOnTheScreen();
  });
});
