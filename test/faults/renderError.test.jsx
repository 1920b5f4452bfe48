import { screen } from '@testing-library/react-native';
import { openSqliteDriver } from '../fakes/sqliteDriver';
import {
  getDisplayedStreak,
  openDashboard,
  openHabitEditor,
  pressButton,
  pressTile,
} from '../support/actions';
import {
  renderApp,
  runInBackground,
  waitForReminderSync,
} from '../support/app';
import { createFamilyOnFile } from './support/databaseFile';
import { PRO_ENTITLEMENT } from '../support/parentData';
import { suspendRequest } from './support/pendingRequest';

const ThrowingTimePicker = () => {
  throw new Error('TimePicker failed to render');
};

let services;
let drivers;
let resolveRequest;

// The error interrupts a debounced reminder sync and an entitlement request.
beforeEach(async () => {
  // React logs each error that an error boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const family = await createFamilyOnFile({
    habits: [{ pastCounts: [1, 1], reminderTime: '19:00' }],
  });
  drivers = [];
  const openDriver = () => {
    const { execute, close } = openSqliteDriver(family.filePath);
    drivers.push({ execute: jest.fn(execute), close: jest.fn(close) });
    return drivers.at(-1);
  };
  services = { ...family.services, openDriver, TimePicker: ThrowingTimePicker };
  ({ resolveRequest } = suspendRequest(services.billing, 'getEntitlement'));

  await renderApp(services);
  await pressTile();
  await openDashboard();
  await openHabitEditor();
  await pressButton(/^Time\b.*7:00/);
});

test('a render error says that nothing has been deleted', () => {
  expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
});

test('Retry opens the Garden, locked and with the last tap', async () => {
  await pressButton('Retry');

  expect(getDisplayedStreak()).toBe(3);
  expect(screen.getByTestId('parent-lock')).toBeOnTheScreen();
});

test('Retry leaves only the new connection open', async () => {
  await pressButton('Retry');

  const closeCounts = drivers.map(driver => driver.close.mock.calls.length);
  expect(closeCounts).toEqual([1, 0]);
});

test('Retry completes the interrupted reminder sync', async () => {
  await pressButton('Retry');
  await waitForReminderSync();

  expect(services.reminders.getPending()[0].fireDate).toEqual(
    new Date('2027-01-09T19:00:00+01:00'),
  );
});

test('no screen, timer or listener uses the closed connection', async () => {
  const [{ execute, close }] = drivers;
  await pressButton('Retry');
  await pressTile();
  await waitForReminderSync();
  await runInBackground(() => services.clock.advanceDays(1));

  expect(execute.mock.invocationCallOrder.at(-1)).toBeLessThan(
    close.mock.invocationCallOrder[0],
  );
});

// Like better-sqlite3, op-sqlite throws an ordinary error on a closed connection.
test('a store answer for the closed connection leaves the Garden open', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await pressButton('Retry');
  await resolveRequest(PRO_ENTITLEMENT);

  expect(getDisplayedStreak()).toBe(3);
});
