import { screen } from '@testing-library/react-native';
import {
  dispatchEvent,
  getDashboardRow,
  openDashboard,
  openHabitEditor,
  openNewHabitEditor,
  pressButton,
  pressRole,
  pressTestId,
  typeText,
} from '../support/actions';
import { launchApp, waitForReminderSync } from '../support/app';
import { TODAY } from '../support/family';
import { createWaterHabit, listPendingTimesOn } from '../support/reminders';

const openWaterHabitEditor = async ({ is24Hour = true } = {}) => {
  const { services } = await launchApp({
    habits: [createWaterHabit(2, '09:00', '15:00')],
    locale: {
      getLanguageTags: () => ['en-US'],
      uses24HourClock: () => is24Hour,
    },
  });
  await openDashboard();
  await openHabitEditor('Drink water');
  return services;
};

const selectTime = async (label, time) => {
  await pressButton(new RegExp(`^${label}:`));
  await dispatchEvent(screen.getByTestId('time-picker'), 'changeText', time);
};

test.each([
  [24, '9:00, 11:00, 13:00, 15:00'],
  [12, '9:00 AM, 11:00 AM, 1:00 PM, 3:00 PM'],
])('on a %i-hour clock the Editor lists %s', async (hourCount, expected) => {
  await openWaterHabitEditor({ is24Hour: hourCount === 24 });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the list includes the daily reminder', async () => {
  await openWaterHabitEditor();

  await pressRole('switch', 'Daily reminder');
  await selectTime('Time', '10:30');

  expect(
    screen.getByText('9:00, 10:30, 11:00, 13:00, 15:00'),
  ).toBeOnTheScreen();
});

test('saving a new start time reschedules the interval', async () => {
  const services = await openWaterHabitEditor();

  await selectTime('From', '12:30');
  await pressTestId('habit-save');
  await waitForReminderSync();

  expect(listPendingTimesOn(services, TODAY)).toEqual(['12:30', '14:30']);
});

test('an interval that ends at its start shows an error on Save', async () => {
  await openWaterHabitEditor();

  await selectTime('Until', '09:00');
  await pressTestId('habit-save');

  expect(
    screen.getByText('The end time must be after the start time.'),
  ).toBeOnTheScreen();
});

test('a scheduling failure does not block a save', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { services } = await launchApp();
  jest
    .spyOn(services.reminders, 'schedule')
    .mockRejectedValue(new Error('native call failed'));
  await openDashboard();
  await openNewHabitEditor();
  await typeText('Title', 'Brush teeth');
  await pressRole('switch', 'Daily reminder');

  await pressTestId('habit-save');
  await waitForReminderSync();

  expect(services.reminders.schedule).toHaveBeenCalled();
  expect(getDashboardRow('Brush teeth')).toBeOnTheScreen();
});
