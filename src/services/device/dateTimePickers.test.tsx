import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { DateTimePickerProps } from '../DateTimePicker';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function createProps(mode: DateTimePickerProps['mode'], value: string): DateTimePickerProps {
  return {
    mode,
    value,
    accessibilityLabel: 'Start',
    colorScheme: 'light',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

describe('IosDateTimePicker', () => {
  it('shows the wall-clock value in UTC, whatever the timezone of the phone', () => {
    render(<IosDateTimePicker {...createProps('time', '02:30')} />);

    expect(screen.root).toHaveProp('timeZoneName', 'UTC');
    expect(screen.root).toHaveProp('value', new Date('2000-01-01T02:30:00Z'));
  });

  it.each([
    ['date', '2026-03-10', '2026-03-29', 1],
    ['time', '08:00', '23:45', 0],
  ] as const)('reports a picked %s', (mode, value, expectedValue, expectedCloseCount) => {
    const props = createProps(mode, value);
    render(<IosDateTimePicker {...props} />);

    fireEvent(screen.root, 'valueChange', CHANGE_EVENT, new Date('2026-03-29T23:45:00Z'));

    expect(props.onChange).toHaveBeenCalledWith(expectedValue);
    expect(props.onClose).toHaveBeenCalledTimes(expectedCloseCount);
  });
});

describe('AndroidDateTimePicker', () => {
  it('opens one dialog and reports to the latest props', () => {
    const latestProps = createProps('date', '2026-03-10');
    render(<AndroidDateTimePicker {...createProps('date', '2026-03-10')} />);
    screen.rerender(<AndroidDateTimePicker {...latestProps} />);

    openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, new Date('2026-03-29T12:00:00Z'));

    expect(openDialog).toHaveBeenCalledTimes(1);
    expect(latestProps.onChange).toHaveBeenCalledWith('2026-03-29');
  });

  it.each(['onDismiss', 'onError'] as const)('closes without a value after %s', callbackName => {
    const props = createProps('time', '08:00');
    render(<AndroidDateTimePicker {...props} />);

    openDialog.mock.lastCall?.[0][callbackName]?.(new Error('no activity'));

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalled();
  });
});
