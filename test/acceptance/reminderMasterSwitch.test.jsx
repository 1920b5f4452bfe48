import { screen } from '@testing-library/react-native';
import { openDashboard, openHabitEditor, pressRole } from '../support/actions';
import { launchApp, waitForReminderSync } from '../support/app';
import { TODAY } from '../support/family';
import { openTab } from '../support/parentActions';
import { listPendingTimesOn } from '../support/reminders';

let services;

const toggleMasterSwitch = async () => {
  await pressRole('switch', 'Reminders');
  await waitForReminderSync();
};

beforeEach(async () => {
  ({ services } = await launchApp({ habits: [{ reminderTime: '19:00' }] }));
  await waitForReminderSync();
  await openDashboard();
  await openTab('Settings');
});

test('switching reminders off cancels all of them', async () => {
  await toggleMasterSwitch();

  expect(services.reminders.getPending()).toEqual([]);
});

test('switching reminders on again schedules them', async () => {
  await toggleMasterSwitch();

  await toggleMasterSwitch();

  expect(listPendingTimesOn(services, TODAY)).toEqual(['19:00']);
});

test('the Editor says that reminders are switched off', async () => {
  await toggleMasterSwitch();

  await openTab('Habits');
  await openHabitEditor('Brush teeth');

  expect(screen.getByText(/Reminders are switched off/)).toBeOnTheScreen();
});
