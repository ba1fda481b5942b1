import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithServices } from '../testing/renderWithServices';
import { ErrorBoundary } from './ErrorBoundary';

it('renders its children again after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function Content() {
    if (isBroken) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  await renderWithServices(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
