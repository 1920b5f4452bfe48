import { act, screen } from '@testing-library/react-native';
import { deleteHabit } from '../../src/commands/habits';
import { getTile, openDashboard, pressTestId } from '../support/actions';
import { renderApp, runTimers } from '../support/app';
import { createFamily } from '../support/family';

let services, readHabitId;

const pressReadReminder = async () => {
  await act(async () => services.reminders.pressReminder(readHabitId));
  await runTimers();
};

// The app opens on Ada's Garden unless a reminder selects Ben's.
beforeEach(async () => {
  const family = await createFamily({
    children: {
      Ada: [{ title: 'Brush teeth' }],
      Ben: [{ title: 'Read', reminderTime: '19:00' }],
    },
  });
  services = family.services;
  readHabitId = family.habitIds[1];
});

test("a tapped reminder opens its child's Garden", async () => {
  await renderApp(services);

  await pressReadReminder();

  expect(getTile('Read')).toBeOnTheScreen();
});

test("a reminder that launches the app opens its child's Garden", async () => {
  services.reminders.pressReminder(readHabitId);

  await renderApp(services);

  expect(getTile('Read')).toBeOnTheScreen();
});

test('a tapped reminder closes the PIN pad', async () => {
  await renderApp(services);
  await pressTestId('parent-lock');

  await pressReadReminder();

  expect(screen.queryByTestId('pin-key-1')).not.toBeOnTheScreen();
});

test('a tapped reminder locks the parent area', async () => {
  await renderApp(services);
  await openDashboard();

  await pressReadReminder();
  await pressTestId('parent-lock');

  expect(screen.getByTestId('pin-key-1')).toBeOnTheScreen();
  expect(
    screen.queryByTestId('add-habit', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test("a deleted habit's reminder keeps the current Garden", async () => {
  deleteHabit(services, readHabitId);
  await renderApp(services);

  await pressReadReminder();

  expect(getTile('Brush teeth')).toBeOnTheScreen();
});
