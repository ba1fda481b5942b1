import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { TEST_TURBINE_ID } from '../testing/factories';
import { renderWithServices } from '../testing/renderWithServices';
import { enterText, pressControl } from '../testing/userActions';
import { ErrorCodesField } from './ErrorCodesField';

const CATALOGUE = [
  { id: '1', model: 'Senvion MM92', code: 'E-104', description: 'Pitch battery voltage low' },
  { id: '2', model: 'Vestas V90', code: 'E-105', description: 'Yaw error' },
];

async function renderField(initialCodes: string[] = []) {
  const onChange = jest.fn();
  function StatefulField() {
    const [codes, setCodes] = useState(initialCodes);
    return (
      <ErrorCodesField
        turbineId={TEST_TURBINE_ID}
        value={codes}
        onChange={newCodes => {
          setCodes(newCodes);
          onChange(newCodes);
        }}
      />
    );
  }
  await renderWithServices(<StatefulField />, { referenceData: { error_codes: CATALOGUE } });
  return onChange;
}

describe('ErrorCodesField', () => {
  it('shows "2:1" as "2-1" while it is typed', async () => {
    await renderField();

    await enterText('Error codes', '2:1');

    expect(screen.getByLabelText('Error codes')).toHaveDisplayValue('2-1');
  });

  it('splits a pasted list into distinct codes', async () => {
    const onChange = await renderField(['E-104']);

    await enterText('Error codes', 'e-104, 2:1;3130\n20');

    expect(onChange).toHaveBeenLastCalledWith(['E-104', '2-1', '3130', '20']);
  });

  it('keeps a code while a longer one that starts with it is typed', async () => {
    const onChange = await renderField(['10']);

    await enterText('Error codes', '10');
    await enterText('Error codes', '100');

    expect(onChange).toHaveBeenLastCalledWith(['10', '100']);
  });

  it('removes a code without losing the one being typed', async () => {
    const onChange = await renderField(['10']);

    await enterText('Error codes', '20');
    await pressControl('Remove 10');

    expect(onChange).toHaveBeenLastCalledWith(['20']);
  });

  it('suggests only codes of the turbine’s model', async () => {
    await renderField();

    await enterText('Error codes', 'e-1');

    expect(screen.getByRole('button', { name: /^Add / })).toHaveAccessibleName('Add E-104');
  });

  it('replaces the typed text with a chosen suggestion and describes it', async () => {
    const onChange = await renderField();

    await enterText('Error codes', 'battery');
    await pressControl('Add E-104');

    expect(onChange).toHaveBeenLastCalledWith(['E-104']);
    expect(screen.getByText('E-104 · Pitch battery voltage low')).toBeOnTheScreen();
  });
});
