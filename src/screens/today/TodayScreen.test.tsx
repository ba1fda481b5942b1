import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { RootNavigator } from '../../navigation/RootNavigator';
import { createTestDayLogEntry, createTestTask, TEST_TURBINE_ID } from '../../testing/factories';
import { renderWithServices } from '../../testing/renderWithServices';
import { pressControl } from '../../testing/userActions';

function renderToday() {
  const records = {
    task: [createTestTask()],
    day_log: [
      createTestDayLogEntry({ end_time: '08:30' }),
      createTestDayLogEntry({ date: '2026-03-09' }),
    ],
  };
  return renderWithServices(<RootNavigator />, { records, isOnline: false });
}

describe('TodayScreen', () => {
  it('shows the date', async () => {
    await renderToday();

    expect(screen.getByText(/^Tuesday 10 March/)).toBeOnTheScreen();
  });

  it('summarises the day log of today', async () => {
    await renderToday();

    expect(screen.getByText('1 entry · 1 h 30 min')).toBeOnTheScreen();
  });

  it('counts unsynced work', async () => {
    const { runtime } = await renderToday();

    await act(() =>
      runtime.sessions.getWorkspace().commands.setTurbineStatus(TEST_TURBINE_ID, 'stopped'),
    );

    expect(screen.getByRole('button', { name: '1 to sync' })).toBeOnTheScreen();
  });

  it.each([
    ['Day log', 'button', 'DayLogTab'],
    ['New report', 'button', 'ReportEditor'],
    ['Assistant', 'tab', 'AssistantTab'],
  ])('leads to %s', async (label, role, expectedRouteName) => {
    await renderToday();

    await pressControl(label, role);

    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRouteName);
  });
});
