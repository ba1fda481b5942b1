import { screen } from '@testing-library/react-native';

import { createTestTask, createTestUser } from '../../testing/factories';
import { renderWithServices } from '../../testing/renderWithServices';
import { enterText, pressControl } from '../../testing/userActions';
import { DispatchBoardScreen } from './DispatchBoardScreen';

const LAST_WEEK = '2026-03-03T10:00:00Z';

function renderBoard() {
  const task = [
    createTestTask({ title: 'Yaw fault' }),
    createTestTask({ title: 'Light fault', status: 'new', assignee_id: undefined }),
    createTestTask({
      title: 'Pump fault',
      status: 'completed',
      created_at: LAST_WEEK,
      updated_at: LAST_WEEK,
    }),
  ];
  return renderWithServices(<DispatchBoardScreen />, {
    user: createTestUser({ role: 'supervisor' }),
    records: { task },
  });
}

function listTaskTitles(): unknown[] {
  return screen.queryAllByText(/ fault$/).map(title => title.children[0]);
}

describe('DispatchBoardScreen', () => {
  it('omits tasks that finished before today', async () => {
    await renderBoard();

    expect(listTaskTitles()).toEqual(['Light fault', 'Yaw fault']);
  });

  it('lists the tasks of a pressed count', async () => {
    await renderBoard();

    await pressControl('Unassigned: 1');

    expect(listTaskTitles()).toEqual(['Light fault']);
  });

  it('searches finished tasks too', async () => {
    await renderBoard();

    await pressControl('Search');
    await enterText('Search tasks', 'pump');

    expect(listTaskTitles()).toEqual(['Pump fault']);
  });

  it('clears filters that match nothing', async () => {
    await renderBoard();
    await pressControl('Overdue: 0');

    await pressControl('Clear filters');

    expect(listTaskTitles()).toHaveLength(2);
  });
});
