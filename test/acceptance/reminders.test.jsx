import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time';
import { createFakeClock } from '../fakes/clock';
import { dispatchEvent, getTile, pressTile } from '../support/actions';
import {
  advanceTime,
  launchApp,
  runInBackground,
  setAppState,
  waitForReminderSync,
} from '../support/app';
import { TODAY } from '../support/family';
import {
  createWaterHabit,
  listPendingDateTimes,
  listPendingTimesOn,
} from '../support/reminders';

const WATER_HABIT = createWaterHabit(2, '14:00', '16:00');
const DAILY_HABIT = { reminderTime: '19:00' };

const launchSyncedApp = async options => {
  const { services } = await launchApp(options);
  await waitForReminderSync();
  return services;
};

test('launching the app schedules the reminders', async () => {
  const services = await launchSyncedApp({ habits: [WATER_HABIT] });

  expect(listPendingTimesOn(services, TODAY)).toEqual(['14:00', '16:00']);
});

describe('a water habit with a target of 6', () => {
  test('is done, with a full ring, after six taps', async () => {
    await launchApp({ habits: [WATER_HABIT] });

    await pressTile('Drink water', 6);

    // react-native-svg passes an offset of 0 to its native view as null.
    expect(screen.getByTestId('progress-ring')).toHaveProp(
      'strokeDashoffset',
      null,
    );
    expect(screen.getByTestId('plant-sprout-done')).toBeOnTheScreen();
  });

  test.each([
    [5, ['14:00', '16:00']],
    [6, []],
  ])("after %i taps has today's reminders %j", async (pressCount, expected) => {
    const services = await launchSyncedApp({ habits: [WATER_HABIT] });

    await pressTile('Drink water', pressCount);
    await waitForReminderSync();

    expect(listPendingTimesOn(services, TODAY)).toEqual(expected);
  });

  test('gets its reminders back when a long-press undoes the sixth tap', async () => {
    const services = await launchSyncedApp({
      habits: [{ ...WATER_HABIT, todayCount: 5 }],
      localTime: `${TODAY}T13:00`,
    });
    await pressTile('Drink water');
    await waitForReminderSync();

    services.clock.setLocalTime(`${TODAY}T13:05`);
    await dispatchEvent(getTile('Drink water'), 'longPress');
    await waitForReminderSync();

    expect(listPendingTimesOn(services, TODAY)).toEqual(['14:00', '16:00']);
  });
});

describe('a daily habit completed on Monday at 08:00', () => {
  let services;

  beforeEach(async () => {
    services = await launchSyncedApp({
      habits: [DAILY_HABIT],
      localTime: '2027-01-11T08:00',
    });
    await pressTile();
  });

  test('celebrates before the reminders are synchronised', () => {
    expect(screen.getByTestId('confetti')).toBeOnTheScreen();
    expect(listPendingDateTimes(services)[0]).toBe('2027-01-11 19:00');
  });

  test('next reminds on Tuesday when the app is left at once', async () => {
    await setAppState('background');

    expect(listPendingDateTimes(services)[0]).toBe('2027-01-12 19:00');
  });
});

test('midnight with the app open extends the plan by a day', async () => {
  const services = await launchSyncedApp({
    habits: [DAILY_HABIT],
    localTime: `${TODAY}T23:59`,
  });

  await advanceTime(services, MINUTE_MS);
  await waitForReminderSync();

  expect(listPendingDateTimes(services).at(-1)).toBe('2027-02-08 19:00');
});

test('returning to the app refills an exhausted plan', async () => {
  const services = await launchSyncedApp({ habits: [DAILY_HABIT] });

  await runInBackground(() => services.clock.setLocalTime('2027-03-01T09:00'));

  expect(listPendingDateTimes(services)[0]).toBe('2027-03-01 19:00');
});

describe('a reminder at 19:00 in London', () => {
  let services;

  beforeEach(async () => {
    const clock = createFakeClock({ timeZone: 'Europe/London' });
    services = await launchSyncedApp({ habits: [DAILY_HABIT], clock });
  });

  test('moves to New York time on return to the app', async () => {
    await runInBackground(() => services.clock.setTimeZone('America/New_York'));

    expect(listPendingDateTimes(services)[0]).toBe(`${TODAY} 19:00`);
  });

  test('moves to New York time within a minute while the app is open', async () => {
    services.clock.setTimeZone('America/New_York');

    await advanceTime(services, MINUTE_MS);
    await waitForReminderSync();

    expect(listPendingDateTimes(services)[0]).toBe(`${TODAY} 19:00`);
  });
});
