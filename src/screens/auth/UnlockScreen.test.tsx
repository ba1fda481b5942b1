import { act } from '@testing-library/react-native';
import { createFakeServices } from '../../testing/fakes/createFakeServices';
import { renderWithServices } from '../../testing/renderWithServices';
import { UnlockScreen } from './UnlockScreen';

async function renderInBackground() {
  const services = createFakeServices();
  const authenticateUser = jest.spyOn(services.biometrics, 'authenticateUser');
  services.appLifecycle.setForeground(false);
  await renderWithServices(<UnlockScreen />, { services, isOnline: false });
  return { authenticateUser, appLifecycle: services.appLifecycle };
}

it('does not prompt during a launch in the background', async () => {
  const { authenticateUser } = await renderInBackground();

  expect(authenticateUser).not.toHaveBeenCalled();
});

it('prompts only the first time that the app reaches the foreground', async () => {
  const { authenticateUser, appLifecycle } = await renderInBackground();

  for (const isForeground of [true, false, true]) {
    await act(async () => appLifecycle.setForeground(isForeground));
  }

  expect(authenticateUser).toHaveBeenCalledTimes(1);
});
