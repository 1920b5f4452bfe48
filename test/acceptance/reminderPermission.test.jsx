import { screen } from '@testing-library/react-native';
import {
  getDashboardRow,
  openDashboard,
  openNewHabitEditor,
  pressButton,
  pressRole,
  pressTestId,
  typeText,
} from '../support/actions';
import {
  launchApp,
  renderApp,
  runInBackground,
  waitForReminderSync,
} from '../support/app';
import { createFamily, TODAY } from '../support/family';
import { listPendingTimesOn } from '../support/reminders';

const WARNING = 'Reminders are off — enable in system settings';

const openDashboardWithoutPermission = async habits => {
  const { services } = await createFamily({ habits });
  services.reminders.setPermission('denied');
  await renderApp(services);
  await waitForReminderSync();
  await openDashboard();
  return services;
};

describe('the permission request', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await launchApp());
    await openDashboard();
    await openNewHabitEditor();
  });

  test('is not made for a habit without a reminder', async () => {
    await typeText('Title', 'Brush teeth');
    await pressTestId('habit-save');
    await waitForReminderSync();

    expect(services.reminders.getPermissionRequestCount()).toBe(0);
  });

  test('is made when a daily reminder is switched on', async () => {
    await pressRole('switch', 'Daily reminder');

    expect(services.reminders.getPermissionRequestCount()).toBe(1);
    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });

  test('is made when an interval is switched on', async () => {
    await pressRole('switch', 'Water habit');
    await pressRole('switch', 'Remind through the day');

    expect(services.reminders.getPermissionRequestCount()).toBe(1);
  });
});

describe('a new habit with a reminder and no permission', () => {
  beforeEach(async () => {
    await openDashboardWithoutPermission([]);
    await openNewHabitEditor();
    await typeText('Title', 'Brush teeth');
    await pressRole('switch', 'Daily reminder');
  });

  test('shows the warning in the Editor', () => {
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test('is saved, and the warning stays on the Dashboard', async () => {
    await pressTestId('habit-save');
    await waitForReminderSync();

    expect(getDashboardRow('Brush teeth')).toBeOnTheScreen();
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });
});

describe('the Dashboard without permission', () => {
  const habits = [{ reminderTime: '19:00' }];

  test('shows no warning when no habit has a reminder', async () => {
    await openDashboardWithoutPermission([{}]);

    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });

  test('opens the system settings from the warning', async () => {
    const { systemSettings } = await openDashboardWithoutPermission(habits);

    await pressButton('Open settings');

    expect(systemSettings.open).toHaveBeenCalledTimes(1);
  });

  test('removes the warning on return with permission', async () => {
    const { reminders } = await openDashboardWithoutPermission(habits);

    await runInBackground(() => reminders.setPermission('granted'));

    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });

  test('schedules the reminders on return with permission', async () => {
    const services = await openDashboardWithoutPermission(habits);

    await runInBackground(() => services.reminders.setPermission('granted'));

    expect(listPendingTimesOn(services, TODAY)).toEqual(['19:00']);
  });
});
