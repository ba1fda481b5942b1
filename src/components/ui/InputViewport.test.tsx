import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, View } from 'react-native';
import { INPUT_CLEARANCE, InputViewport } from './InputViewport';
import { TextField } from './TextField';

const VIEWPORT_HEIGHT = 400;

/** Sets the next two measurements, which are those of the viewport and then of the input. */
function mockInputBottom(inputBottom: number) {
  jest
    .spyOn(View.prototype, 'measureInWindow')
    .mockReset()
    .mockImplementationOnce(callback => callback(0, 0, 390, VIEWPORT_HEIGHT))
    .mockImplementationOnce(callback => callback(0, inputBottom - 90, 390, 90));
}

function renderFocusedInput(inputBottom: number) {
  const scrollBy = jest.fn();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  render(
    <InputViewport scrollBy={scrollBy} style={undefined}>
      <TextField multiline label="Symptom" />
    </InputViewport>,
  );
  mockInputBottom(inputBottom);
  fireEvent(screen.getByLabelText('Symptom'), 'focus');
  return scrollBy;
}

it('scrolls to a covered input that gains focus while the keyboard is open', () => {
  const scrollBy = renderFocusedInput(VIEWPORT_HEIGHT + 50);

  expect(scrollBy.mock.calls).toEqual([[50 + INPUT_CLEARANCE]]);
});

it('scrolls when a new line makes the focused input grow under the keyboard', () => {
  const scrollBy = renderFocusedInput(VIEWPORT_HEIGHT - INPUT_CLEARANCE);

  mockInputBottom(VIEWPORT_HEIGHT - INPUT_CLEARANCE + 22);
  fireEvent(screen.getByLabelText('Symptom'), 'layout');

  expect(scrollBy.mock.calls).toEqual([[22]]);
});

it('ignores an input that has lost focus', () => {
  const scrollBy = renderFocusedInput(100);
  fireEvent(screen.getByLabelText('Symptom'), 'blur');

  mockInputBottom(VIEWPORT_HEIGHT + 50);
  fireEvent(screen.root, 'layout');

  expect(scrollBy).not.toHaveBeenCalled();
});
