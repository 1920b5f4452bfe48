import { screen } from '@testing-library/react-native';
import {
  confirmDialog,
  getDashboardRow,
  getDisplayedStreak,
  openDashboard,
  openHabitEditor,
  openNewHabitEditor,
  pressButton,
  pressRole,
  pressTestId,
  pressTile,
  returnToGarden,
  typeText,
} from '../support/actions';
import { launchApp, relaunchApp, runInBackground } from '../support/app';
import { launchDashboard, queryHeading } from '../support/parentActions';
import {
  FREE_ENTITLEMENT,
  listActiveHabits,
  PRO_ENTITLEMENT,
} from '../support/parentData';

const PAYWALL_HEADING = 'Tendling Pro';

describe('a free user with three active habits', () => {
  beforeEach(() =>
    launchDashboard({
      habits: [{ title: 'Read', isPaused: true }, ...listActiveHabits(3)],
    }),
  );

  test('gets the Paywall from Add habit', async () => {
    await pressTestId('add-habit');

    expect(queryHeading(PAYWALL_HEADING)).toBeOnTheScreen();
  });

  test('gets the Paywall from Resume', async () => {
    await openHabitEditor('Read');
    await pressTestId('habit-resume');

    expect(queryHeading(PAYWALL_HEADING)).toBeOnTheScreen();
  });

  test('can add a habit after pausing one', async () => {
    await openHabitEditor('Habit 1');
    await pressTestId('habit-pause');

    await pressTestId('add-habit');

    expect(queryHeading('Add habit')).toBeOnTheScreen();
  });

  test('can add a fourth after subscribing', async () => {
    await pressTestId('add-habit');
    await pressButton('Subscribe');

    await openNewHabitEditor();
    await typeText('Title', 'Habit 4');
    await pressTestId('habit-save');

    expect(getDashboardRow('Habit 4')).toBeOnTheScreen();
  });
});

test('a habit for more children than the limit allows opens the Paywall and keeps the form', async () => {
  await launchDashboard({ children: { Ada: listActiveHabits(2), Ben: [] } });
  await openNewHabitEditor();
  await typeText('Title', 'Read');
  await pressRole('checkbox', 'Ben');

  await pressTestId('habit-save');
  expect(queryHeading(PAYWALL_HEADING)).toBeOnTheScreen();

  await pressButton('Close');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Read');
});

describe('after a lapse with four active habits', () => {
  beforeEach(async () => {
    const { services } = await launchDashboard({
      habits: listActiveHabits(4),
      isPro: true,
    });
    await runInBackground(() =>
      services.billing.setEntitlement(FREE_ENTITLEMENT),
    );
  });

  test('the Garden shows every plant and nothing about the paid tier', async () => {
    await returnToGarden();

    expect(screen.getAllByTestId('habit-tile')).toHaveLength(4);
    expect(screen.queryByText(/Tendling Pro|Upgrade|\$/)).toBeNull();
    expect(screen.queryByRole('link')).toBeNull();
  });

  test('Pause asks first, because the habit could not be resumed', async () => {
    await openHabitEditor('Habit 1');

    await pressTestId('habit-pause');
    expect(queryHeading('Pause this habit?')).toBeOnTheScreen();

    await confirmDialog();
    expect(getDashboardRow('Habit 1')).toHaveTextContent(/Paused/);
  });
});

test.each([
  ['7 days', 'Add habit', '2027-01-17T09:00'],
  ['7 days and a minute', PAYWALL_HEADING, '2027-01-17T09:01'],
])(
  'with the store unreachable %s after the expiry, Add habit opens "%s"',
  async (_description, expectedHeading, localTime) => {
    const { services } = await launchApp({ habits: listActiveHabits(3) });
    await runInBackground(() =>
      services.billing.setEntitlement(PRO_ENTITLEMENT),
    );
    services.billing.setMode('unreachable');
    services.clock.setLocalTime(localTime);

    await relaunchApp(services);
    await openDashboard();
    await pressTestId('add-habit');

    expect(queryHeading(expectedHeading)).toBeOnTheScreen();
  },
);

test('the Garden works before the store has answered', async () => {
  const { services } = await launchApp({ habits: [{}] });
  services.billing.setDelayMs(10_000);
  await relaunchApp(services);

  await pressTile();

  expect(getDisplayedStreak()).toBe(1);
});

test("saving a child's 101st habit names the limit", async () => {
  await launchDashboard({ habits: listActiveHabits(100), isPro: true });

  await openNewHabitEditor();
  await typeText('Title', 'Read');
  await pressTestId('habit-save');

  expect(screen.getByText(/room for 100 habits/)).toBeOnTheScreen();
});
