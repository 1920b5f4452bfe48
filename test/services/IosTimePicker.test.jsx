import { fireEvent, render, screen } from '@testing-library/react-native';
import IosTimePicker from '../../src/services/IosTimePicker';

// The shared components need the app's providers and have their own tests.
jest.mock('../../src/components/Dialog', () => {
  return ({ children, footer }) => (
    <>
      {children}
      {footer}
    </>
  );
});
jest.mock('../../src/components/Button', () => {
  const { Text } = require('react-native');
  return ({ label, onPress }) => <Text onPress={onPress}>{label}</Text>;
});

const renderPicker = props =>
  render(
    <IosTimePicker
      value="07:05"
      languageTag="de"
      confirmLabel="Done"
      cancelLabel="Cancel"
      {...props}
    />,
  );

const selectTime = time =>
  fireEvent(screen.getByTestId('time-picker'), 'change', {
    nativeEvent: { timestamp: Date.parse(`2000-01-01T${time}:00Z`) },
  });

test('shows a spinner at the given time in UTC', () => {
  renderPicker();

  expect(screen.getByTestId('time-picker').props).toMatchObject({
    mode: 'time',
    displayIOS: 'spinner',
    date: Date.parse('2000-01-01T07:05:00Z'),
    timeZoneName: 'UTC',
  });
});

test.each([
  [true, 'de@hours=h23'],
  [false, 'de@hours=h12'],
])('maps is24Hour %s to the locale %s', (is24Hour, expectedLocale) => {
  renderPicker({ is24Hour });

  expect(screen.getByTestId('time-picker')).toHaveProp(
    'locale',
    expectedLocale,
  );
});

test('confirms the initial time when the spinner is unchanged', () => {
  const onConfirm = jest.fn();
  renderPicker({ onConfirm });

  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm.mock.calls).toEqual([['07:05']]);
});

test('confirms the last selected time', () => {
  const onConfirm = jest.fn();
  renderPicker({ onConfirm });

  selectTime('18:30');
  selectTime('00:00');
  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm.mock.calls).toEqual([['00:00']]);
});

test('calls onCancel from the cancel button', () => {
  const onCancel = jest.fn();
  renderPicker({ onCancel });

  fireEvent.press(screen.getByText('Cancel'));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
