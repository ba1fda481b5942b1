import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';
import { OptionSheet } from './OptionSheet';
import { ReasonSheet } from './ReasonSheet';

jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({ top: 0, right: 0, bottom: 0, left: 0 }),
}));

describe('ConfirmSheet', () => {
  it.each(['ios', 'android'] as const)('runs its action only after closing on %s', platform => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    const props = {
      title: 'Delete?',
      message: '',
      confirmLabel: 'Delete',
      onConfirm: jest.fn(),
      onClose: jest.fn(),
    };
    render(<ConfirmSheet {...props} visible />);

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    const callCountWhileOpen = props.onConfirm.mock.calls.length;
    screen.rerender(<ConfirmSheet {...props} visible={false} />);
    replacedPlatform.restore();

    expect(callCountWhileOpen).toBe(0);
    expect(props.onConfirm).toHaveBeenCalledTimes(1);
  });
});

describe('OptionSheet', () => {
  it('narrows a long list to the options that contain every search word', () => {
    const options = Array.from({ length: 12 }, (_, index) => ({
      value: `${index}`,
      label: `Penmanshiel ${index}`,
    }));
    render(
      <OptionSheet
        visible
        title="Turbine"
        options={options}
        onSelect={jest.fn()}
        onClose={jest.fn()}
      />,
    );

    fireEvent.changeText(screen.getByLabelText('Search'), '11 pen');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Penmanshiel 11');
  });
});

describe('ReasonSheet', () => {
  function submitReason(reason: string, onSubmit: () => unknown) {
    render(
      <ReasonSheet
        visible
        title="Why?"
        confirmLabel="Decline"
        onSubmit={onSubmit}
        onClose={jest.fn()}
      />,
    );
    fireEvent.changeText(screen.getByLabelText('Reason'), reason);
    fireEvent.press(screen.getByRole('button', { name: 'Decline' }));
  }

  it('rejects a blank reason', async () => {
    const onSubmit = jest.fn();

    submitReason('  ', onSubmit);

    expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('keeps the reason when saving fails', async () => {
    submitReason('No crane', () => Promise.reject(new Error('disk full')));

    expect(await screen.findByText('That could not be saved. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No crane');
  });
});
