import { act } from '@testing-library/react-native';
import { createFakeServices } from '../../testing/fakes/createFakeServices';
import { renderWithServices } from '../../testing/renderWithServices';
import { UnlockScreen } from './UnlockScreen';

async function renderInBackground() {
  const services = createFakeServices();
  const authenticate = jest.spyOn(services.biometrics, 'authenticate');
  services.appLifecycle.setForeground(false);
  await renderWithServices(<UnlockScreen />, { services, isOnline: false });
  return { authenticate, appLifecycle: services.appLifecycle };
}

it('does not prompt during a launch in the background', async () => {
  const { authenticate } = await renderInBackground();

  expect(authenticate).not.toHaveBeenCalled();
});

it('prompts only the first time that the app reaches the foreground', async () => {
  const { authenticate, appLifecycle } = await renderInBackground();

  for (const isForeground of [true, false, true]) {
    await act(async () => appLifecycle.setForeground(isForeground));
  }

  expect(authenticate).toHaveBeenCalledTimes(1);
});
