import { Keyboard } from 'react-native';
import { RootStack } from '../../navigation/RootStack';
import { pushRoute, renderRoute } from '../../testing/renderRoute';
import { Sheet } from './Sheet';

async function renderOpenSheet() {
  const onClose = jest.fn();
  await renderRoute(
    <>
      <RootStack.Screen name="Profile">
        {() => <Sheet visible title="Theme" onClose={onClose} />}
      </RootStack.Screen>
      <RootStack.Screen name="Notifications">{() => null}</RootStack.Screen>
    </>,
    { name: 'Profile' },
  );
  return onClose;
}

it('dismisses the keyboard of the form behind the sheet', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderOpenSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('closes the sheet when another screen opens', async () => {
  const onClose = await renderOpenSheet();

  await pushRoute({ name: 'Notifications' });

  expect(onClose).toHaveBeenCalledTimes(1);
});
