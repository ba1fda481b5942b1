import { renderWithServices } from '../testing/renderWithServices';
import { pressControl } from '../testing/userActions';
import { DateField } from './DateField';

it('offers today for an empty field, whose picker already shows it as selected', async () => {
  const onChange = jest.fn();
  await renderWithServices(
    <DateField label="From" value={undefined} today="2027-01-12" onChange={onChange} />,
  );

  await pressControl('From');
  await pressControl('Use today');

  expect(onChange).toHaveBeenCalledWith('2027-01-12');
});
