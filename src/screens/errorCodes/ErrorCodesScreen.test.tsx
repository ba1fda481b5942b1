import { screen } from '@testing-library/react-native';
import type { ErrorCodeDefinition, Role } from '../../api/generated';
import { errorCodeScreens } from '../../navigation/groups/errorCodes';
import { createTestTurbine, createTestUser } from '../../testing/factories';
import { renderRoute } from '../../testing/renderRoute';
import { enterText, pressControl } from '../../testing/userActions';

const DEFINITIONS: ErrorCodeDefinition[] = [
  { id: 'brake', model: 'mm92', code: '100', description: 'Brake worn' },
  { id: 'stop', model: 'MM92', code: '20', description: 'Manual stop' },
  { id: 'grid', model: 'V90', code: '20', description: 'Grid loss' },
];

function renderCatalogue(role: Role = 'supervisor') {
  return renderRoute(
    errorCodeScreens,
    { name: 'ErrorCodes' },
    {
      user: createTestUser({ role }),
      referenceData: { error_codes: DEFINITIONS },
      records: { turbine: [createTestTurbine({ model: 'MM92' })] },
    },
  );
}

function expectRows(expectedNames: string[]) {
  const rows = screen.getAllByRole('button', { name: /^\d+,/ });
  expect(rows).toHaveLength(expectedNames.length);
  expectedNames.forEach((name, index) => expect(rows[index]).toHaveAccessibleName(name));
}

describe('error code catalogue', () => {
  it('lists one model in numeric order, ignoring the case of its name', async () => {
    await renderCatalogue();

    expectRows(['20, Manual stop', '100, Brake worn']);
  });

  it('switches to another model', async () => {
    await renderCatalogue();

    await pressControl('V90');

    expectRows(['20, Grid loss']);
  });

  it('searches the meanings', async () => {
    await renderCatalogue();

    await enterText('Search codes', 'brake');

    expectRows(['100, Brake worn']);
  });

  it('adds a normalised code to the selected model', async () => {
    const { server } = await renderCatalogue();
    server.respond('POST /error-codes', {});
    await pressControl('Add code');
    await enterText('Code', 'a2:1');
    await enterText('Meaning', 'Ice detected');

    await pressControl('Save code');

    await screen.findByText('A2-1 saved');
    expect(server.listRequests('POST /error-codes')[0]?.body).toMatchObject({
      model: 'MM92',
      code: 'A2-1',
      description: 'Ice detected',
    });
    expect(screen.queryByText('New code')).toBeNull();
  });

  it('keeps the input when saving fails', async () => {
    await renderCatalogue();
    await pressControl('20, Manual stop');
    await enterText('Meaning', 'Stopped on site');

    await pressControl('Save code');

    expect(await screen.findByText(/reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Meaning')).toHaveDisplayValue('Stopped on site');
  });

  it('deletes a code after confirmation', async () => {
    const { server } = await renderCatalogue();
    server.respond('DELETE /error-codes/stop');
    await pressControl('20, Manual stop');

    await pressControl('Delete code');
    await pressControl('Delete');

    expect(await screen.findByText('20 deleted')).toBeOnTheScreen();
  });

  it('is closed to technicians', async () => {
    await renderCatalogue('technician');

    expect(screen.queryByText('Manual stop')).toBeNull();
  });
});
