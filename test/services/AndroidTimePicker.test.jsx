import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import AndroidTimePicker from '../../src/services/AndroidTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  value: '07:05',
  is24Hour: true,
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidTimePicker {...props} />);
});

test('opens the dialog at the given time in UTC', () => {
  expect(getDialogOptions()).toMatchObject({
    mode: 'time',
    value: new Date('2000-01-01T07:05:00Z'),
    timeZoneName: 'UTC',
    is24Hour: true,
  });
});

test('does not reopen the dialog on a render with new callbacks', () => {
  screen.rerender(<AndroidTimePicker {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('passes the selected time to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  screen.rerender(<AndroidTimePicker {...props} onConfirm={onConfirm} />);

  getDialogOptions().onValueChange({}, new Date('2000-01-01T23:59:00Z'));

  expect(onConfirm).toHaveBeenCalledWith('23:59');
});

test('calls onCancel when the dialog is dismissed', () => {
  getDialogOptions().onDismiss();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
