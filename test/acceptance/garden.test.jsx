import { screen, within } from '@testing-library/react-native';
import { selectAllHabits } from '../../src/db/habits';
import {
  enterPin,
  getDashboardRow,
  getDisplayedStreak,
  getTile,
  openDashboard,
  openNewHabitEditor,
  pressButton,
  pressRole,
  pressTestId,
  pressTile,
  returnToGarden,
  typeText,
} from '../support/actions';
import { launchApp, relaunchApp, renderApp } from '../support/app';
import { createTestServices, repeatCount } from '../support/family';

test('first run ends on an empty garden', async () => {
  const services = createTestServices();
  await renderApp(services);

  await pressTestId('welcome-continue');
  await typeText('Name', 'Ada');
  await pressTestId('child-save');
  await enterPin();
  await enterPin();
  await pressTestId('biometric-skip');

  expect(
    screen.getByText('Ask a grown-up to plant the first habit'),
  ).toBeOnTheScreen();
  expect(selectAllHabits(services.database)).toEqual([]);
});

test('a weekday habit rests on Saturday', async () => {
  const { services } = await launchApp();
  await openDashboard();
  await openNewHabitEditor();
  await typeText('Title', 'Brush teeth');
  await pressRole('radio', 'Weekdays');
  await pressTestId('habit-save');
  await returnToGarden();

  services.clock.setLocalTime('2027-01-09T09:00');
  await relaunchApp(services);

  expect(within(getTile()).getByText('Rest day')).toBeOnTheScreen();
  expect(within(getTile()).getByTestId('plant-seed-resting')).toBeOnTheScreen();
});

describe('a new habit', () => {
  beforeEach(() => launchApp({ habits: [{}] }));

  test('becomes a sprout with streak 1 and confetti when tapped', async () => {
    await pressTile();

    expect(screen.getByTestId('plant-sprout-done')).toBeOnTheScreen();
    expect(getDisplayedStreak()).toBe(1);
    expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  });

  test('returns to a seed with streak 0 when tapped again', async () => {
    await pressTile('Brush teeth', 2);

    expect(screen.getByTestId('plant-seed-pending')).toBeOnTheScreen();
    expect(getDisplayedStreak()).toBe(0);
  });
});

describe('a habit with streak 5 that missed yesterday', () => {
  beforeEach(() =>
    launchApp({ habits: [{ pastCounts: [...repeatCount(1, 5), 0] }] }),
  );

  test('droops with streak 0 at launch', () => {
    expect(screen.getByTestId('plant-seed-drooping')).toBeOnTheScreen();
    expect(getDisplayedStreak()).toBe(0);
  });

  test('stops drooping with streak 1 when completed', async () => {
    await pressTile();

    expect(screen.getByTestId('plant-sprout-done')).toBeOnTheScreen();
    expect(getDisplayedStreak()).toBe(1);
  });
});

describe('completing a habit with streak 6', () => {
  let services;
  beforeEach(async () => {
    ({ services } = await launchApp({
      habits: [{ pastCounts: repeatCount(1, 6) }],
    }));
    await pressTile();
  });

  test('shows the milestone overlay once', async () => {
    expect(screen.getByText('7 days in a row!')).toBeOnTheScreen();

    await pressTestId('celebration-dismiss');
    await relaunchApp(services);

    expect(screen.queryByText('7 days in a row!')).toBeNull();
  });

  test('makes it a sapling', async () => {
    await pressTestId('celebration-dismiss');

    expect(screen.getByTestId('plant-sapling-done')).toBeOnTheScreen();
  });
});

describe('completing a habit with streak 21', () => {
  beforeEach(async () => {
    await launchApp({
      habits: [
        { pastCounts: repeatCount(1, 21) },
        { title: 'Read' },
        { title: 'Tidy' },
      ],
    });
    await pressTile();
  });

  test('shows the Graduation screen', () => {
    expect(
      screen.getByText('Brush teeth is part of you now!'),
    ).toBeOnTheScreen();
  });

  test('sets its status to graduated', async () => {
    await pressButton('Keep it in my garden');
    await openDashboard();

    expect(within(getDashboardRow()).getByText('Graduated')).toBeOnTheScreen();
  });

  test('removes it from the count for the free limit', async () => {
    await pressButton('Keep it in my garden');
    await openDashboard();
    await pressTestId('add-habit');

    expect(screen.getByTestId('add-habit-custom')).toBeOnTheScreen();
  });
});
