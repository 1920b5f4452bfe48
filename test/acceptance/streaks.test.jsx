import { screen } from '@testing-library/react-native';
import { setYesterdayCount } from '../../src/commands/entries';
import { createScheduleException } from '../../src/commands/scheduleExceptions';
import { createSickDay } from '../../src/domain/scheduleExceptions';
import {
  confirmDialog,
  getDisplayedStreak,
  getTile,
  openDashboard,
  openHabitEditor,
  pressButton,
  pressElement,
  pressTestId,
  pressTile,
  returnToGarden,
} from '../support/actions';
import { launchApp, relaunchApp, renderApp } from '../support/app';
import { createFamily, repeatCount, TODAY, YESTERDAY } from '../support/family';
import { createHabitFixture, WEEKDAYS } from '../support/habitFixture';

const queryCeremony = () => screen.queryByTestId('celebration-dismiss');
const queryBloom = () => screen.queryByLabelText('Your garden is in bloom!');
const selectChild = name => pressElement(screen.getByLabelText(name));

test('a weekday streak of 5 continues on Monday with no droop', async () => {
  const { services } = await createFamily({
    habits: [
      { schedule: WEEKDAYS, pastCounts: repeatCount(1, 4), todayCount: 1 },
    ],
  });
  services.clock.setLocalTime('2027-01-11T09:00');
  await renderApp(services);
  expect(screen.getByTestId('plant-sprout-pending')).toBeOnTheScreen();

  await pressTile();

  expect(getDisplayedStreak()).toBe(6);
});

describe('raising a target from 3 to 6 after five done days', () => {
  beforeEach(async () => {
    await launchApp({
      habits: [{ kind: 'count', target: 3, pastCounts: repeatCount(3, 5) }],
    });
    await openDashboard();
    await openHabitEditor();
    await pressButton('Add 1');
    await pressButton('Add 1');
    await pressButton('Add 1');
    await pressTestId('habit-save');
    await returnToGarden();
  });

  test('keeps streak 5', () => {
    expect(getDisplayedStreak()).toBe(5);
  });

  test('makes today need 6', async () => {
    await pressTile('Brush teeth', 5);
    expect(getTile()).toHaveAccessibleName(/To do, 5 of 6/);

    await pressTile();

    expect(getDisplayedStreak()).toBe(6);
  });
});

test('fixing yesterday joins ten done days and today into streak 12, best 12', async () => {
  await launchApp({
    habits: [{ pastCounts: [...repeatCount(1, 10), 0], todayCount: 1 }],
  });
  await openDashboard();

  await pressButton('Fix yesterday');
  await confirmDialog();

  expect(screen.getByTestId('best-streak')).toHaveTextContent('12');
  await returnToGarden();
  expect(getDisplayedStreak()).toBe(12);
});

describe('the ceremony of day 7', () => {
  test('does not repeat after an undo and a second completion', async () => {
    const fixture = await createHabitFixture({ pastCounts: repeatCount(1, 6) });
    await renderApp(fixture.services);
    await pressTile();
    await pressTestId('celebration-dismiss');

    await pressTile('Brush teeth', 2);

    expect(getDisplayedStreak()).toBe(7);
    expect(queryCeremony()).not.toBeOnTheScreen();
    expect(fixture.getMilestoneDays()).toEqual([7]);
  });

  test('plays again if the app closes before its dismissal', async () => {
    const { services } = await launchApp({
      habits: [{ pastCounts: repeatCount(1, 6) }],
    });
    await pressTile();

    await relaunchApp(services);

    expect(queryCeremony()).toBeOnTheScreen();
  });

  test("plays only in that child's Garden after a parent's fix", async () => {
    const { services, habitId } = await createFamily({
      children: { Ada: [], Ben: [{ pastCounts: [...repeatCount(1, 6), 0] }] },
    });
    setYesterdayCount(services, { habitId, date: YESTERDAY, count: 1 });
    await renderApp(services);
    expect(queryCeremony()).not.toBeOnTheScreen();

    await selectChild('Ben');

    expect(queryCeremony()).toBeOnTheScreen();
  });
});

test('a graduated habit that missed yesterday is a drooping tree at streak 0', async () => {
  await launchApp({ habits: [{ pastCounts: [...repeatCount(1, 22), 0] }] });

  expect(screen.getByTestId('plant-tree-drooping')).toBeOnTheScreen();
  expect(getDisplayedStreak()).toBe(0);
});

describe('bloom', () => {
  test('starts when the last scheduled habit is done', async () => {
    await launchApp({
      habits: [
        {},
        { title: 'Read', todayCount: 1 },
        { title: 'Tidy', isPaused: true },
      ],
    });
    expect(queryBloom()).not.toBeOnTheScreen();

    await pressTile();

    expect(queryBloom()).toBeOnTheScreen();
  });

  test('is separate for each child', async () => {
    await launchApp({ children: { Ada: [{ todayCount: 1 }], Ben: [{}] } });
    expect(queryBloom()).toBeOnTheScreen();

    await selectChild('Ben');

    expect(queryBloom()).not.toBeOnTheScreen();
  });

  test('does not start when a half-done day becomes a day off', async () => {
    const { services, childId } = await createFamily({
      habits: [{ todayCount: 1 }, { title: 'Read' }],
    });
    createScheduleException(services, createSickDay(childId, TODAY));

    await renderApp(services);

    expect(queryBloom()).not.toBeOnTheScreen();
  });
});
