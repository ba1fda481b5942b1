import { act, screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../domain/siteTime';
import { selectSession } from '../redux/session/selectors';
import { renderWithServices } from '../testing/renderWithServices';
import { pressControl } from '../testing/userActions';
import { SessionExpiryWarning } from './SessionExpiryWarning';

async function renderWithRemainingTime(remainingMs: number, isOnline = true) {
  const app = await renderWithServices(<SessionExpiryWarning />, { isOnline });
  await act(async () => app.services.clock.advanceBy(12 * HOUR_MS - remainingMs));
  return app;
}

test('is hidden until the session’s last hour', async () => {
  await renderWithRemainingTime(61 * MINUTE_MS);

  expect(screen.queryByText(/Your session ends/)).toBeNull();
});

test('offers a new sign-in in the last hour', async () => {
  const { store } = await renderWithRemainingTime(45 * MINUTE_MS);

  await pressControl('Sign in again');

  expect(selectSession(store.getState()).isReauthenticating).toBe(true);
});

test('only warns while offline', async () => {
  await renderWithRemainingTime(45 * MINUTE_MS, false);

  expect(screen.getByText('Your session ends in 45 min')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
